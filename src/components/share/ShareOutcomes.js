import { Image, StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../theme';
import { strings } from '../../translations';
import { AppText } from '../AppText';
import { Gradient } from '../Gradient';
import { Notice } from '../Notice';
import { RewardBurst } from '../RewardBurst';

const text = strings.share;

/** `children`, a card, tilted in a burst of confetti. */
export function PublishBanner({ children }) {
  return (
    <Gradient direction="diagonal" style={styles.banner}>
      <RewardBurst>
        <View style={styles.card}>{children}</View>
      </RewardBurst>
    </Gradient>
  );
}

/** Celebrates a publish that the server has accepted, or that is queued. `children` is the card. */
export function PublishResult({ isQueued, isClassOnly, children }) {
  return (
    <>
      <PublishBanner>{children}</PublishBanner>
      {isQueued ? (
        <Notice icon="cloud-upload-outline" message={text.queued.message} />
      ) : (
        <View style={styles.centered}>
          <AppText variant="subheading" align="center">
            {isClassOnly
              ? strings.classroom.share.successMessage
              : text.success.message}
          </AppText>
          <AppText color={colors.textSecondary} align="center">
            {text.success.privateEdits}
          </AppText>
        </View>
      )}
    </>
  );
}

/** Says why a design cannot be shared. */
export function UnshareableReason({ image, message }) {
  return (
    <View style={styles.centered}>
      <Image source={image} resizeMode="contain" style={styles.picture} />
      <AppText color={colors.textSecondary} align="center">
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    paddingVertical: spacing.xxl,
    overflow: 'hidden',
    borderRadius: radii.card,
  },
  card: { width: 160, transform: [{ rotate: '-4deg' }] },
  centered: { alignItems: 'center', gap: spacing.xs },
  picture: { width: 168, height: 168 },
});
