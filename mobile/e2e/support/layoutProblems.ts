/**
 * Lists small touch targets, unnamed controls and horizontal overflow. It runs in the page, so it
 * can use nothing from outside its own body.
 */
export function findLayoutProblems(excludedSelector: string): string[] {
  const minTargetSize = 44;
  const roles = ['button', 'link', 'tab', 'switch', 'checkbox', 'radio', 'combobox', 'menuitem'];
  const controlSelector = `button, input, textarea, ${roles.map((role) => `[role=${role}]`).join()}`;

  const getName = (element: Element) => (element.ariaLabel ?? element.textContent).trim();

  function isInHorizontalScroller({ parentElement }: Element): boolean {
    if (!parentElement) return false;
    const { overflowX } = getComputedStyle(parentElement);
    return ['auto', 'scroll'].includes(overflowX) || isInHorizontalScroller(parentElement);
  }

  const problems: string[] = [];
  for (const element of Array.from(document.body.querySelectorAll('*'))) {
    const isVisible = element.checkVisibility({ visibilityProperty: true, opacityProperty: true });
    if (!isVisible || element.closest(`[aria-hidden=true], ${excludedSelector}`)) continue;

    const { left, right, width, height } = element.getBoundingClientRect();
    const isControl = element.matches(controlSelector);
    const isText = Array.from(element.childNodes).some((node) => node instanceof Text);
    if (!isControl && !isText) continue;

    const description = `${element.role ?? element.localName} "${getName(element).slice(0, 60)}"`;
    if (isControl && getName(element) === '') {
      problems.push(`control has no name: ${element.outerHTML.slice(0, 200)}`);
    }
    if (isControl && Math.round(Math.min(width, height)) < minTargetSize) {
      problems.push(`${description} is ${width} × ${height}, below ${minTargetSize}`);
    }
    const isOutsideViewport = Math.round(left) < 0 || Math.round(right) > window.innerWidth;
    if (isOutsideViewport && !isInHorizontalScroller(element)) {
      problems.push(`${description} spans x ${left} to ${right}, outside the viewport`);
    }
  }
  return problems;
}
