import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { ENTRY_XP } from '../../config/competitions';
import { useRenderEachMinute } from '../../hooks/useRenderEachMinute';
import { colors, radii, shadows, spacing } from '../../theme';
import { strings } from '../../translations';
import { AppText } from '../AppText';
import { Chip } from '../Chip';
import { Icon } from '../Icon';
import { Skeleton } from '../Skeleton';
import {
  formatDeadline,
  formatMonth,
  formatTimeLeft,
} from './describeCompetition';
import { ThemeArt } from './ThemeArt';

const text = strings.competitions;
const MAX_ART_HEIGHT = 280;

function useArtHeight(isCompact) {
  const { height } = useWindowDimensions();
  return Math.min(MAX_ART_HEIGHT, height * (isCompact ? 0.2 : 0.26));
}

/** A competition's picture, theme and deadline. `children` follow them. */
export function ThemeCard({ competition, isCompact = false, children }) {
  const { artId, month, theme, description, status, canEnter, myEntry } =
    competition;
  const height = useArtHeight(isCompact);
  useRenderEachMinute();

  return (
    <View style={styles.card}>
      <ThemeArt artId={artId} style={[styles.art, { height }]}>
        <View style={styles.artChips}>
          <Chip tone="plain" label={formatMonth(month)} />
          {canEnter && !myEntry && <Chip tone="xp" label={text.xp(ENTRY_XP)} />}
        </View>
      </ThemeArt>
      <View style={styles.body}>
        <View style={styles.titleRow}>
          <AppText role="heading" variant="heading" style={styles.flexible}>
            {theme}
          </AppText>
          {status === 'open' ? (
            <Chip tone="success" label={formatTimeLeft(competition)} />
          ) : (
            <Chip tone="info" label={text.statuses[status]} />
          )}
        </View>
        <AppText color={colors.textSecondary}>{description}</AppText>
        <View style={styles.titleRow}>
          <Icon name="clock-outline" size={18} color={colors.accentText} />
          <AppText variant="captionBold" style={styles.flexible}>
            {formatDeadline(competition)}
          </AppText>
        </View>
        {children}
      </View>
    </View>
  );
}

export function ThemeCardSkeleton() {
  const height = useArtHeight(false);
  return (
    <View style={styles.card}>
      <Skeleton style={[styles.artSkeleton, styles.art, { height }]} />
      <View style={styles.body}>
        <Skeleton style={styles.titleSkeleton} />
        <Skeleton style={styles.lineSkeleton} />
        <Skeleton style={styles.lineSkeleton} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    borderRadius: radii.card,
    backgroundColor: colors.card,
    ...shadows.card,
  },
  art: { borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  artChips: {
    position: 'absolute',
    top: spacing.md,
    left: spacing.md,
    right: spacing.md,
    flexDirection: 'row',
    justifyContent: 'space-between',
  },
  body: { gap: spacing.sm, padding: spacing.lg },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  flexible: { flex: 1 },
  artSkeleton: { borderRadius: 0 },
  titleSkeleton: { width: '55%', height: 24 },
  lineSkeleton: { height: 16 },
});
