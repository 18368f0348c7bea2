/** Runs in the page. Marks each element set in the app's typeface, and returns CSS that enlarges it. */
export function createLargeTextCss() {
  const defaultScale = 1.5;
  // react-native-web ignores `allowFontScaling` and `maxFontSizeMultiplier`, which set these limits.
  const maxScalesByTestId = {
    avatar: 1,
    'count-badge': 1.2,
    'share-graphic': 1,
    'stat-label': 1.1,
    'tab-bar': 1.1,
  };

  function getScale(element) {
    const [, maxScale] =
      Object.entries(maxScalesByTestId).find(([testId]) =>
        element.closest(`[data-testid=${testId}]`),
      ) ?? [];
    return maxScale ?? defaultScale;
  }

  const elements = document.querySelectorAll(
    '[dir=auto], [dir=auto] span, input, textarea',
  );
  return [...elements]
    .map((element, index) => {
      const { fontFamily, fontSize, lineHeight } = getComputedStyle(element);
      const scale = getScale(element);
      element.dataset.textIndex = index;
      // Icons are text in another typeface, and keep their size.
      return fontFamily.includes('Manrope')
        ? `[data-text-index="${index}"] { font-size: calc(${fontSize} * ${scale}) !important; line-height: calc(${lineHeight} * ${scale}) !important }`
        : '';
    })
    .join('\n');
}
