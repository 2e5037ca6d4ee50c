import { expect } from '@playwright/test';

export const getButton = (page, name) =>
  page.getByRole('button', { name, exact: true });

export const getField = (page, name) =>
  page.getByRole('textbox', { name, exact: true });

/** Earlier screens stay mounted, so this takes the last visible match. */
export const getVisibleText = (page, text) =>
  page.getByText(text).filter({ visible: true }).last();

export const pressButton = (page, name) => getButton(page, name).click();

export const openTab = (page, name) => page.getByRole('tab', { name }).click();

export const selectOption = (page, name) =>
  page.getByRole('radio', { name }).click();

export const scrollToText = (page, text) =>
  getVisibleText(page, text).evaluate((element) =>
    element.scrollIntoView({ block: 'center' }),
  );

export async function closeSheet(page, buttonName) {
  await pressButton(page.getByRole('dialog'), buttonName);
  await expect(page.getByRole('dialog')).toBeHidden();
}

/** Presses the button that opens the picker, and picks `filePath`. */
export async function pickFile(page, buttonName, filePath) {
  const chooserPromise = page.waitForEvent('filechooser');
  await pressButton(page, buttonName);
  await (await chooserPromise).setFiles(filePath);
}
