import AxeBuilder from '@axe-core/playwright';
import palette from '../config/palette.json';
import { STOPS, VIEWS, visit } from '../scripts/tour.mjs';
import { expect, test } from './support/browser';

/** Runs in the page. Lists text that is cut off, overlaps other text or breaks inside a short word, and controls that are too small. */
function findLayoutFaults() {
  const root = document.querySelector('[role="dialog"]') ?? document.body;
  const isShown = (element) => element.checkVisibility() && !element.closest('[aria-hidden="true"]');
  const scrollerOf = (element) =>
    !element || getComputedStyle(element).overflowY === 'auto' ? element : scrollerOf(element.parentElement);
  const faults = [];
  const lines = [];
  const walker = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);
  for (let node = walker.nextNode(); node; node = walker.nextNode()) {
    const element = node.parentElement;
    if (!isShown(element) || element.matches('textarea')) continue;
    const range = document.createRange();
    range.selectNodeContents(node);
    const scroller = scrollerOf(element);
    const frame = (element.closest('button') ?? element).getBoundingClientRect();
    // The pinned dial button keeps a long name to two lines; the one in the list shows it whole.
    const isClamped = getComputedStyle(element).webkitLineClamp !== 'none';
    for (const box of isClamped ? [] : range.getClientRects()) {
      const isOutside =
        box.left < -1 || box.right > Math.min(innerWidth, frame.right) + box.height / 3 || (!scroller && box.bottom > innerHeight + 1);
      if (isOutside) faults.push(`cut off: ${node.data}`);
      lines.push({ element, scroller, box, text: node.data });
    }
    for (const { 0: word, index } of node.data.matchAll(/\b[a-z]{2,11}\b/gi)) {
      range.setStart(node, index);
      range.setEnd(node, index + word.length);
      if (new Set([...range.getClientRects()].map(({ top }) => top)).size > 1) faults.push(`broken word: ${word}`);
    }
  }
  const shared = (a, b, start, end) => Math.min(a[end], b[end]) - Math.max(a[start], b[start]);
  for (const [at, one] of lines.entries()) {
    const overlaps = (other) =>
      shared(one.box, other.box, 'left', 'right') > 2 && shared(one.box, other.box, 'top', 'bottom') > one.box.height / 3;
    const other = lines.slice(at + 1).find((line) => line.element !== one.element && line.scroller === one.scroller && overlaps(line));
    if (other) faults.push(`overlap: ${one.text} / ${other.text}`);
  }
  for (const control of [
    ...root.querySelectorAll('button, input, textarea, [role=switch], [role=checkbox], [role=radio], [role=tab]'),
  ].filter(isShown)) {
    const { width, height } = control.getBoundingClientRect();
    if (Math.min(width, height) < 47.5) faults.push(`too small: ${control.ariaLabel}`);
    if (scrollerOf(control.parentElement)?.clientHeight < 150) faults.push(`out of reach: ${control.ariaLabel}`);
  }
  return faults;
}

for (const stop of Object.keys(STOPS)) {
  test(`${stop} has no axe violation in either theme`, async ({ page, withTestStore }) => {
    await visit(page, withTestStore, stop, 1);
    for (const colorScheme of ['light', 'dark']) {
      await page.emulateMedia({ colorScheme });
      await expect(page.locator('[style*="--page"]').first()).toHaveCSS('--page', palette[colorScheme].page);
      const { violations } = await new AxeBuilder({ page }).options({ rules: { 'color-contrast-enhanced': { enabled: true } } }).analyze();
      expect(violations.map(({ id, nodes }) => `${colorScheme} ${id}: ${nodes[0].html}`)).toEqual([]);
    }
  });

  for (const view of ['small', 'double', 'small-double']) {
    test(`${stop} fits the ${view} view`, async ({ page, withTestStore }) => {
      await page.setViewportSize(VIEWS[view].viewport);
      await visit(page, withTestStore, stop, VIEWS[view].textScale);
      await expect.poll(() => page.evaluate(findLayoutFaults), { timeout: 3000 }).toEqual([]);
    });
  }
}
