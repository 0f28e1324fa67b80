import { useWindowDimensions } from 'react-native'

const MIN_TWO_COLUMN_WIDTH = 290

/** True when the text is so large for the screen that side-by-side content must stack. */
export function useIsCrampedLayout(): boolean {
  const { width, fontScale } = useWindowDimensions()
  return width / fontScale < MIN_TWO_COLUMN_WIDTH
}
