import type { Locator, Page } from '@playwright/test';

export const button = (within: Page | Locator, name: string | RegExp) =>
  within.getByRole('button', { name, exact: true });

/** One of several choices, such as a barber, a day or a time. */
export const option = (page: Page, name: string | RegExp) =>
  page.getByRole('radio', { name });

/** Text on the top screen; those beneath it stay mounted. */
export const shown = (page: Page, text: string | RegExp) =>
  page.getByText(text).filter({ visible: true }).first();

/** Answers the app's own question. */
export const agree = (page: Page, label: string) =>
  button(page.getByRole('alertdialog'), label).click();
