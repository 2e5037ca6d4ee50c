import { launchTestDevice } from '../../../testUtils/createTestDevice';
import { selectPendingInviteCode } from '../../selectors/invites';

const CODE = 'K7MQ4XRA';
const MINUTE_MS = 60_000;

async function openLinkWhileSignedOut(url = `alongside://join#${CODE}`) {
  const device = await launchTestDevice({ isSignedIn: false });
  device.services.links.emitUrl(url);
  return device;
}

const getPendingCode = ({ store }) => selectPendingInviteCode(store.getState());

it('ignores a link that is not an invite', async () => {
  const device = await openLinkWhileSignedOut(`alongside://oauth#${CODE}`);

  expect(getPendingCode(device)).toBeNull();
});

it('keeps only the newest invite', async () => {
  const device = await openLinkWhileSignedOut();

  device.services.links.emitUrl('https://alongside.test/join#W3PD9HTC');

  expect(getPendingCode(device)).toBe('W3PD9HTC');
});

it.each([
  [119, CODE],
  [120, null],
])(
  'after %i minutes closed, the pending code is %s',
  async (minuteCount, expected) => {
    const device = await openLinkWhileSignedOut();
    await device.terminateApp();
    await device.services.clock.advanceBy(minuteCount * MINUTE_MS);

    await device.launchApp();

    expect(getPendingCode(device)).toBe(expected);
  },
);

it('expires an invite while the app stays open', async () => {
  const device = await openLinkWhileSignedOut();

  await device.services.clock.advanceBy(120 * MINUTE_MS);

  expect(getPendingCode(device)).toBeNull();
});
