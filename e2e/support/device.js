import { expect } from '@playwright/test';

const SCANS_PER_SECOND = 30;

export const openLink = (page, url) =>
  page.evaluate((link) => window.services.links.emitUrl(link), url);

export const setNow = (page, instant) =>
  page.evaluate((now) => window.services.clock.setNow(now), instant);

/** Changes the permission in the system settings, and returns to the app. */
export const setNotificationPermission = (page, permissionStatus) =>
  page.evaluate((status) => {
    const { appState, notifications } = window.services;
    appState.setForeground(false);
    notifications.setPermission(status);
    appState.setForeground(true);
  }, permissionStatus);

export const listScheduledNotifications = (page) =>
  page.evaluate(() => window.services.notifications.getScheduled());

/** Emits `text` repeatedly, as a camera does while a QR code is in view. */
export async function scanQrCode(page, text) {
  await expect(page.getByTestId('qr-scanner')).toBeVisible();
  await page.evaluate(
    (scans) => scans.forEach((scan) => window.services.camera.emitScan(scan)),
    Array(SCANS_PER_SECOND).fill(text),
  );
}
