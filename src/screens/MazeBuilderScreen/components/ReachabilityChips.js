import { StyleSheet, View } from 'react-native';
import { Chip } from '../../../components/Chip';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { shadows, spacing } from '../../../theme';
import { strings } from '../../../translations';

const text = strings.mazeBuilder.reachability;

export function ReachabilityChips({
  layout,
  analysis: { pathCells, unreachableCoins },
}) {
  useAnnouncement(pathCells ? null : text.exitBlocked);
  const exitProps = pathCells
    ? {
        tone: 'success',
        icon: 'check-circle',
        label: text.exitOpen(pathCells.length - 1),
      }
    : { tone: 'warning', icon: 'cancel', label: text.exitBlocked };
  const coinProps =
    unreachableCoins.length > 0
      ? {
          tone: 'warning',
          icon: 'cancel',
          label: text.coinsBlocked(unreachableCoins.length),
        }
      : {
          tone: 'xp',
          icon: 'check-circle',
          label: text.coins(layout.coins.length),
        };

  return (
    <View style={styles.row}>
      <Chip {...exitProps} style={styles.chip} />
      {layout.coins.length > 0 && <Chip {...coinProps} style={styles.chip} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.md,
  },
  chip: { flexShrink: 1, ...shadows.card },
});
