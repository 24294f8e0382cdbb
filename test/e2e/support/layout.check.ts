/** Runs in the page. Lists the texts that overflow, are cut off, break mid-word or overlap. */
export function findLayoutFaults() {
  const TOLERANCE = 1.5;
  // The inner width of a card. No layout can keep a longer word in one piece.
  const MAX_LINE_WIDTH = window.innerWidth - 64;
  const scope = document.querySelector('[role=dialog]') ?? document.body;
  const faults = new Set();
  const reportFault = (kind, text) => faults.add(`${kind}: ${text.slice(0, 60)}`);
  const listVisible = selector =>
    [...scope.querySelectorAll(selector)].filter(
      element => element.checkVisibility() && !element.closest('[aria-hidden=true]'),
    );

  function measureText(node, start, end) {
    const range = new Range();
    range.setStart(node, start);
    range.setEnd(node, end);
    return range.getClientRects();
  }

  /** On each axis, a text must lie within every ancestor up to the one that scrolls. */
  function checkOverflow({ element, box }, overflowProperty, start, end) {
    for (let parent = element.parentElement; parent !== scope; parent = parent.parentElement) {
      const style = getComputedStyle(parent);
      if (style[overflowProperty] === 'auto') {
        return parent;
      }
      const bounds = parent.getBoundingClientRect();
      const excess = Math.max(bounds[start] - box[start], box[end] - bounds[end]);
      if (excess > TOLERANCE && style.display !== 'contents') {
        reportFault('overflow', element.textContent);
      }
    }
  }

  function checkTruncation(element) {
    const lineHeight = parseFloat(getComputedStyle(element).lineHeight);
    const hasHiddenLine = element.scrollHeight > element.clientHeight + lineHeight / 2;
    if (hasHiddenLine || element.scrollWidth > element.clientWidth + TOLERANCE) {
      reportFault('truncated', element.textContent);
    }
  }

  function checkWordBreaks(element) {
    const walker = document.createTreeWalker(element, NodeFilter.SHOW_TEXT);
    for (let node = walker.nextNode(); node; node = walker.nextNode()) {
      for (const { 0: word, index, groups } of node.data.matchAll(
        /(?<address>(https?:|10\.\d{4,}\/)\S+)|[\p{L}\p{N}]{2,}/gu,
      )) {
        // The first letter is skipped: after a soft hyphen, its range includes that hyphen.
        const start = node.data[index - 1] === '\u00AD' ? index + 1 : index;
        const lines = [...measureText(node, start, index + word.length)];
        const width = lines.reduce((sum, line) => sum + line.width, 0);
        if (lines.length > 1 && width <= MAX_LINE_WIDTH && !groups.address) {
          reportFault('broken word', word);
        }
      }
    }
  }

  function checkField(input) {
    const context = new OffscreenCanvas(1, 1).getContext('2d');
    const { fontSize, fontFamily } = getComputedStyle(input);
    context.font = `${fontSize} ${fontFamily}`;
    // Typed words scroll in their field, but a number or a placeholder must show whole.
    const text = input.value === '' ? input.placeholder : input.inputMode && input.value;
    if (context.measureText(text).width > input.clientWidth + TOLERANCE) {
      reportFault('truncated field', text);
    }
  }

  function isOverlapping(first, second) {
    const width = Math.min(first.right, second.right) - Math.max(first.left, second.left);
    const height = Math.min(first.bottom, second.bottom) - Math.max(first.top, second.top);
    return Math.min(width, height) > TOLERANCE;
  }

  const checkedTexts = [];
  const textElements = listVisible('[dir=auto]:not(span, input)').filter(element =>
    getComputedStyle(element).fontFamily.includes('Literata'),
  );
  if (textElements.length === 0) {
    reportFault('no text', 'the selector matches no element');
  }
  for (const element of textElements) {
    const text = { element, box: element.getBoundingClientRect() };
    checkOverflow(text, 'overflowX', 'left', 'right');
    const scrollView = checkOverflow(text, 'overflowY', 'top', 'bottom');
    // A meal's list of foods is limited to a few lines by design, and ends in an ellipsis.
    if (element.dataset.testid !== 'food-preview') {
      checkTruncation(element);
      checkWordBreaks(element);
    }
    if (
      checkedTexts.some(
        other => other.scrollView === scrollView && isOverlapping(other.box, text.box),
      )
    ) {
      reportFault('overlap', element.textContent);
    }
    checkedTexts.push({ ...text, scrollView });
  }
  listVisible('input').forEach(checkField);
  return [...faults];
}
