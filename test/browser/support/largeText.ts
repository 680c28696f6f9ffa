interface Fiber {
  return: Fiber | null;
  stateNode: unknown;
  memoizedProps: { allowFontScaling?: boolean; maxFontSizeMultiplier?: number } | null;
}

/**
 * Runs in the page, and does what a phone's text size setting does, which a browser lacks: it
 * scales each text's size and line height, as far as that text's own props allow.
 */
export function scaleText(scale: number): void {
  // react-native-web passes neither prop on to the DOM, so they are read from React's tree.
  function scaleOf(text: HTMLElement): number {
    const [, own] = Object.entries(text).find(([key]) => key.startsWith('__reactFiber')) ?? [];
    let fiber = (own as Fiber | undefined)?.return;
    for (; fiber && !(fiber.stateNode instanceof Element); fiber = fiber.return) {
      const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
      if (allowFontScaling === false) return 1;
      if (maxFontSizeMultiplier) return Math.min(scale, maxFontSizeMultiplier);
    }
    return scale;
  }

  const scaled = new WeakSet<HTMLElement>();
  new MutationObserver(() => {
    for (const text of document.querySelectorAll<HTMLElement>('[dir="auto"], input, textarea')) {
      if (scaled.has(text)) continue;
      scaled.add(text);
      const { fontSize, lineHeight } = getComputedStyle(text);
      text.style.fontSize = `${parseFloat(fontSize) * scaleOf(text)}px`;
      text.style.lineHeight = `${parseFloat(lineHeight) * scaleOf(text)}px`;
    }
  }).observe(document, { childList: true, subtree: true });
}
