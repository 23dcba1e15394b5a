import { mkdir } from 'node:fs/promises';
import AxeBuilder from '@axe-core/playwright';
import { expect, test, type Page } from '@playwright/test';
import sharp from 'sharp';
import { sendPreviewControl } from './previewControls';

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];
const OUTPUT_DIRECTORY = 'screenshots';
const PANEL_HEIGHT = 844;
const PANEL_GAP = 12;
const LAYOUT_SETTLE_MS = 600;

const defaultVariant = {
  colorScheme: 'light' as 'light' | 'dark',
  width: 390,
  panelCount: 1,
  fontScale: 1,
  language: 'en',
};

const displayVariants = {
  light: defaultVariant,
  dark: { ...defaultVariant, colorScheme: 'dark' as const },
  arabic: { ...defaultVariant, language: 'ar' },
  // Twice as tall as a phone, to show more of a page that has grown.
  largeText: { ...defaultVariant, width: 320, panelCount: 2, fontScale: 2 },
};

async function applyVariant(page: Page, variant: typeof defaultVariant) {
  await page.emulateMedia({ colorScheme: variant.colorScheme });
  await page.setViewportSize({ width: variant.width, height: PANEL_HEIGHT * variant.panelCount });
  await sendPreviewControl(page, 'fontScale', variant.fontScale);
  await sendPreviewControl(page, 'systemLanguage', variant.language);
  await page.waitForTimeout(LAYOUT_SETTLE_MS);
}

async function expectNoAxeViolations(page: Page, label: string) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .withTags(WCAG_TAGS)
    .analyze();
  const summaries = violations.flatMap(({ id, nodes }) =>
    nodes.map((node) => `${id}: ${node.html.slice(0, 240)}`),
  );
  expect.soft(summaries, `axe violations on ${label}`).toEqual([]);
}

async function captureVariants(page: Page, screenName: string) {
  const panels: { input: Buffer; left: number; top: number }[] = [];
  let left = 0;
  for (const [variantName, variant] of Object.entries(displayVariants)) {
    await applyVariant(page, variant);
    const screenshot = await page.screenshot();
    for (let index = 0; index < variant.panelCount; index += 1) {
      const region = {
        left: 0,
        top: index * PANEL_HEIGHT,
        width: variant.width,
        height: PANEL_HEIGHT,
      };
      panels.push({ input: await sharp(screenshot).extract(region).toBuffer(), left, top: 0 });
      left += variant.width + PANEL_GAP;
    }
    await expectNoAxeViolations(page, `${screenName} (${variantName})`);
  }
  await applyVariant(page, defaultVariant);
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  await sharp({
    create: { width: left - PANEL_GAP, height: PANEL_HEIGHT, channels: 3, background: '#8a94a3' },
  })
    .composite(panels)
    .toFile(`${OUTPUT_DIRECTORY}/${screenName}.png`);
}

/**
 * Audits the current screen with axe. In the `screenshots` project it does so in every display
 * variant, and writes them side by side to `screenshots/<screenName>.png`.
 */
export async function checkScreen(page: Page, screenName: string) {
  if (test.info().project.name === 'screenshots') {
    await captureVariants(page, screenName);
  } else {
    await expectNoAxeViolations(page, screenName);
  }
}
