/** Returns one line for each fault on the visible screen. Runs in the page, so has no imports. */
export function findLayoutProblems() {
  const MINIMUM_TARGET_SIZE = 48;
  const LONGEST_UNBREAKABLE_WORD = 13;
  const CONTROL_ROLES = ['button', 'link', 'switch', 'checkbox', 'radio', 'tab', 'slider'];
  const CONTROL_SELECTOR = ['input', 'textarea', 'select', '[tabindex="0"]']
    .concat(CONTROL_ROLES.map((role) => `[role=${role}]`))
    .join();
  const ICON_GLYPH_PATTERN = /\p{Private_Use}/gu;

  const root = [...document.querySelectorAll('[aria-modal=true]')].at(-1) ?? document.body;
  const problems = [];

  function isExposed(element) {
    return element.checkVisibility() && !element.closest('[aria-hidden=true], [inert]');
  }

  function getName(element) {
    const label = document.getElementById(element.getAttribute('aria-labelledby'));
    const name = element.ariaLabel ?? (label ?? element).textContent;
    return name.replace(ICON_GLYPH_PATTERN, '').trim().slice(0, 50);
  }

  function isInHorizontalScroller(element) {
    const { overflowX, overflowY } = getComputedStyle(element);
    if (
      overflowX === 'auto' &&
      (overflowY === 'hidden' || element.scrollWidth > element.clientWidth)
    ) {
      return true;
    }
    return element.parentElement !== null && isInHorizontalScroller(element.parentElement);
  }

  function checkOverflow(element) {
    const { left, right } = element.getBoundingClientRect();
    const isOutside = left < -1 || right > document.documentElement.clientWidth + 1;
    if (isOutside && !isInHorizontalScroller(element)) {
      problems.push(`horizontal overflow: "${getName(element)}"`);
    }
  }

  function checkControl(control) {
    const name = getName(control);
    const { width, height } = control.getBoundingClientRect();
    // A transparent control is hidden from sight, such as the input behind a row of code boxes.
    if (width === 0 || !control.checkVisibility({ opacityProperty: true })) return;
    if (!name) problems.push(`control without a name: ${control.role ?? control.localName}`);
    if (control.localName === 'div' && !control.role) {
      problems.push(`control without a role: "${name}"`);
    }
    if (Math.round(Math.min(width, height)) < MINIMUM_TARGET_SIZE) {
      problems.push(`target of ${Math.round(width)}x${Math.round(height)}: "${name}"`);
    }
    checkOverflow(control);
  }

  function checkText(textNode) {
    const element = textNode.parentElement;
    checkOverflow(element);
    const isClipped =
      element.scrollWidth > element.clientWidth + 1 ||
      element.scrollHeight > element.clientHeight + 4;
    if (isClipped && getComputedStyle(element).overflow !== 'visible') {
      problems.push(`truncated text: "${getName(element)}"`);
    }
    // An email address or a file name may break anywhere, so only plain words are checked.
    for (const match of textNode.data.matchAll(/(?<!\S)\p{L}+(?=[.,?]?(\s|$))/gu)) {
      const range = new Range();
      range.setStart(textNode, match.index);
      range.setEnd(textNode, match.index + match[0].length);
      if (match[0].length <= LONGEST_UNBREAKABLE_WORD && range.getClientRects().length > 1) {
        problems.push(`word split across lines: "${match[0]}"`);
      }
    }
  }

  [...root.querySelectorAll(CONTROL_SELECTOR)].filter(isExposed).forEach(checkControl);
  const walker = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);
  while (walker.nextNode()) {
    const textNode = walker.currentNode;
    const hasText = textNode.data.replace(ICON_GLYPH_PATTERN, '').trim() !== '';
    if (hasText && isExposed(textNode.parentElement)) checkText(textNode);
  }
  return [...new Set(problems)];
}
