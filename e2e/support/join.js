import { expect } from '@playwright/test';

export const NOT_ACTIVE_MESSAGE =
  "This code isn't active. Ask your goer for a new one.";

export const getInviteCodeField = (page) =>
  page.getByRole('textbox', { name: 'Invite code' });

export const getNameField = (page) =>
  page.getByRole('textbox', { name: 'Your name' });

export function openLink(page, url) {
  return page.evaluate((link) => window.services.links.emitUrl(link), url);
}

/** Emits `text` repeatedly, as a camera does while a QR code is in view. */
export async function scanQrCode(page, text) {
  await expect(page.getByTestId('qr-scanner')).toBeVisible();
  await page.evaluate((scannedText) => {
    for (let index = 0; index < 30; index += 1) {
      window.services.camera.emitScan(scannedText);
    }
  }, text);
}
