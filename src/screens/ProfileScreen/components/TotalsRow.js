import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { PressableScale } from '../../../components/PressableScale';
import { colors, spacing } from '../../../theme';
import { strings } from '../../../translations';

const text = strings.progress.profile;

/** `count` is null until it has loaded. */
function Total({ label, count, icon, iconColor, onPress }) {
  const value =
    count !== null ? strings.progress.formatNumber(count) : text.unknownTotal;
  const description = text.describeTotal(label, value);
  const content = (
    <>
      <View style={styles.line}>
        <Icon name={icon} color={iconColor} />
        <AppText variant="heading">{value}</AppText>
      </View>
      <AppText
        variant="captionBold"
        color={onPress ? colors.primary : colors.textSecondary}
        align="center"
      >
        {label}
        {onPress && (
          <Icon name="chevron-right" size={14} color={colors.primary} />
        )}
      </AppText>
    </>
  );

  return onPress ? (
    <PressableScale label={description} onPress={onPress} style={styles.total}>
      {content}
    </PressableScale>
  ) : (
    <View accessible aria-label={description} style={styles.total}>
      {content}
    </View>
  );
}

export function TotalsRow({ xp, starCount, completedCount, onOpenHistory }) {
  return (
    <View style={styles.row}>
      <Total
        label={text.totals.challenges}
        count={completedCount}
        icon="check-circle"
        iconColor={colors.success}
      />
      <View style={styles.divider} />
      <Total
        label={text.totals.stars}
        count={starCount}
        icon="star"
        iconColor={colors.xp}
      />
      <View style={styles.divider} />
      <Total
        label={text.totals.xp}
        count={xp}
        icon="lightning-bolt"
        iconColor={colors.accent}
        onPress={onOpenHistory}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  total: { flex: 1, alignItems: 'center', paddingVertical: spacing.md },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  divider: {
    width: 1,
    marginVertical: spacing.md,
    backgroundColor: colors.border,
  },
});
