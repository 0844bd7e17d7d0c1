import { test as appTest, WEDNESDAY_EVENING } from '../fixtures.mjs';

const ANIMATION_DELAY_MS = 900;

/** Runs in the page. A browser has no font scale, so this applies one to text and its columns. */
function scaleText(scale) {
  for (const { style, dataset } of document.querySelectorAll('[style*="flex"]')) {
    if (!style.flexBasis.endsWith('px')) continue;
    dataset.basis ??= parseFloat(style.flexBasis);
    style.flexBasis = `${dataset.basis * scale}px`;
  }
  const fixedSizeText = '[role=tab] *, [data-testid=map] *';
  for (const { style, dataset } of document.querySelectorAll(
    `[style*="Inter_"]:not(${fixedSizeText})`,
  )) {
    if (dataset.scaledSize === style.fontSize) continue;
    style.fontSize = `${parseFloat(style.fontSize) * scale}px`;
    style.lineHeight = `${parseFloat(style.lineHeight) * scale}px`;
    dataset.scaledSize = style.fontSize;
  }
}

export const test = appTest.extend({
  textScale: [1, { option: true }],

  page: async ({ page }, provide) => {
    await page.clock.setSystemTime(WEDNESDAY_EVENING);
    await provide(page);
  },

  captureScreen: async ({ page, textScale }, provide, { project }) => {
    await provide(async (name) => {
      await page.waitForTimeout(ANIMATION_DELAY_MS);
      await page.evaluate(scaleText, textScale);
      await page.screenshot({ path: `${project.name.replace('-', '/')}/${name}.png` });
    });
  },
});

/** Leaves the matching requests unanswered. */
export function stallRequests(page, urlPattern) {
  return page.route(urlPattern, () => undefined);
}
