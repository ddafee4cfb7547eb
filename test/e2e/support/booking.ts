import { expect, type Page } from '@playwright/test';
import { button, shown } from './locators';

export const service = (page: Page, name: string) =>
  page.getByRole('checkbox', { name });

export async function confirmBooking(page: Page) {
  await button(page, 'Confirmar').click();
  await expect(shown(page, 'Horário confirmado!')).toBeVisible();
}
