/**
 * Runs in the page, and enlarges the mounted text as the system's text size would on a phone.
 * react-native-web drops the scaling props, so they are read from the element's React fibers.
 */
export function scaleText(textScale: number): void {
  const elements = document.querySelectorAll<HTMLElement>('[dir="auto"], input, textarea');
  for (const element of [...elements].filter(({ dataset }) => !dataset.isScaled)) {
    let fiber = Object.entries(element).find(([key]) => key.startsWith('__reactFiber'))?.[1];
    let maxScale: number | undefined;
    for (; fiber && maxScale === undefined; fiber = fiber.return) {
      const props = fiber.memoizedProps;
      maxScale = props?.allowFontScaling === false ? 1 : props?.maxFontSizeMultiplier;
    }
    const scale = Math.min(textScale, maxScale ?? textScale);
    const { fontSize, lineHeight } = getComputedStyle(element);
    element.style.fontSize = `${parseFloat(fontSize) * scale}px`;
    element.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
    element.dataset.isScaled = 'true';
  }
}
