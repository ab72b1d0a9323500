import { Image, StyleSheet, View } from 'react-native';
import { images } from '../../../assets';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Chip } from '../../../components/Chip';
import { colors, radii, shadows, spacing } from '../../../theme';
import { strings } from '../../../translations';

const text = strings.progress.profile;

export function ProfileSection({ title, countLabel, children }) {
  return (
    <View style={styles.section}>
      <View style={styles.header}>
        <AppText role="heading" variant="heading" style={styles.title}>
          {title}
        </AppText>
        {countLabel && <Chip tone="info" label={countLabel} />}
      </View>
      {children}
    </View>
  );
}

/** The empty or error state of one section. `children` is its button. */
export function SectionMessage({ image, message, children }) {
  return (
    <View style={styles.message}>
      <Image source={image} resizeMode="contain" style={styles.picture} />
      <View style={styles.messageDetails}>
        <AppText color={colors.textSecondary}>{message}</AppText>
        {children}
      </View>
    </View>
  );
}

export function SectionError({ isOffline, onRetry }) {
  return (
    <SectionMessage
      image={isOffline ? images.offlineState : images.errorState}
      message={isOffline ? text.loadOffline : text.loadFailed}
    >
      <Button
        isCompact
        variant="secondary"
        icon="refresh"
        label={strings.common.tryAgain}
        onPress={onRetry}
      />
    </SectionMessage>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  header: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1 },
  message: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.card,
    ...shadows.card,
  },
  picture: { width: 96, height: 96 },
  messageDetails: { flex: 1, alignItems: 'flex-start', gap: spacing.sm },
});
