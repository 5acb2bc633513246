import { size } from '@farm/shared/tokens';
import type { Page } from '@playwright/test';

/** Runs in the page, so it can use nothing outside itself. */
function findFaults(targetSize: number): string[] {
  const SLACK = 2;
  const faults = new Set<string>();
  const top = [...document.querySelectorAll('[role=dialog]')].at(-1) ?? document.body;
  const isShown = (element: Element) =>
    element.checkVisibility({ opacityProperty: true, visibilityProperty: true }) &&
    !element.closest('[aria-hidden=true], [data-testid=map], [data-testid=map] + div, noscript');

  function boxesOf(node: Node, from: number, to: number) {
    const range = document.createRange();
    range.setStart(node, from);
    range.setEnd(node, to);
    return [...range.getClientRects()].filter(({ width }) => width > 0);
  }

  /** Checks one line against what holds it, and gives the part that is scrolled into view. */
  function inView(line: DOMRect, holder: Element, text: string) {
    // An Indian font's box is much taller than its letters.
    const inset = line.height / 4;
    const box = {
      left: line.left,
      right: line.right,
      top: line.top + inset,
      bottom: line.bottom - inset,
    };
    let [scrollsAcross, scrollsDown] = [false, false];
    for (let parent: Element | null = holder; parent; parent = parent.parentElement) {
      const { overflowX, overflowY, display } = getComputedStyle(parent);
      if (display === 'inline' || display === 'contents') continue;
      const edge = parent.getBoundingClientRect();
      scrollsAcross ||= /auto|scroll/.test(overflowX);
      scrollsDown ||= /auto|scroll/.test(overflowY);
      const isOutAcross = box.left < edge.left - SLACK || box.right > edge.right + SLACK;
      const isOutDown = box.top < edge.top - SLACK || box.bottom > edge.bottom + SLACK;
      if (isOutAcross && !scrollsAcross) faults.add(`overflows: ${text}`);
      if (isOutDown && !scrollsDown && overflowY === 'hidden') faults.add(`clipped: ${text}`);
      if (overflowY !== 'visible') {
        box.top = Math.max(box.top, edge.top);
        box.bottom = Math.min(box.bottom, edge.bottom);
      }
    }
    return box;
  }

  const lines: (ReturnType<typeof inView> & { holder: Element; text: string })[] = [];
  const walker = document.createTreeWalker(top, NodeFilter.SHOW_TEXT);
  for (let node = walker.nextNode(); node; node = walker.nextNode()) {
    const [holder, text] = [node.parentElement!, node.textContent ?? ''];
    if (!text.trim() || holder.matches('textarea') || !isShown(holder)) continue;
    for (const { 0: word, index } of text.matchAll(/[^\s\-–/]+/g)) {
      const tops = boxesOf(node, index, index + word.length).map((box) => box.top);
      if (Math.max(...tops) - Math.min(...tops) > 8) faults.add(`broken word: ${word}`);
      for (const box of boxesOf(node, index, index + word.length)) {
        lines.push({ ...inView(box, holder, text), holder, text });
      }
    }
  }

  for (const [index, one] of lines.entries()) {
    for (const other of lines.slice(index + 1)) {
      const across = Math.min(one.right, other.right) - Math.max(one.left, other.left);
      const down = Math.min(one.bottom, other.bottom) - Math.max(one.top, other.top);
      if (one.holder !== other.holder && across > SLACK && down > SLACK) {
        faults.add(`overlap: ${one.text} | ${other.text}`);
      }
    }
  }

  const controls =
    'button, input, textarea, [role=button], [role=radio], [role=checkbox], [role=tab], [role=switch], [role=link]';
  for (const control of top.querySelectorAll<HTMLElement>(controls)) {
    if (isShown(control) && Math.min(control.offsetWidth, control.offsetHeight) < targetSize) {
      faults.add(`small target: ${control.ariaLabel ?? control.textContent}`);
    }
  }
  return [...faults];
}

/** Text that is clipped, overlapping, overflowing or broken mid-word, and targets too small for a thumb. */
export function layoutFaults(page: Page): Promise<string[]> {
  return page.evaluate(findFaults, size.target);
}
