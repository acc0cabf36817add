import path from 'node:path';

import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../screenshots');
const PHONE_SIZE = { width: 390, height: 844 };
const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];
const RENDER_DELAY_MS = 100;
const LAYOUT_DELAY_MS = 300;

const VARIANTS = [
  { name: 'dark', size: PHONE_SIZE, colorScheme: 'dark', textScale: 1 },
  { name: 'narrow', size: { width: 320, height: 844 }, colorScheme: 'light', textScale: 1 },
  { name: 'large-text', size: { width: 320, height: 844 }, colorScheme: 'light', textScale: 2 },
  // Last, so that the test continues at the usual size.
  { name: 'light', size: PHONE_SIZE, colorScheme: 'light', textScale: 1 },
] as const;

/**
 * Saves the page in each variant, and all of them side by side as screenshots/<name>.png.
 * An accessibility violation fails the test, after the pictures are saved.
 */
export async function capture(
  page: Page,
  name: string,
  { isScrolledToEnd = false } = {},
): Promise<void> {
  const images: Buffer[] = [];
  await page.addStyleTag({ content: '[data-testid="toast-container"] { display: none }' });
  for (const variant of VARIANTS) {
    await page.setViewportSize(variant.size);
    await page.emulateMedia({ colorScheme: variant.colorScheme });
    await page.evaluate((scale) => window.setFontScale(scale), variant.textScale);
    await page.waitForTimeout(RENDER_DELAY_MS);
    await page.evaluate(scaleText, variant.textScale);
    await page.waitForTimeout(LAYOUT_DELAY_MS);
    if (isScrolledToEnd) await page.evaluate(scrollToEnd);
    // Only a warning, because an email address or a long name may have to break.
    const brokenWords = await page.evaluate(listBrokenWords);
    if (brokenWords.length > 0)
      console.warn(`Broken words in ${variant.name}/${name}:`, brokenWords);
    images.push(
      await page.screenshot({
        path: path.join(OUTPUT_DIRECTORY, variant.name, `${name}.png`),
      }),
    );
  }
  await saveSideBySide(page, name, images);

  const { violations } = await new AxeBuilder({ page })
    .withTags(WCAG_TAGS)
    // Only in a browser can the Tab key reach a covered screen, or is it needed to scroll.
    .disableRules(['aria-hidden-focus', 'scrollable-region-focusable'])
    .exclude('[aria-hidden="true"]')
    .analyze();
  const descriptions = violations.flatMap(({ id, nodes }) =>
    nodes.map((node) => `${id}: ${node.html.replace(/ (class|style)="[^"]*"/g, '').slice(0, 200)}`),
  );
  expect.soft(descriptions, `axe violations in ${name}`).toEqual([]);
}

/** Runs in the page. Like a phone's text size setting, it leaves icons and tab labels alone. */
function scaleText(scale: number): void {
  document.getElementById('text-scale')?.remove();
  if (scale === 1) return;
  const fixedText = '[role="tablist"] *, [role="tablist"] ~ * *, [style*="feather"]';
  const rules = Array.from(document.querySelectorAll<HTMLElement>('[dir="auto"], input, textarea'))
    .filter((element) => !element.matches(fixedText))
    .map((element, index) => {
      const { fontSize, lineHeight } = getComputedStyle(element);
      element.dataset.textIndex = String(index);
      return `[data-text-index="${index}"] {
        font-size: calc(${fontSize} * ${scale}) !important;
        line-height: calc(${lineHeight} * ${scale}) !important;
      }`;
    });
  const style = Object.assign(document.createElement('style'), { id: 'text-scale' });
  style.textContent = rules.join('\n');
  document.head.append(style);
}

/** Runs in the page. */
function scrollToEnd(): void {
  document.querySelectorAll('div:not([aria-hidden="true"] *)').forEach((element) => {
    if (getComputedStyle(element).overflowY === 'auto') element.scrollTop = element.scrollHeight;
  });
}

/** Runs in the page. Lists the words that wrap onto a second line. */
function listBrokenWords(): string[] {
  const brokenWords: string[] = [];
  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  for (let node = walker.nextNode(); node; node = walker.nextNode()) {
    if (node.parentElement?.closest('[aria-hidden="true"]')) continue;
    for (const { 0: word, index } of (node.textContent ?? '').matchAll(/[\w$,.]+\w/g)) {
      const range = document.createRange();
      range.setStart(node, index);
      range.setEnd(node, index + word.length);
      const lineTops = new Set(Array.from(range.getClientRects(), ({ top }) => top));
      if (lineTops.size > 1) brokenWords.push(word);
    }
  }
  return [...new Set(brokenWords)];
}

export async function saveSideBySide(page: Page, name: string, images: Buffer[]): Promise<void> {
  const sheet = await page.context().newPage();
  const tags = images.map(
    (image) => `<img src="data:image/png;base64,${image.toString('base64')}">`,
  );
  await sheet.setContent(
    `<body style="margin:0;width:max-content;display:flex;gap:20px;padding:20px;background:#D9D8D2">
      <style>img { border-radius: 24px }</style>${tags.join('')}
    </body>`,
  );
  await sheet.locator('body').screenshot({ path: path.join(OUTPUT_DIRECTORY, `${name}.png`) });
  await sheet.close();
}
