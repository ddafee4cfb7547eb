import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';
import { join } from 'node:path';

const PHONES = [
  { width: 360, height: 640 },
  { width: 430, height: 932 },
];

/** Waits until fonts have loaded and no sheet or toast is still moving. */
async function settle(page: Page) {
  await page.evaluate(async () => {
    await document.fonts.ready;
    const styles = () =>
      [...document.querySelectorAll('[style]')]
        .map((element) => element.getAttribute('style'))
        .join();
    const animating = () =>
      document
        .getAnimations()
        .some(
          ({ playState, effect }) =>
            playState === 'running' &&
            effect?.getTiming().iterations !== Infinity,
        );
    for (let stillFrames = 0, last = ''; stillFrames < 3;) {
      await new Promise(requestAnimationFrame);
      const now = styles();
      stillFrames = now === last && !animating() ? stillFrames + 1 : 0;
      last = now;
    }
  });
}

/** Text and controls past the window's side, outside any sideways scroller. */
function overflowing(page: Page) {
  return page.evaluate(() => {
    const scrolls = (element: Element | null): boolean =>
      element !== null &&
      (/auto|scroll/.test(getComputedStyle(element).overflowX) ||
        // A map's pins lie wherever their shops do.
        element.matches('[data-testid="map"]') ||
        scrolls(element.parentElement));
    const found = [...document.querySelectorAll('[dir], button, input')]
      .filter((element) => {
        const { left, right, width } = element.getBoundingClientRect();
        const outside = width > 0 && (left < -1 || right > innerWidth + 1);
        return outside && !scrolls(element);
      })
      .map((element) => element.ariaLabel ?? element.textContent);
    const pageScrolls = document.documentElement.scrollWidth > innerWidth;
    return pageScrolls ? ['the page', ...found] : found;
  });
}

async function seriousFindings(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary }) => ({ id, html, failureSummary })),
    );
}

/**
 * Fails on sideways overflow and on a serious or critical axe finding. With
 * SCREENS set to a folder, it also saves the screen there at both phone sizes.
 */
export async function inspect(page: Page, name: string) {
  const folder = process.env.SCREENS;
  if (folder) {
    const viewport = page.viewportSize()!;
    for (const phone of PHONES) {
      await page.setViewportSize(phone);
      await settle(page);
      await page.screenshot({
        path: join(folder, `${name}-${phone.width}.png`),
      });
    }
    await page.setViewportSize(viewport);
  }
  await settle(page);
  expect.soft(await overflowing(page), `overflow in ${name}`).toEqual([]);
  expect.soft(await seriousFindings(page), `axe in ${name}`).toEqual([]);
}
