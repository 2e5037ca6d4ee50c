import { getButton, getField } from './authoring';

export const pressButton = (page, name) => getButton(page, name).click();

export const getCodeField = (page) => getField(page, '6-digit number');

export function openSettings(page) {
  return page.getByRole('tab', { name: 'Settings' }).click();
}

export async function submitEmailAddress(page, email) {
  await getField(page, 'Email address').fill(email);
  await pressButton(page, 'Continue');
}
