import AxeBuilder from '@axe-core/playwright';
import { expect } from './fixtures.js';
import { measureText } from './measureText.js';

// Runs in the page.
const measureLayout = () => {
  const TOUCH = 48;
  const CONTROLS = ':is(a, button, input, select, textarea, [role=button], [role=radio], [role=checkbox], [role=tab])';
  const shown = (selector) =>
    [...document.querySelectorAll(`#root ${selector}`)].filter((node) =>
      node.checkVisibility({ visibilityProperty: true }),
    );
  const nameOf = (node) => (node.ariaLabel ?? node.textContent).slice(0, 40);
  const scrollsSideways = (node) =>
    node && (getComputedStyle(node).overflowX === 'auto' || scrollsSideways(node.parentElement));

  const small = shown(CONTROLS).filter((node) => Math.min(node.offsetWidth, node.offsetHeight) < TOUCH);
  const overflowing = shown(`:is(${CONTROLS}, [dir=auto])`).filter((node) => {
    const { left, right } = node.getBoundingClientRect();
    return (left < -1 || right > innerWidth + 1) && !scrollsSideways(node.parentElement);
  });
  return [
    ...small.map((node) => `Too small to touch, ${node.offsetWidth}×${node.offsetHeight}: ${nameOf(node)}`),
    ...overflowing.map((node) => `Runs off the side: ${nameOf(node)}`),
    ...(document.body.innerHTML.match(/\[missing [^\]]+\]|%\{\w+\}/g) ?? []),
  ];
};

export const waitForScreen = async (page, t) => {
  await expect(page.getByRole('heading', { level: 1 })).toBeVisible();
  await expect(page.locator('[aria-busy=true]')).toHaveCount(0);
  await expect(page.getByRole('progressbar', { name: t('shell.loading') })).toHaveCount(0);
};

export const layoutFaultsOf = async (page) => [
  ...(await page.evaluate(measureLayout)),
  ...(await page.evaluate(measureText)),
];

/** What is wrong with the screen in view: serious axe findings, small targets, ill-fitting or missing text. */
export const faultsOf = async (page) => {
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    .setLegacyMode()
    .analyze();
  return [
    ...violations
      .filter(({ impact }) => ['serious', 'critical'].includes(impact))
      .map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)} ${nodes[0].failureSummary}`),
    ...(await layoutFaultsOf(page)),
  ];
};
