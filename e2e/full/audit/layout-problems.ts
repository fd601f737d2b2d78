/** Runs in the page, so it cannot refer to anything outside its own body. */
export function listLayoutProblems(root: HTMLElement): string[] {
  const TOLERANCE_PX = 2;
  const MIN_SCROLL_AREA_HEIGHT_PX = 120;
  // These have no spaces and can be longer than a line, so they may wrap anywhere.
  const NICKNAME_OR_ADDRESS_PATTERN = /_|@|http/;
  const problems = new Set<string>();

  function listAncestors(element: Element | null): Element[] {
    return element ? [element, ...listAncestors(element.parentElement)] : [];
  }

  /** Inactive tabs stay rendered behind the active one, and are inert. */
  function isVisible(element: Element): boolean {
    if (element.closest('[inert]')) return false;
    return element.checkVisibility({ opacityProperty: true, visibilityProperty: true });
  }

  function overflowsHorizontally(rect: DOMRect, bounds: DOMRect): boolean {
    return rect.left < bounds.left - TOLERANCE_PX || rect.right > bounds.right + TOLERANCE_PX;
  }

  function overflowsVertically(rect: DOMRect, bounds: DOMRect): boolean {
    return rect.top < bounds.top - TOLERANCE_PX || rect.bottom > bounds.bottom + TOLERANCE_PX;
  }

  function areOverlapping(first: DOMRect, second: DOMRect): boolean {
    const width = Math.min(first.right, second.right) - Math.max(first.left, second.left);
    const height = Math.min(first.bottom, second.bottom) - Math.max(first.top, second.top);
    return width > TOLERANCE_PX && height > TOLERANCE_PX;
  }

  function isClipped(element: Element, rect: DOMRect): boolean {
    for (const ancestor of listAncestors(element)) {
      const { overflowX, overflowY } = getComputedStyle(ancestor);
      const bounds = ancestor.getBoundingClientRect();
      if (overflowX !== 'visible' && overflowsHorizontally(rect, bounds)) return true;
      if (overflowY === 'hidden' && overflowsVertically(rect, bounds)) return true;
      if (overflowY === 'auto') return false;
    }
    return false;
  }

  /** Returns the nearest element that paints a background behind `element`. */
  function findSurface(element: Element): Element {
    return listAncestors(element).find(
      (ancestor) => getComputedStyle(ancestor).backgroundColor !== 'rgba(0, 0, 0, 0)',
    )!;
  }

  /** Text in different scroll layers may overlap, because scrolling separates it. */
  function findScrollLayer(element: Element): Element | undefined {
    return listAncestors(element).find((ancestor) => {
      const { overflowY, position } = getComputedStyle(ancestor);
      return overflowY === 'auto' || position === 'sticky';
    });
  }

  /** Lists one rectangle per line of each word, without the font's space above and below glyphs. */
  function listWords(node: Text) {
    return [...node.data.matchAll(/[^\s/–—-]+/g)].map(({ 0: text, index }) => {
      const range = document.createRange();
      range.setStart(node, index);
      range.setEnd(node, index + text.length);
      const rects = [...range.getClientRects()]
        .filter(({ width }) => width > 0)
        .map(({ x, y, width, height }) => new DOMRect(x, y + height * 0.2, width, height * 0.6));
      return { text, rects, element: node.parentElement! };
    });
  }

  const elements = [root, ...root.querySelectorAll('*')].filter(isVisible);
  const words = elements
    .flatMap((element) => [...element.childNodes].filter((node) => node instanceof Text))
    .flatMap(listWords)
    .filter(({ rects }) => rects.length > 0);

  for (const [index, { text, element, rects }] of words.entries()) {
    const rect = rects[0]!;
    const subject = `"${element.textContent.slice(0, 40)}"`;
    const surfaceBounds = findSurface(element).getBoundingClientRect();

    if (rects.length > 1 && !NICKNAME_OR_ADDRESS_PATTERN.test(element.textContent))
      problems.add(`"${text}" wraps mid-word`);
    if (isClipped(element, rect)) problems.add(`${subject} is clipped`);
    else if (overflowsHorizontally(rect, surfaceBounds))
      problems.add(`${subject} overflows its background`);
    for (const other of words.slice(index + 1)) {
      if (other.element === element || !areOverlapping(rect, other.rects[0]!)) continue;
      if (findScrollLayer(element) !== findScrollLayer(other.element)) continue;
      problems.add(`${subject} overlaps "${other.element.textContent.slice(0, 40)}"`);
    }
  }

  for (const element of elements) {
    const subject = `"${(element.ariaLabel ?? element.textContent).slice(0, 40)}"`;
    const { overflowX, overflowY } = getComputedStyle(element);
    const { scrollWidth, clientWidth, scrollHeight, clientHeight } = element;
    if (
      element.matches('input, [tabindex="0"]') &&
      isClipped(element, element.getBoundingClientRect())
    ) {
      problems.add(`control ${subject} is clipped`);
    }
    if (overflowX === 'auto' && scrollWidth > clientWidth + TOLERANCE_PX) {
      problems.add(`${subject} scrolls horizontally`);
    }
    if (overflowY === 'auto' && clientHeight < Math.min(scrollHeight, MIN_SCROLL_AREA_HEIGHT_PX)) {
      problems.add(`scroll area ${subject} is ${clientHeight} px high`);
    }
  }
  return [...problems];
}
