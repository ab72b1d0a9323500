import { ActivityIndicator, Image, StyleSheet, View } from 'react-native';
import { images } from '../../../assets';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Gradient } from '../../../components/Gradient';
import { Icon } from '../../../components/Icon';
import { Notice } from '../../../components/Notice';
import { RewardBurst } from '../../../components/RewardBurst';
import { useSyncStatus } from '../../../hooks/useSyncStatus';
import { colors, radii, spacing } from '../../../theme';
import { strings } from '../../../translations';
import { PersonMessage } from './PersonMessage';

const text = strings.goals.result;

export function SendingStep() {
  return (
    <ActivityIndicator
      size="large"
      color={colors.primary}
      aria-label={text.sending}
      style={styles.spinner}
    />
  );
}

/** The reward for a submission that the server has accepted, or that is still queued. */
export function ResultStep({ challenge }) {
  const { isOffline } = useSyncStatus();
  const { isSubmissionPending, person, status, xpReward } = challenge;
  const hasStar = status === 'starred';

  return (
    <>
      <Gradient direction="diagonal" style={styles.banner}>
        <RewardBurst>
          {hasStar ? (
            <Image source={images.star} style={styles.star} />
          ) : (
            <View style={styles.medal}>
              <Icon name="check-bold" size={72} color={colors.textInverse} />
            </View>
          )}
        </RewardBurst>
        {xpReward > 0 && (
          <View style={styles.xp}>
            <AppText variant="heading">
              {isSubmissionPending
                ? text.pendingXp(xpReward)
                : text.xp(xpReward)}
            </AppText>
          </View>
        )}
      </Gradient>
      {isSubmissionPending ? (
        <Notice
          icon="cloud-upload-outline"
          message={isOffline ? text.offline : text.delayed}
        />
      ) : (
        <PersonMessage
          person={person}
          message={hasStar ? text.thanks : text.thanksForTrying}
        />
      )}
    </>
  );
}

export function RefusalStep({ message, onRetry, onClose }) {
  return (
    <>
      <Image
        source={images.errorState}
        resizeMode="contain"
        style={styles.refusalPicture}
      />
      <Notice tone="error" icon="alert-circle" message={message} />
      <AppText color={colors.textSecondary} align="center">
        {text.workIsSafe}
      </AppText>
      <Button
        icon="refresh"
        label={strings.common.tryAgain}
        onPress={onRetry}
      />
      <Button
        variant="secondary"
        label={strings.goals.keepBuilding}
        onPress={onClose}
      />
    </>
  );
}

const styles = StyleSheet.create({
  spinner: { height: 280 },
  banner: {
    alignItems: 'center',
    paddingTop: spacing.sm,
    paddingBottom: spacing.lg,
    overflow: 'hidden',
    borderRadius: radii.card,
  },
  star: { width: 168, height: 168 },
  medal: {
    width: 128,
    height: 128,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: spacing.sm,
    borderColor: colors.card,
    borderRadius: radii.pill,
    backgroundColor: colors.success,
  },
  xp: {
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.xl,
    borderRadius: radii.pill,
    backgroundColor: colors.xp,
  },
  refusalPicture: { width: 160, height: 160, alignSelf: 'center' },
});
