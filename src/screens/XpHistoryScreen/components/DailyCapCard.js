import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Icon } from '../../../components/Icon';
import { colors, radii, shadows, spacing } from '../../../theme';
import { strings } from '../../../translations';

const text = strings.progress.history.firstSaves;

function getCapMessage(remainingCount, dailyCap) {
  if (remainingCount === dailyCap) {
    return text.unused(dailyCap);
  }
  return remainingCount > 0 ? text.belowCap(remainingCount) : text.atCap;
}

/** Today's paid first saves against the daily cap, as one block for each. */
export function DailyCapCard({ countToday, dailyCap, onFindChallenge }) {
  const remainingCount = Math.max(0, dailyCap - countToday);

  return (
    <View style={styles.card}>
      <View style={styles.row}>
        <AppText role="heading" variant="subheading" style={styles.title}>
          {text.title}
        </AppText>
        <AppText variant="bodyBold">
          {text.count(dailyCap - remainingCount, dailyCap)}
        </AppText>
      </View>
      <View style={styles.row}>
        {Array.from({ length: dailyCap }, (_, index) => {
          const isUsed = index < countToday;
          return (
            <View key={index} style={[styles.slot, isUsed && styles.usedSlot]}>
              <Icon
                name={isUsed ? 'cube' : 'cube-outline'}
                size={26}
                color={isUsed ? colors.text : colors.secondaryEdge}
              />
            </View>
          );
        })}
      </View>
      <AppText color={colors.textSecondary}>
        {getCapMessage(remainingCount, dailyCap)}
      </AppText>
      {remainingCount === 0 && (
        <Button
          isCompact
          icon="lightbulb-on"
          label={strings.progress.findChallenge}
          onPress={onFindChallenge}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.card,
    ...shadows.card,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
  slot: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
    backgroundColor: colors.inset,
  },
  usedSlot: { backgroundColor: colors.xp },
});
