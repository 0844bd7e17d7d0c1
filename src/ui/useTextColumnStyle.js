import { useWindowDimensions } from 'react-native';

/** Fills a wrapping Row, and moves its siblings to the next line below minWidth at 100% text size. */
export function useTextColumnStyle(minWidth) {
  return { flexGrow: 1, flexShrink: 1, flexBasis: minWidth * useWindowDimensions().fontScale };
}
