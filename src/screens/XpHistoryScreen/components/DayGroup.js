import dayjs from 'dayjs';
import { Image, StyleSheet, View } from 'react-native';
import { images } from '../../../assets';
import { AppText } from '../../../components/AppText';
import { Chip } from '../../../components/Chip';
import { colors, radii, shadows, spacing } from '../../../theme';
import { strings } from '../../../translations';

const text = strings.progress;
const REASON_PICTURES = {
  competition: { image: images.trophy, tint: colors.tints.orange },
  first_save: { image: images.moduleBlocker, tint: colors.tints.blue },
  challenge: { image: images.designSteps.ideate, tint: colors.tints.violet },
};
const OTHER_PICTURE = { image: images.star, tint: colors.tints.yellow };

function EntryRow({ entry, isFirst }) {
  const { reason, sourceTitle, amount, createdAt } = entry;
  const { image, tint } = REASON_PICTURES[reason] ?? OTHER_PICTURE;
  const reasonName = text.history.reasons[reason] ?? text.history.otherReason;
  const time = text.history.time(dayjs(createdAt));

  return (
    <View accessible style={[styles.row, !isFirst && styles.dividedRow]}>
      <View style={[styles.tile, { backgroundColor: tint }]}>
        <Image source={image} resizeMode="contain" style={styles.picture} />
      </View>
      <View style={styles.grow}>
        <AppText variant="bodyBold" numberOfLines={2}>
          {sourceTitle ?? reasonName}
        </AppText>
        <AppText variant="caption" color={colors.textSecondary}>
          {sourceTitle ? `${reasonName} · ${time}` : time}
        </AppText>
      </View>
      <Chip tone="xp" label={text.xpGain(amount)} />
    </View>
  );
}

export function DayGroup({ day: { label, totalXp, entries } }) {
  return (
    <View style={styles.group}>
      <View style={styles.header}>
        <AppText role="heading" variant="heading" style={styles.grow}>
          {label}
        </AppText>
        {totalXp !== null && (
          <AppText variant="bodyBold" color={colors.textSecondary}>
            {text.xp(totalXp)}
          </AppText>
        )}
      </View>
      <View style={styles.card}>
        {entries.map((entry, index) => (
          <EntryRow key={entry.id} entry={entry} isFirst={index === 0} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  grow: { flex: 1 },
  card: {
    paddingHorizontal: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.card,
    ...shadows.card,
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  dividedRow: { borderTopWidth: 1, borderTopColor: colors.border },
  tile: { padding: 2, borderRadius: radii.control },
  picture: { width: 48, height: 48 },
});
