import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_HEIGHT = 700;
const MAX_REGULAR_FONT_SCALE = 1.3;

/** True when Home has no height to spare: on a small phone, or at a large text size. */
export function useIsWindowCompact(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height < MIN_REGULAR_HEIGHT || fontScale > MAX_REGULAR_FONT_SCALE;
}
