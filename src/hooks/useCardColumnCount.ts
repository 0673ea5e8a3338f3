import { useWindowDimensions } from 'react-native';

const PREFERRED_CARD_WIDTH = 190;
/** A narrower card would break a name such as "Restaurants" in the middle of the word. */
const MIN_CARD_WIDTH = 140;

/** Returns two columns on a phone, or one with large text, and more on a wider screen, up to `maxGridWidth`. */
export function useCardColumnCount(maxGridWidth = Infinity): number {
  const { width, fontScale } = useWindowDimensions();
  const scaledWidth = Math.min(width, maxGridWidth) / Math.max(1, fontScale);
  if (scaledWidth < 2 * MIN_CARD_WIDTH) return 1;
  return Math.max(2, Math.floor(scaledWidth / PREFERRED_CARD_WIDTH));
}
