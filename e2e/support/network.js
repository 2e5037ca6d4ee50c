const OFFLINE_STORAGE_KEY = 'e2e.isOffline';
const INJECTED_ERROR = {
  code: 'service_unavailable',
  detail: 'injected by the test',
};

const isApiUrl = (url) => url.origin === process.env.E2E_API_URL;
const abortRoute = (route) => route.abort('internetdisconnected');

/** `endpoint` is a method and a path, such as `GET /teams/{teamId}/invite`. Returns the undo function. */
async function interceptRequests(page, endpoint, handleRoute) {
  const [method, pathTemplate] = endpoint.split(' ');
  const pathPattern = new RegExp(
    `^${pathTemplate.replace(/{\w+}/g, '[^/]+')}$`,
  );
  const matchesUrl = (url) => isApiUrl(url) && pathPattern.test(url.pathname);

  await page.route(matchesUrl, (route) =>
    route.request().method() === method ? handleRoute(route) : route.fallback(),
  );
  return () => page.unroute(matchesUrl);
}

/** Leaves requests to `endpoint` unanswered until the returned function is called. */
export async function holdRequests(
  page,
  endpoint,
  { failsOnRelease = false } = {},
) {
  let releaseRequests;
  const release = new Promise((resolve) => {
    releaseRequests = resolve;
  });
  await interceptRequests(page, endpoint, async (route) => {
    await release;
    await (failsOnRelease
      ? route.fulfill({ status: 503, json: INJECTED_ERROR })
      : route.fallback());
  });
  return releaseRequests;
}

/** Answers requests to `endpoint` with `json`, so that a screenshot shows no generated value. */
export function stubRequests(page, endpoint, json) {
  return interceptRequests(page, endpoint, (route) => route.fulfill({ json }));
}

/** Answers requests to `endpoint` with an API error until the returned function is called. */
export function failRequests(
  page,
  endpoint,
  { status = 503, ...errorFields } = {},
) {
  const json = { ...INJECTED_ERROR, ...errorFields };
  return interceptRequests(page, endpoint, (route) =>
    route.fulfill({ status, json }),
  );
}

/** Playwright's own offline mode would also block the app's files, which a phone has on disk. */
export async function installOfflineSwitch(context) {
  await context.addInitScript((storageKey) => {
    Object.defineProperty(navigator, 'onLine', {
      get: () => sessionStorage.getItem(storageKey) !== 'true',
    });
  }, OFFLINE_STORAGE_KEY);
}

/** Airplane mode. It lasts through `restartApp`. */
export async function setOffline(page, isOffline) {
  await (isOffline ? page.route(isApiUrl, abortRoute) : page.unroute(isApiUrl));
  await page.evaluate(
    ([storageKey, value]) => {
      sessionStorage.setItem(storageKey, value);
      window.dispatchEvent(new Event(value ? 'offline' : 'online'));
    },
    [OFFLINE_STORAGE_KEY, isOffline],
  );
}
