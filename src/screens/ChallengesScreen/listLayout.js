import { useWindowDimensions } from 'react-native';
import { sizes } from '../../theme';

const MIN_COLUMN_WIDTH = 350;
const MAX_TODAY_IMAGE_HEIGHT = 210;

export const CELL_PADDING = 6;
export const ROW_IMAGE_WIDTH = 92;

/** Window-dependent sizes that the list and its skeleton share. */
export function useListLayout() {
  const { width, height } = useWindowDimensions();
  return {
    isWide: width >= sizes.tabletMinWidth,
    columnCount: Math.max(1, Math.floor(width / MIN_COLUMN_WIDTH)),
    todayImageHeight: Math.min(MAX_TODAY_IMAGE_HEIGHT, height * 0.235),
  };
}
