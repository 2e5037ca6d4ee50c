import { pressButton } from './controls';
import { scanQrCode } from './device';

export const NOT_ACTIVE_MESSAGE =
  "This code isn't active. Ask your goer for a new one.";

/** Starts from the two paths, with an account that has a display name. */
export async function joinByScanning(page, scannedText) {
  await pressButton(page, 'I have an invite');
  await pressButton(page, 'Scan QR');
  await pressButton(page, 'Continue');
  await scanQrCode(page, scannedText);
  await pressButton(page, 'Join');
}
