import { StyleSheet } from 'react-native';
import { spacing } from '../../../theme';

export const COLUMN_NAMES = [
  'name',
  'level',
  'completedCount',
  'lastActiveAt',
  'status',
];

/** Below this window width, a row shows its figures in one line under the name. */
export const MIN_COLUMN_LAYOUT_WIDTH = 720;

/** Shared by the header and the rows, so that their columns align. */
export const tableStyles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
  },
  name: { flex: 3 },
  level: { flex: 1 },
  completedCount: { flex: 1 },
  lastActiveAt: { flex: 1.4 },
  status: { flex: 1.5 },
});
