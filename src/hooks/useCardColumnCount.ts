import { useWindowDimensions } from 'react-native';

const PREFERRED_CARD_WIDTH = 190;
const LARGE_FONT_SCALE = 1.5;

/** Returns two columns on a phone, or one with large text, and more on a wider screen. */
export function useCardColumnCount(): number {
  const { width, fontScale } = useWindowDimensions();
  const fittingCount = Math.floor(width / (PREFERRED_CARD_WIDTH * Math.max(1, fontScale)));
  return Math.max(fittingCount, fontScale > LARGE_FONT_SCALE ? 1 : 2);
}
