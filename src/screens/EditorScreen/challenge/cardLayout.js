import { CUBE_AREA_SIZE } from '../../../components/viewport/viewCubeStyle';
import { sizes, spacing } from '../../../theme';

const MAX_CARD_WIDTH = 280;
const MAX_SHORT_WINDOW_CARD_WIDTH = 352;
const MIN_EXPANDED_WINDOW_HEIGHT = 740;
const TYPICAL_HEIGHTS = { collapsed: 100, expanded: 230 };

/**
 * Returns the goals card's layout in a window. `framingInset` is the height at the top of the
 * work area that the camera keeps clear of the model; on a tablet the card is beside it.
 */
export function getCardLayout({ width, height }, module) {
  const isPhone = width < sizes.tabletMinWidth;
  const isTallWindow = height >= MIN_EXPANDED_WINDOW_HEIGHT;
  // The Character toolbar is tall, so on a phone the open card would cover the character's face.
  const isExpanded = isTallWindow && !(isPhone && module === 'character');
  const cardHeight = isExpanded
    ? TYPICAL_HEIGHTS.expanded
    : TYPICAL_HEIGHTS.collapsed;
  const cardWidth = Math.min(
    MAX_CARD_WIDTH,
    width - CUBE_AREA_SIZE - spacing.xs,
  );
  return {
    width: cardWidth,
    // In a short window the open card covers the view cube, so that fewer lines wrap.
    expandedWidth: isTallWindow
      ? cardWidth
      : Math.min(MAX_SHORT_WINDOW_CARD_WIDTH, width - 2 * spacing.md),
    isInitiallyExpanded: isExpanded,
    framingInset: isPhone ? cardHeight : 0,
  };
}
