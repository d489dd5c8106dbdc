import { Dimensions, type TextProps } from 'react-native';

/** The fields of a React fiber that lead from a DOM element to the props of its `Text`. */
interface Fiber {
  type: unknown;
  memoizedProps: TextProps | null;
  return: Fiber | null;
}

const TEXT_SELECTOR = 'div[dir], h1, span, input, textarea';
const SCALED_STYLES = `
  [data-scaled] {
    font-size: var(--scaled-font-size) !important;
    line-height: var(--scaled-line-height) !important;
  }
`;

/** react-native-web keeps the scaling props out of the DOM, so they are read from the fibers. */
function getMaxScale(element: HTMLElement): number {
  const fiber: Fiber | undefined = Object.entries(element).find(([key]) =>
    key.startsWith('__reactFiber$'),
  )?.[1];
  for (let owner = fiber?.return; owner && typeof owner.type !== 'string'; owner = owner.return) {
    const { allowFontScaling, maxFontSizeMultiplier } = owner.memoizedProps ?? {};
    if (allowFontScaling === false) return 1;
    if (maxFontSizeMultiplier) return maxFontSizeMultiplier;
  }
  return Infinity;
}

function scaleLength(length: string, scale: number): string {
  return length.endsWith('px') ? `${parseFloat(length) * scale}px` : length;
}

function scaleTexts(fontScale: number): void {
  // Hidden text is skipped, because rescaling the list of a covered screen stalls the page.
  const elements = [...document.querySelectorAll<HTMLElement>(TEXT_SELECTOR)].filter((element) =>
    element.checkVisibility(),
  );
  for (const element of elements) element.removeAttribute('data-scaled');
  const measurements = elements.map((element) => {
    const { fontSize, lineHeight } = getComputedStyle(element);
    return { element, fontSize, lineHeight };
  });
  for (const { element, fontSize, lineHeight } of measurements) {
    const scale = Math.min(fontScale, getMaxScale(element));
    element.style.setProperty('--scaled-font-size', scaleLength(fontSize, scale));
    element.style.setProperty('--scaled-line-height', scaleLength(lineHeight, scale));
    element.setAttribute('data-scaled', '');
  }
}

/** Applies a phone's text size setting, which the browser preview otherwise ignores. */
export function emulateFontScale(fontScale: number): void {
  const reportFontScale = (): void => void Object.assign(Dimensions.get('window'), { fontScale });
  reportFontScale();
  Dimensions.addEventListener('change', reportFontScale);

  document.head.insertAdjacentHTML('beforeend', `<style>${SCALED_STYLES}</style>`);
  const observer = new MutationObserver(() => {
    scaleTexts(fontScale);
    // Discards the mutations of `scaleTexts`, which would call this again.
    observer.takeRecords();
  });
  observer.observe(document.body, {
    subtree: true,
    childList: true,
    attributeFilter: ['class', 'style'],
  });
}
