/** Runs in the page. Marks each element set in the app's typeface, and returns CSS that enlarges it. */
export function createLargeTextCss() {
  const scale = 1.5;
  const fixedSizeSelector = '[data-testid=avatar], [data-testid=tab-bar]';
  const elements = document.querySelectorAll('[dir=auto], input, textarea');
  return [...elements]
    .map((element, index) => {
      const { fontFamily, fontSize, lineHeight } = getComputedStyle(element);
      element.dataset.textIndex = index;
      // On a phone, icons, initials and the tab bar's labels keep about their size.
      const isScalable =
        fontFamily.includes('Manrope') && !element.closest(fixedSizeSelector);
      return isScalable
        ? `[data-text-index="${index}"] { font-size: calc(${fontSize} * ${scale}) !important; line-height: calc(${lineHeight} * ${scale}) !important }`
        : '';
    })
    .join('\n');
}
