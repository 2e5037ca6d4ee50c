// The code is in the URL fragment, which the browser never sends to the server.
const INVITE_CODE_PATTERN =
  /^#([A-Z2-9]{4})(?:[+-]|%20)?([A-Z2-9]{4})(?![A-Z0-9])/;

function renderInviteCode() {
  const match = window.location.hash.toUpperCase().match(INVITE_CODE_PATTERN);
  document.querySelectorAll('[data-state]').forEach((element) => {
    element.hidden = element.dataset.state !== (match ? 'code' : 'no-code');
  });
  if (match) {
    const [, firstGroup, secondGroup] = match;
    document.getElementById('first-group').textContent = firstGroup;
    document.getElementById('second-group').textContent = secondGroup;
    document.getElementById('open-app').href =
      `alongside://join#${firstGroup}${secondGroup}`;
  }
}

window.addEventListener('hashchange', renderInviteCode);
renderInviteCode();
