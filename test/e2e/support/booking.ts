import { expect, type Page } from '@playwright/test';

export const button = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true });

/** A barber, a day or a time on the booking page. */
export const option = (page: Page, name: string | RegExp) =>
  page.getByRole('radio', { name });

export const service = (page: Page, name: string) =>
  page.getByRole('checkbox', { name });

/** Text on the top screen; those beneath it stay mounted. */
export const shown = (page: Page, text: string | RegExp) =>
  page.getByText(text).filter({ visible: true }).first();

export async function confirmBooking(page: Page) {
  await button(page, 'Confirmar').click();
  await expect(shown(page, 'Horário confirmado!')).toBeVisible();
}
