import { StyleSheet, View } from 'react-native';
import { MAZE_THEMES } from '../../config/mazeThemes';
import { radii, spacing } from '../../theme';
import { MazePicture } from './MazePicture';

const PICTURE_SIZE = 92;

/** A maze's picture beside `children`, for the top of a sheet. */
export function MazeSummary({ layout, children }) {
  return (
    <View
      style={[styles.row, { backgroundColor: MAZE_THEMES[layout.theme].tint }]}
    >
      <MazePicture layout={layout} size={PICTURE_SIZE} />
      <View style={styles.details}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.card,
  },
  details: { flex: 1, gap: spacing.xs },
});
