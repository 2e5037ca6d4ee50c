// Only the app's POST consumes the token, so a mail scanner that opens this page changes nothing.
const TOKEN_PATTERN = /^#([\w-]+)/;

function renderSignInLink() {
  const match = window.location.hash.match(TOKEN_PATTERN);
  document.getElementById('token').hidden = !match;
  document.getElementById('no-token').hidden = Boolean(match);
  if (match) {
    document.getElementById('open-app').href =
      `alongside://sign-in#${match[1]}`;
  }
}

window.addEventListener('hashchange', renderSignInLink);
renderSignInLink();
