import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Chip } from '../../../components/Chip';
import { formatMonth } from '../../../components/competitions/describeCompetition';
import { ThemeArt } from '../../../components/competitions/ThemeArt';
import { PressableScale } from '../../../components/PressableScale';
import { colors, radii, shadows, spacing } from '../../../theme';
import { strings } from '../../../translations';

const text = strings.competitions;

export function MonthRow({ competition, onPress }) {
  const { artId, theme, status, myEntry } = competition;
  const month = formatMonth(competition.month);
  return (
    <PressableScale
      label={text.openCompetition(theme, month)}
      pressedScale={0.98}
      onPress={onPress}
      style={styles.row}
    >
      <ThemeArt artId={artId} style={styles.art} />
      <View style={styles.details}>
        <AppText variant="subheading" numberOfLines={2}>
          {theme}
        </AppText>
        <AppText variant="caption" color={colors.textSecondary}>
          {month}
        </AppText>
      </View>
      {myEntry?.placement ? (
        <Chip tone="xp" icon="trophy" label={text.ordinal(myEntry.placement)} />
      ) : (
        <Chip
          tone={status === 'open' ? 'success' : 'info'}
          label={text.statuses[status]}
        />
      )}
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingRight: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.card,
    ...shadows.card,
  },
  art: {
    width: 104,
    height: 84,
    borderTopLeftRadius: radii.card,
    borderBottomLeftRadius: radii.card,
  },
  details: { flex: 1 },
});
