import AxeBuilder from '@axe-core/playwright';
import { TOUCH_TARGET } from '../../src/libs/theme/measures';
import { betweenCalls } from './calls';
import { findLayoutFaults, restoreText, scaleText } from './layout';
import { expect } from './test';

/** Waits out fades, and the frames in which views measure themselves. */
const drawn = page =>
  page.evaluate(async () => {
    const fades = document
      .getAnimations()
      .filter(({ effect }) => effect.getTiming().iterations === 1);
    await Promise.allSettled(fades.map(fade => fade.finished));
    for (let frame = 0; frame < 3; frame += 1) {
      await new Promise(requestAnimationFrame);
    }
  });

async function axeFaults(page, colorScheme) {
  await page.emulateMedia({ colorScheme });
  await drawn(page);
  // Legacy mode saves opening a second page for each run.
  const axe = new AxeBuilder({ page }).setLegacyMode();
  if (colorScheme === 'dark') {
    axe.withRules('color-contrast');
  }
  const { violations } = await axe.analyze();
  return violations
    .filter(({ impact }) => ['serious', 'critical'].includes(impact))
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html }) => `${colorScheme}, ${id}: ${html}`),
    );
}

async function layoutFaults(page, textScale) {
  await page.evaluate(scaleText, textScale);
  await drawn(page);
  const faults = await page.evaluate(findLayoutFaults, TOUCH_TARGET);
  await page.evaluate(restoreText);
  return faults.map(fault => `text × ${textScale}, ${fault}`);
}

/** Whatever on the screen, or in the sheet over it, would shut someone out. */
export async function audit(page) {
  await betweenCalls([page.context()], () => {});
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(
    0,
  );
  return [
    ...(await axeFaults(page, 'dark')),
    ...(await axeFaults(page, 'light')),
    ...(await layoutFaults(page, 1)),
    ...(await layoutFaults(page, 2)),
  ];
}
