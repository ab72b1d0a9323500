import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../../components/Button';
import { LoginCodeCard } from '../../components/classAccounts/LoginCodeCard';
import { Notice } from '../../components/Notice';
import { OfflineBanner } from '../../components/OfflineBanner';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SignOutButton } from '../../components/SignOutButton';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { sizes, spacing } from '../../theme';
import { strings } from '../../translations';
import { ClassSection } from './components/ClassSection';
import { MakerCard } from './components/MakerCard';

const text = strings.account;

export function AccountScreen({ navigation }) {
  const insets = useSafeAreaInsets();
  const user = useCurrentUser();
  const { isOffline, pendingCount, failedCount } = useSyncStatus();
  const unsentCount = pendingCount + failedCount;

  return (
    <View style={styles.screen}>
      <ScreenHeader title={text.title} onBack={navigation.goBack} />
      <ScrollView
        contentContainerStyle={[
          styles.content,
          { paddingBottom: insets.bottom + spacing.lg },
        ]}
      >
        {isOffline && <OfflineBanner />}
        <MakerCard user={user} />
        {user.loginCode && <LoginCodeCard loginCode={user.loginCode} />}
        {user.role === 'maker' && <ClassSection user={user} />}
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
        <Button
          variant="secondary"
          icon="account-cancel-outline"
          label={strings.sharedDesign.blockedMakers.title}
          onPress={() => navigation.navigate('BlockedMakers')}
        />
        <SignOutButton />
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
  },
});
