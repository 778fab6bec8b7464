/**
 * Returns a description of each layout fault on the visible screen. It runs in the page, so it
 * cannot refer to anything outside itself.
 */
export function findLayoutFaults({ allowsTruncation = false }): string[] {
  const MIN_TARGET_SIZE = 44;
  /** Longer words, such as web addresses, may break anywhere. */
  const MAX_WORD_LENGTH = 12;
  const TEXT_SELECTOR = "[dir=auto]:not(input)";
  const CONTROL_SELECTOR =
    "[role=button], [role=radio], [role=tab], [role=switch], [role=link], [role=slider], input";

  function getAncestors(element) {
    const parent = element.parentElement;
    return parent ? [parent, ...getAncestors(parent)] : [];
  }

  function isScrollable(element) {
    return getAncestors(element).some((ancestor) => {
      const { overflowX, overflowY } = getComputedStyle(ancestor);
      return (
        (overflowY === "auto" && ancestor.scrollHeight > ancestor.clientHeight) ||
        (overflowX === "auto" && ancestor.scrollWidth > ancestor.clientWidth)
      );
    });
  }

  function getContentRect(node) {
    const range = document.createRange();
    range.selectNodeContents(node);
    return range.getBoundingClientRect();
  }

  function isOutsideWindow(element) {
    const { left, top, right, bottom } = element.getBoundingClientRect();
    if (isScrollable(element)) return right > innerWidth + 1 && !element.closest("[role=button]");
    return left < -1 || top < -1 || right > innerWidth + 1 || bottom > innerHeight + 1;
  }

  /** A toast, and a screen or scrim as large as the window, cover content by design. */
  function isCovered(element) {
    if (isScrollable(element)) return false;
    const { left, right, top, height } = element.matches(TEXT_SELECTOR)
      ? getContentRect(element)
      : element.getBoundingClientRect();
    const box = element.getBoundingClientRect();
    return [left + 4, (left + right) / 2, Math.min(right, box.right) - 4].some((x) => {
      const stack = document.elementsFromPoint(x, top + height / 2);
      const covers = stack
        .slice(0, Math.max(0, stack.indexOf(element)))
        .filter((other) => !element.contains(other) && !other.closest("[role=alert]"))
        .filter((other) => getComputedStyle(other).backgroundColor !== "rgba(0, 0, 0, 0)");
      return covers.length > 0 && covers.every((other) => other.offsetHeight < innerHeight);
    });
  }

  function isTruncated(element) {
    const { webkitLineClamp, textOverflow } = getComputedStyle(element);
    if (webkitLineClamp !== "none") return element.scrollHeight > element.clientHeight * 1.2;
    return textOverflow === "ellipsis" && element.scrollWidth > element.clientWidth + 1;
  }

  function hasBrokenWord(element) {
    return [...element.childNodes]
      .filter((node) => node.nodeType === Node.TEXT_NODE)
      .some((node) =>
        [...node.data.matchAll(/[^\s–-]+/g)].some(({ 0: word, index }) => {
          const range = document.createRange();
          range.setStart(node, index);
          range.setEnd(node, index + word.length);
          const lineTops = new Set([...range.getClientRects()].map(({ top }) => top));
          return word.length <= MAX_WORD_LENGTH && lineTops.size > 1;
        }),
      );
  }

  function getLabel(element) {
    return (element.ariaLabel ?? element.textContent).replace(/\p{Co}/gu, "").trim();
  }

  function findFaults(selector, checksByName) {
    return [...(document.querySelector("[aria-modal]") ?? document).querySelectorAll(selector)]
      .filter((element) => element.checkVisibility() && !element.closest("[aria-hidden=true]"))
      .flatMap((element) =>
        Object.entries(checksByName)
          .filter(([, hasFault]) => hasFault(element))
          .map(([name]) => `${name}: ${getLabel(element)}`),
      );
  }

  // `elementsFromPoint` skips elements that take no touches.
  const styleSheet = new CSSStyleSheet();
  styleSheet.replaceSync("#root *:not(#none) { pointer-events: auto !important }");
  document.adoptedStyleSheets.push(styleSheet);

  const faults = [
    ...findFaults(TEXT_SELECTOR, {
      "text outside the window": isOutsideWindow,
      "covered text": isCovered,
      "truncated text": (element) => !allowsTruncation && isTruncated(element),
      "line break inside a word": hasBrokenWord,
    }),
    ...findFaults(CONTROL_SELECTOR, {
      "control outside the window": isOutsideWindow,
      "covered control": isCovered,
      "control without a label": (element) => getLabel(element) === "",
      "control under 44 pt": ({ offsetWidth, offsetHeight }) =>
        Math.min(offsetWidth, offsetHeight) < MIN_TARGET_SIZE,
    }),
  ];
  document.adoptedStyleSheets.pop();
  return faults;
}
