import { useWindowDimensions } from 'react-native';

const MIN_COLUMN_WIDTH = 190;

/** The number of design cards in a row of a full-width grid. */
export function useColumnCount() {
  const { width } = useWindowDimensions();
  return Math.max(2, Math.floor(width / MIN_COLUMN_WIDTH));
}
