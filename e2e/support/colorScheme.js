/** Makes `matchMedia` return one list per query, so that a test can reach the app's listeners. */
export async function shareMediaQueryLists(context) {
  await context.addInitScript(() => {
    const createList = window.matchMedia.bind(window);
    const listsByQuery = {};
    window.matchMedia = (query) => (listsByQuery[query] ??= createList(query));
  });
}

/** Chromium drops its own event when the app reads `matches` between the change and the next frame. */
export function emitColorSchemeChange(page) {
  return page.evaluate(() => {
    const list = window.matchMedia('(prefers-color-scheme: dark)');
    list.dispatchEvent(
      new MediaQueryListEvent('change', { matches: list.matches }),
    );
  });
}
