import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { ProgressBar } from '../../../components/ProgressBar';
import { colors, radii, shadows, sizes, spacing } from '../../../theme';
import { strings } from '../../../translations';

const text = strings.progress;

export function NextLevelCard({ user, pendingXp, onEarnXp }) {
  const { level, xpIntoLevel, xpForNextLevel } = user;
  const distance = text.xpToLevel(xpForNextLevel - xpIntoLevel, level + 1);

  return (
    <View style={styles.card}>
      <View style={styles.details}>
        <AppText variant="subheading">{distance}</AppText>
        <ProgressBar progress={xpIntoLevel / xpForNextLevel} label={distance} />
        {pendingXp > 0 && (
          <AppText variant="captionBold" color={colors.accentText}>
            {text.pendingXp(pendingXp)}
          </AppText>
        )}
      </View>
      <Button
        isCompact
        icon="lightbulb-on"
        label={text.earnXp}
        onPress={onEarnXp}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    width: '100%',
    maxWidth: sizes.panelMaxWidth,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    paddingLeft: spacing.lg,
    borderRadius: radii.sheet,
    backgroundColor: colors.card,
    ...shadows.floating,
  },
  details: { flex: 1, gap: spacing.xs },
});
