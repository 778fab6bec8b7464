import type { Page } from "@playwright/test";

/** Runs in the page, so it cannot refer to anything outside itself. */
function observeAndScaleText(fontScale: number) {
  const TEXT_SELECTOR = "[dir=auto], [dir=auto] span, input";
  const SCALED_ATTRIBUTE = "data-font-scaled";

  /** react-native-web drops the font scaling props, so they are read from React's fiber tree. */
  function getTextProps(element) {
    const fiberKey = Object.keys(element).find((key) => key.startsWith("__reactFiber$"));
    let fiber = element[fiberKey]?.return;
    while (fiber && !fiber.type?.displayName?.startsWith("Text")) fiber = fiber.return;
    return fiber?.memoizedProps ?? {};
  }

  function measureText(element) {
    const { allowFontScaling = true, maxFontSizeMultiplier, ...props } = getTextProps(element);
    const { fontSize, lineHeight } = getComputedStyle(element);
    return {
      element,
      fontSize: parseFloat(fontSize),
      lineHeight: parseFloat(lineHeight),
      scale: allowFontScaling ? Math.min(fontScale, maxFontSizeMultiplier || Infinity) : 1,
      adjustsFontSizeToFit: props.adjustsFontSizeToFit,
    };
  }

  function applyScale({ element, fontSize, lineHeight }, scale: number) {
    element.style.setProperty("--font-size", `${fontSize * scale}px`);
    element.style.setProperty("--line-height", lineHeight ? `${lineHeight * scale}px` : "normal");
    element.setAttribute(SCALED_ATTRIBUTE, "");
  }

  function scaleAllText() {
    const elements = [...document.querySelectorAll(TEXT_SELECTOR)];
    for (const element of elements) element.removeAttribute(SCALED_ATTRIBUTE);
    const texts = elements.map(measureText);
    for (const text of texts) applyScale(text, text.scale);

    for (const { element } of texts.filter((text) => text.adjustsFontSizeToFit)) {
      if (element.scrollWidth <= element.clientWidth) continue;
      const fitRatio = (element.clientWidth - 1) / element.scrollWidth;
      for (const text of texts) {
        if (element.contains(text.element)) applyScale(text, text.scale * fitRatio);
      }
    }
    observer.takeRecords();
  }

  const styleSheet = new CSSStyleSheet();
  // The `:where` rule has the defaults of Yoga, which differ from those of CSS.
  styleSheet.replaceSync(`:where([${SCALED_ATTRIBUTE}]) {
    min-width: 0;
    flex-shrink: 0;
  }
  [${SCALED_ATTRIBUTE}] {
    font-size: var(--font-size) !important;
    line-height: var(--line-height) !important;
  }`);
  document.adoptedStyleSheets.push(styleSheet);

  const observer = new MutationObserver(scaleAllText);
  observer.observe(document, {
    subtree: true,
    childList: true,
    characterData: true,
    attributeFilter: ["class", "style"],
  });
  document.fonts.addEventListener("loadingdone", scaleAllText);
}

/**
 * Emulates the system font scale of a phone, including `allowFontScaling`,
 * `maxFontSizeMultiplier` and single-line `adjustsFontSizeToFit`. Call it before the page loads.
 */
export async function emulateFontScale(page: Page, fontScale: number) {
  await page.addInitScript(observeAndScaleText, fontScale);

  // react-native-web's `Dimensions` reports a constant `fontScale` and has no setter.
  await page.route("**/_expo/static/js/web/index-*.js", async (route) => {
    const response = await route.fetch();
    const body = (await response.text()).replaceAll("fontScale: 1,", `fontScale: ${fontScale},`);
    await route.fulfill({ response, body });
  });
}
