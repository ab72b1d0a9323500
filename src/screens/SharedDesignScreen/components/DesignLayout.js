import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { DesignTile } from '../../../components/DesignThumbnail';
import { DesignViewer } from '../../../components/viewport/DesignViewer';
import { colors, radii, sizes, spacing } from '../../../theme';

const SHORT_SCREEN_HEIGHT = 700;
const SIDE_PANEL_WIDTH = 420;

/** The width of the panel beside the viewer, or 0 while the panel is below it. */
export function useSidePanelWidth() {
  const { width, height } = useWindowDimensions();
  return width > height && width >= sizes.tabletMinWidth ? SIDE_PANEL_WIDTH : 0;
}

/**
 * The viewer, with `children` on a panel below it, or beside it in landscape. The viewer is outside
 * the panel's scroll view, so no touch belongs to both.
 */
export function DesignLayout({ designId, design, children }) {
  const { height } = useWindowDimensions();
  const safeArea = useSafeAreaInsets();
  const isSideBySide = useSidePanelWidth() > 0;
  const heightFraction = height < SHORT_SCREEN_HEIGHT ? 0.37 : 0.42;
  const viewerInsets = {
    // Framing leaves a margin of its own, which keeps the model clear of the status bar.
    top: Math.max(0, safeArea.top - spacing.md),
    bottom: isSideBySide ? safeArea.bottom + spacing.sm : radii.sheet,
  };

  return (
    <View style={[styles.layout, isSideBySide && styles.row]}>
      <DesignTile
        designId={designId}
        style={[
          styles.stage,
          isSideBySide
            ? styles.sideStage
            : { height: height * heightFraction + radii.sheet },
        ]}
      >
        {design && (
          <DesignViewer
            scenePath={design.scenePath}
            thumbnailPath={design.thumbnailPath}
            insets={viewerInsets}
          />
        )}
      </DesignTile>
      <View
        style={
          isSideBySide
            ? [styles.sidePanel, { paddingTop: safeArea.top }]
            : styles.panel
        }
      >
        {children}
      </View>
    </View>
  );
}

/** A centred column with the screen's margins, so that text does not span a tablet. */
export function Column({ style, ...viewProps }) {
  return <View style={[styles.column, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  layout: { flex: 1 },
  row: { flexDirection: 'row' },
  stage: { aspectRatio: 'auto' },
  sideStage: { flex: 1 },
  panel: {
    flex: 1,
    marginTop: -radii.sheet,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.card,
    overflow: 'hidden',
  },
  sidePanel: { width: SIDE_PANEL_WIDTH },
  column: {
    width: '100%',
    maxWidth: sizes.tabletMinWidth + 2 * spacing.xxl,
    alignSelf: 'center',
    paddingHorizontal: spacing.lg,
  },
});
