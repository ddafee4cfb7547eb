import { expect, type Page } from '@playwright/test';
import { button, shown } from './locators';

export const service = (page: Page, name: string) =>
  page.getByRole('checkbox', { name });

export async function confirmBooking(page: Page) {
  await button(page, 'Confirmar').click();
  await expect(shown(page, 'Horário confirmado!')).toBeVisible();
}

/** The path of Booking with the shop's first service selected. */
export const getBookingPath = (shop) =>
  `/agendar/${shop.id}?serviceIds=${shop.serviceId}`;

export const listUpcomingVisits = async (customer) =>
  (await customer.must.get('/appointments')).items;

export async function enterGuestName(page: Page, name: string) {
  await page.getByRole('switch', { name: 'É para outra pessoa' }).click();
  const nameField = page.getByLabel('Nome de quem será atendido');
  await expect(nameField).toBeFocused();
  await nameField.fill(name);
}

export const getReminderTimes = (page: Page) =>
  page.evaluate(() => recordings.reminders.map((reminder) => reminder.at));
