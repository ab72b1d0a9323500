import { ScrollView, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Notice } from '../../components/Notice';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { colors, sizes, spacing } from '../../theme';
import { strings } from '../../translations';
import { HeroPicker } from './components/HeroPicker';
import { MakerCard } from './components/MakerCard';
import { SignOutButton } from './components/SignOutButton';

const text = strings.account;

export function AccountScreen() {
  const user = useCurrentUser();
  const { pendingCount, failedCount, pendingXp } = useSyncStatus();
  const unsentCount = pendingCount + failedCount;

  return (
    <View style={styles.screen}>
      <ScreenHeader title={text.title} />
      <ScrollView contentContainerStyle={styles.content}>
        <MakerCard user={user} pendingXp={pendingXp} />
        <HeroPicker selectedIndex={user.defaultHeroIndex} />
        {unsentCount > 0 ? (
          <Notice
            icon="cloud-upload-outline"
            message={text.notUploaded(unsentCount)}
          />
        ) : (
          <Notice
            tone="success"
            icon="cloud-check-outline"
            message={text.uploaded}
          />
        )}
        <SignOutButton />
        <AppText variant="caption" color={colors.textSecondary} align="center">
          {text.signedInAs(user.email)}
        </AppText>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: {
    width: '100%',
    maxWidth: sizes.tabletMinWidth,
    alignSelf: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    paddingBottom: spacing.xxl,
  },
});
