import type { Page } from '@playwright/test';
import { join } from 'node:path';
import { button, shown } from './locators';

/** A label with its amount beside it. */
export const getAmountRow = (page: Page, label: string, amount: string) =>
  shown(page, `${label}${amount}`);

export const selectTab = (page: Page, name: string) =>
  page.getByRole('tab', { name }).click();

/**
 * Presses `buttonName` and renders the HTML sent to the print service as a PDF,
 * saved in SCREENS when that is set. Page sizes are in points.
 */
export async function renderPrintout(
  page: Page,
  buttonName: string,
  fileName: string,
) {
  await page.evaluate('recordings.printed.length = 0');
  await button(page, buttonName).click();
  const html = await page.waitForFunction<string>('recordings.printed[0]');
  const document = await page.context().newPage();
  await document.setContent(await html.jsonValue());
  const outputDirectory = process.env.SCREENS;
  const pdf = await document.pdf({
    preferCSSPageSize: true,
    path: outputDirectory && join(outputDirectory, `${fileName}.pdf`),
  });
  const mediaBoxes = pdf
    .toString('latin1')
    .matchAll(/MediaBox \[0 0 ([\d.]+) ([\d.]+)/g);
  const pageSizes = [...mediaBoxes].map(
    ([, width, height]) =>
      `${Math.round(Number(width))}×${Math.round(Number(height))}`,
  );
  return { document, pageSizes };
}
