import { AxeBuilder } from '@axe-core/playwright';
import { expect, test } from '@playwright/test';
import { FIXED_MAX_FONT_SCALE, MIN_TARGET_SIZE } from '@/constants/layout';
import type { Phone } from '../../support/Phone';

const DISPLAYS = [
  { name: 'small', width: 360, height: 640, fontScale: 1 },
  { name: 'tablet', width: 820, height: 1180, fontScale: 1 },
  { name: 'large-text', width: 360, height: 780, fontScale: 2 },
  { name: 'phone', width: 390, height: 844, fontScale: 1 },
];

/** Emulates the system font scale, including `maxFontSizeMultiplier`, which the web build ignores. */
function applyFontScale({ fontScale, limitedScale }) {
  const elements = [...document.querySelectorAll<HTMLElement>('[dir=auto], input, textarea')].filter(
    (element) => !getComputedStyle(element).fontFamily.includes('material') && !element.closest('[role=tab]'),
  );
  for (const element of elements) {
    const scale =
      element.dataset.testid === 'scale-limited-text' ? Math.min(fontScale, limitedScale) : fontScale;
    element.dataset.baseFontSize ??= getComputedStyle(element).fontSize;
    element.dataset.baseLineHeight ??= getComputedStyle(element).lineHeight;
    element.style.fontSize = `calc(${element.dataset.baseFontSize} * ${scale})`;
    element.style.lineHeight = `calc(${element.dataset.baseLineHeight} * ${scale})`;
  }
}

function listLayoutProblems(minTargetSize) {
  const problems = [];
  for (const element of document.querySelectorAll<HTMLElement>(
    '[role=button], [role=radio], [role=tab], [role=checkbox], [role=switch], input',
  )) {
    const isTooSmall = Math.min(element.offsetWidth, element.offsetHeight) < minTargetSize;
    if (
      element.checkVisibility() &&
      isTooSmall &&
      !element.closest('[inert]') &&
      element.ariaLabel !== 'Dev panel'
    )
      problems.push(`Small target: ${element.ariaLabel}`);
  }
  for (const element of document.querySelectorAll('div[dir=auto], h1')) {
    const { left, right } = element.getBoundingClientRect();
    const isClipped =
      left < 0 ||
      right > innerWidth + 1 ||
      (element.scrollWidth > element.clientWidth + 1 &&
        getComputedStyle(element).textOverflow !== 'ellipsis');
    if (element.checkVisibility() && isClipped) problems.push(`Clipped text: ${element.textContent}`);
  }
  return problems;
}

/** Checks the current screen's accessibility and its layout on each display, and saves screenshots. */
export async function auditScreen({ page }: Phone, screenName: string) {
  await page.evaluate(() =>
    Promise.all([document.fonts.ready, new Promise((resolve) => setTimeout(resolve, 400))]),
  );
  for (const { name, width, height, fontScale } of DISPLAYS) {
    await page.setViewportSize({ width, height });
    await page.evaluate(applyFontScale, { fontScale, limitedScale: FIXED_MAX_FONT_SCALE });
    await page.screenshot({
      path: test.info().outputPath(`${name}-${screenName}.png`),
      style: '[aria-label="Dev panel"] { display: none }',
    });
    expect
      .soft(await page.evaluate(listLayoutProblems, MIN_TARGET_SIZE), `${screenName} on ${name}`)
      .toEqual([]);
  }
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  const seriousFindings = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
  expect.soft(seriousFindings, `${screenName} accessibility`).toEqual([]);
}
