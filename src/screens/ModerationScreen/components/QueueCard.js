import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Chip } from '../../../components/Chip';
import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { RelativeTime } from '../../../components/RelativeTime';
import { Skeleton } from '../../../components/Skeleton';
import { colors, radii, shadows, sizes, spacing } from '../../../theme';
import { strings } from '../../../translations';
import { ReportedContent } from './ReportedContent';

const text = strings.moderation;
const TARGET_ICONS = {
  design: 'cube',
  comment: 'chat',
  entry: 'trophy',
  maze: 'gamepad-variant',
};

/** One reported target. `isLocked` ignores taps without dimming the buttons. */
export function QueueCard({
  item,
  pendingAction,
  isOffline,
  isLocked,
  onView,
  onOpenAuthor,
  onDismiss,
  onRemove,
}) {
  const buttonProps = {
    isCompact: true,
    isDisabled: isOffline,
    disabled: isOffline || isLocked,
    style: styles.button,
  };

  return (
    <View testID="moderation-item" style={styles.card}>
      <View style={styles.header}>
        <Icon
          name={TARGET_ICONS[item.targetType]}
          size={18}
          color={colors.primary}
        />
        <AppText role="heading" variant="captionBold" style={styles.heading}>
          {text.targets[item.targetType]} · {text.reportCount(item.reportCount)}
        </AppText>
        <RelativeTime timestamp={item.firstReportedAt} />
        {item.author.id && (
          <IconButton
            isPlain
            icon="account-cog"
            label={strings.admin.account.open(item.author.displayName)}
            color={colors.primary}
            onPress={onOpenAuthor}
            style={styles.authorButton}
          />
        )}
      </View>
      <ReportedContent item={item} onView={onView} />
      <View style={styles.reasons}>
        {item.reasons.map(({ reason, count }) => (
          <Chip
            key={reason}
            tone="warning"
            icon="flag"
            label={text.reason(text.reasons[reason] ?? reason, count)}
          />
        ))}
      </View>
      <View style={styles.buttons}>
        <Button
          {...buttonProps}
          variant="secondary"
          icon="check"
          label={text.dismiss}
          isLoading={pendingAction === 'dismiss'}
          onPress={onDismiss}
        />
        <Button
          {...buttonProps}
          variant="danger"
          icon="trash-can-outline"
          label={text.remove}
          isLoading={pendingAction === 'remove'}
          onPress={onRemove}
        />
      </View>
    </View>
  );
}

export function QueueCardSkeleton() {
  return (
    <View style={styles.card}>
      <Skeleton style={styles.shortLine} />
      <View style={styles.buttons}>
        <Skeleton style={styles.thumbnailSkeleton} />
        <View style={styles.textSkeleton}>
          <Skeleton style={styles.line} />
          <Skeleton style={styles.shortLine} />
          <Skeleton style={styles.line} />
        </View>
      </View>
      <View style={styles.buttons}>
        <Skeleton style={[styles.button, styles.buttonSkeleton]} />
        <Skeleton style={[styles.button, styles.buttonSkeleton]} />
      </View>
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
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  authorButton: { marginVertical: -spacing.md, marginRight: -spacing.md },
  heading: { flex: 1 },
  reasons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  button: { flexGrow: 1, minWidth: 130 },
  line: { height: 16 },
  shortLine: { width: '45%', height: 16 },
  thumbnailSkeleton: { width: 116, height: 116 },
  textSkeleton: { flex: 1, gap: spacing.md, paddingTop: spacing.xs },
  buttonSkeleton: { height: sizes.touchTarget, borderRadius: radii.pill },
});
