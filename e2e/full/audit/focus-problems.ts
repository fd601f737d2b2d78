/** Runs in the page. Focuses each control in `root`, then restores focus and scroll offsets. */
export function listFocusProblems(root: HTMLElement): string[] {
  const MIN_RING_WIDTH_PX = 2;
  const problems: string[] = [];
  const initialElement = document.activeElement as HTMLElement;
  const scrollOffsets = [root, ...root.querySelectorAll('*')].map((element) => ({
    element,
    scrollTop: element.scrollTop,
  }));

  const controls = [...root.querySelectorAll<HTMLElement>('input, [role][tabindex="0"]')];
  // A footer can cover a control on the way down, and a sticky header on the way up.
  for (const control of [...controls, ...controls.toReversed()]) {
    if (!control.checkVisibility() || control.closest('[inert]')) continue;
    control.blur();
    control.focus({ focusVisible: true });
    const subject = `"${(control.ariaLabel ?? control.textContent).slice(0, 40)}"`;
    const { outlineStyle, outlineWidth } = getComputedStyle(control);
    if (outlineStyle === 'none' || parseFloat(outlineWidth) < MIN_RING_WIDTH_PX) {
      problems.push(`${subject} has no focus ring`);
    }
    const { x, y, width, height } = control.getBoundingClientRect();
    if (!control.contains(document.elementFromPoint(x + width / 2, y + height / 2))) {
      problems.push(`${subject} is obscured while focused`);
    }
  }

  initialElement.focus({ preventScroll: true });
  for (const { element, scrollTop } of scrollOffsets) element.scrollTop = scrollTop;
  return problems;
}

/** Runs in the page. */
export function hasVisibleFocus(): boolean {
  return document.activeElement !== document.body && document.activeElement!.checkVisibility();
}
