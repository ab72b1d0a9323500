import { useState } from 'react';
import { RefreshControl, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../../components/IconButton';
import { OfflineBanner } from '../../components/OfflineBanner';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useBadges } from '../../hooks/useBadges';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useFriends } from '../../hooks/useFriends';
import { useSubmissions } from '../../hooks/useSubmissions';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { colors, spacing } from '../../theme';
import { strings } from '../../translations';
import { BadgeSection } from './components/BadgeSection';
import { FriendSection } from './components/FriendSection';
import { HeroCard } from './components/HeroCard';
import { HeroSheet } from './components/HeroSheet';
import { SharedSection } from './components/SharedSection';
import { SubmissionSection } from './components/SubmissionSection';
import { TotalsRow } from './components/TotalsRow';

const text = strings.progress.profile;
const MAX_CONTENT_WIDTH = 760;

export function ProfileScreen({ navigation }) {
  const user = useCurrentUser();
  const { isOffline, pendingXp } = useSyncStatus();
  const submissions = useSubmissions();
  const badges = useBadges();
  const friends = useFriends();
  const [isChoosingHero, setIsChoosingHero] = useState(false);
  const [isRefreshing, setIsRefreshing] = useState(false);
  const insets = useSafeAreaInsets();
  const areTotalsKnown = !submissions.isLoading && !submissions.error;

  async function refreshProfile() {
    setIsRefreshing(true);
    await Promise.all([
      submissions.refresh(),
      badges.refresh(),
      friends.refresh(),
    ]);
    setIsRefreshing(false);
  }

  return (
    <View style={styles.screen}>
      <ScreenHeader title={text.title} onBack={navigation.goBack}>
        <IconButton
          icon="cog"
          label={text.settings}
          color={colors.primary}
          onPress={() => navigation.navigate('Account')}
        />
      </ScreenHeader>
      <ScrollView
        refreshControl={
          <RefreshControl
            refreshing={isRefreshing}
            onRefresh={refreshProfile}
          />
        }
        contentContainerStyle={[
          styles.content,
          { paddingBottom: insets.bottom + spacing.xl },
        ]}
      >
        {isOffline && <OfflineBanner />}
        <HeroCard
          user={user}
          pendingXp={pendingXp}
          onChangeHero={() => setIsChoosingHero(true)}
          onOpenLevels={() => navigation.navigate('Levels')}
        >
          <TotalsRow
            xp={user.xp}
            starCount={areTotalsKnown ? submissions.starCount : null}
            completedCount={areTotalsKnown ? submissions.completedCount : null}
            onOpenHistory={() => navigation.navigate('XpHistory')}
          />
        </HeroCard>
        <FriendSection
          friendCode={user.friendCode}
          query={friends}
          isOffline={isOffline}
        />
        <SharedSection userId={user.id} />
        <SubmissionSection query={submissions} isOffline={isOffline} />
        <BadgeSection query={badges} isOffline={isOffline} />
      </ScrollView>
      <HeroSheet
        isVisible={isChoosingHero}
        defaultHeroIndex={user.defaultHeroIndex}
        onClose={() => setIsChoosingHero(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    gap: spacing.lg,
    padding: spacing.lg,
  },
});
