// Metro's first bundle of the preview is slow.
const STARTUP_TIMEOUT_MS = 90_000;

export async function waitForApp(page) {
  await page.waitForFunction(() => window.startSession, null, {
    timeout: STARTUP_TIMEOUT_MS,
  });
}

/** Replaces the current session, if any, without going through the sign-in screens. */
export async function startSession(page, { token, profile }) {
  await page.evaluate((session) => window.startSession(session), {
    token,
    profile,
  });
}

export async function restartApp(page) {
  await page.reload();
  await waitForApp(page);
}
