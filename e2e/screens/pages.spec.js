import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';

const PAGES = [
  { name: 'Home page', path: '/', text: 'Stay close' },
  { name: 'Invite page', path: '/join#K7MQ4XRA', text: 'K7MQ' },
  { name: 'Sign-in page', path: '/sign-in#aB3_-x', text: 'Finish signing in' },
  { name: 'Invite page, no code', path: '/join', text: 'Have your code ready' },
  { name: 'Privacy page', path: '/privacy', text: 'What we store' },
  { name: 'Terms page', path: '/terms', text: 'What you share' },
  { name: 'Deletion page', path: '/delete-account', text: 'Without the app' },
];

test('Sign-in email', async ({ backend, page }) => {
  const email = backend.createEmailAddress();
  await backend.sendRequest('POST /auth/email', { data: { email } });
  const { code, html } = await backend.readSignInEmail(email);

  await page.setContent(html);

  await captureScreen(page, 'Sign-in email', code);
});

test('Web pages', async ({ backend, page }) => {
  for (const { name, path, text } of PAGES) {
    await page.goto(backend.url + path);
    await captureScreen(page, name, text);
  }
});
