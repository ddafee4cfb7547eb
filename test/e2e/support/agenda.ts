import { expect, type Page } from '@playwright/test';
import { button } from './locators';

/** A visit in the agenda grid. `pattern` matches its label after the start time. */
export const getVisitBlock = (page: Page, pattern: string) =>
  button(page, new RegExp(`^\\d\\d:\\d\\d, ${pattern}`));

export const expectSheetClosed = (page: Page) =>
  expect(page.getByRole('dialog')).toHaveCount(0);
