const POLL_INTERVAL_MS = 1000;
const MINUTE_MS = 60_000;

function forwardConnectivity({ network }) {
  const updateNetwork = () => network.setOnline(navigator.onLine);
  updateNetwork();
  window.addEventListener('online', updateNetwork);
  window.addEventListener('offline', updateNetwork);
}

function forwardVisibility({ appState }) {
  const updateAppState = () => appState.setForeground(!document.hidden);
  updateAppState();
  document.addEventListener('visibilitychange', updateAppState);
}

function forwardLaunchUrl({ links }) {
  const pageUrl = new URL(location.href);
  const link = pageUrl.searchParams.get('link');
  if (link) {
    // The fragment of a link that is not percent-encoded becomes the fragment of the page.
    links.setInitialUrl(link + pageUrl.hash);
    pageUrl.searchParams.delete('link');
    pageUrl.hash = '';
    history.replaceState(null, '', pageUrl);
  }
}

function forwardElapsedTime({ clock, notifications }) {
  const getMinuteIndex = () => Math.floor(clock.getNow() / MINUTE_MS);
  let minuteIndex = getMinuteIndex();

  setInterval(() => {
    notifications.deliverDueNotifications();
    if (getMinuteIndex() !== minuteIndex) {
      minuteIndex = getMinuteIndex();
      clock.emitTick();
    }
  }, POLL_INTERVAL_MS);
}

/** Drives the fakes from the page: connectivity, visibility, `?link=` and real time. */
export function forwardBrowserEvents(services) {
  forwardConnectivity(services);
  forwardVisibility(services);
  forwardLaunchUrl(services);
  forwardElapsedTime(services);
}
