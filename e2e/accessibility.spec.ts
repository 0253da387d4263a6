// Every screen and state, in each view: axe, the size of targets, and text that is cut off or overlaps.
import { expect } from '@playwright/test';
import { source as axeSource } from 'axe-core';

import { test } from './support/player';
import { TOURS, walk } from './support/tours';
import { useView, VIEWS } from './support/views';

/** Runs in the page. */
function layoutFaults() {
  const root = [...document.querySelectorAll('[role=dialog]')].at(-1) ?? document.body;
  const shown = (element) => element.checkVisibility() && !element.closest('[aria-hidden=true]');
  const name = (element) => element.dataset.testid ?? element.textContent.slice(0, 40);
  const faults = [];

  const controls =
    'button, input, a, [role=button], [role=checkbox], [role=radio], [role=switch], [role=tab]';
  for (const control of [...root.querySelectorAll(controls)].filter(shown)) {
    const { width, height } = control.getBoundingClientRect();
    const inGrid = /^(number|extra|digit)-\d/.test(name(control));
    const leastWidth = inGrid ? (innerWidth <= 320 ? 36 : 32) : 44;
    if (width < leastWidth - 0.01 || height < 44 - 0.01)
      faults.push(`small: ${name(control)} ${width}×${height}`);
  }

  const scrollerOf = (element) =>
    element && !/auto|scroll/.test(getComputedStyle(element).overflowY)
      ? scrollerOf(element.parentElement)
      : element;
  const texts = [...root.querySelectorAll('[dir=auto]')]
    .filter(
      (text) =>
        shown(text) &&
        text.textContent.trim() &&
        !text.closest('[data-testid=news-pager], [data-testid^=toast]')
    )
    .map((text) => {
      const range = document.createRange();
      range.selectNodeContents(text);
      return {
        text,
        ink: range.getBoundingClientRect(),
        box: text.getBoundingClientRect(),
        scroller: scrollerOf(text),
      };
    });
  texts.forEach(({ text, ink, box, scroller }, position) => {
    const frame = text.closest(controls)?.getBoundingClientRect();
    const outside =
      ink.left < -1 ||
      box.right > innerWidth + 1 ||
      (frame && (box.right > frame.right + 1 || box.left < frame.left - 1));
    // A page's subtitle ends in an ellipsis by design.
    const tooWide = name(text) !== 'subtitle' && text.scrollWidth > text.clientWidth + 2;
    if (outside || tooWide || ink.height > box.height * 1.3) faults.push(`cut off: ${name(text)}`);
    for (const other of texts.slice(position + 1)) {
      const across = Math.min(box.right, other.box.right) - Math.max(box.left, other.box.left);
      const down = Math.min(box.bottom, other.box.bottom) - Math.max(box.top, other.box.top);
      if (scroller === other.scroller && across > 1 && down > 1)
        faults.push(`overlap: ${name(text)} and ${name(other.text)}`);
    }
  });
  return faults;
}

async function axeFaults(page) {
  await page.evaluate(`window.axe || (() => { ${axeSource} })(); undefined`);
  const { violations } = await page.evaluate(() => window.axe.run({ resultTypes: ['violations'] }));
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html }) => `${id}: ${html.slice(0, 160)}`)
  );
}

for (const [viewName, view] of Object.entries(VIEWS)) {
  test.describe(viewName, () => {
    useView(test, view);
    for (const [tourName, tour] of Object.entries(TOURS)) {
      test(tourName, async ({ player }) => {
        test.slow();
        const faults = [];
        await walk(tour, player, async (name, page) => {
          const found = [
            ...(await page.evaluate(layoutFaults)),
            ...(view.width > 320 ? await axeFaults(page) : []),
          ];
          faults.push(...found.map((fault) => `${name} · ${fault}`));
        });
        expect(faults).toEqual([]);
      });
    }
  });
}
