import { useNavigation } from '@react-navigation/native';
import { FlatList, StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { FriendCode } from '../../../components/friends/FriendCode';
import {
  FriendTile,
  FriendTileSkeletons,
} from '../../../components/friends/FriendTile';
import { colors, radii, shadows, spacing } from '../../../theme';
import { strings } from '../../../translations';
import { ProfileSection } from './ProfileSection';

const text = strings.friends;

/** `query` is from `useFriends`. The code is known without it. */
export function FriendSection({ friendCode, query, isOffline }) {
  const navigation = useNavigation();
  const { lists, isLoading, error } = query;
  const requestCount = lists?.incoming.length ?? 0;
  const isEmpty = lists?.friends.length === 0;

  function renderFriends() {
    if (isLoading) {
      return <FriendTileSkeletons />;
    }
    if (error || isEmpty) {
      const failureMessage = isOffline
        ? text.error.offlineMessage
        : text.error.title;
      return (
        <AppText color={colors.textSecondary}>
          {error ? failureMessage : text.profile.empty}
        </AppText>
      );
    }
    return (
      <FlatList
        horizontal
        data={lists.friends}
        keyExtractor={({ id }) => id}
        showsHorizontalScrollIndicator={false}
        renderItem={({ item }) => (
          <FriendTile
            friend={item}
            label={strings.gallery.openMaker(item.displayName)}
            onPress={() => navigation.navigate('Maker', { makerId: item.id })}
          />
        )}
      />
    );
  }

  return (
    <ProfileSection
      title={text.title}
      countLabel={requestCount > 0 && text.profile.requestCount(requestCount)}
    >
      <View style={styles.card}>
        {renderFriends()}
        <View style={styles.codeRow}>
          <FriendCode code={friendCode} />
          <Button
            isCompact
            variant="secondary"
            icon={isEmpty ? 'account-plus' : 'account-multiple'}
            label={isEmpty ? text.profile.add : strings.gallery.seeAll}
            aria-label={isEmpty ? text.profile.addFriend : text.profile.seeAll}
            onPress={() => navigation.navigate('Friends')}
          />
        </View>
      </View>
    </ProfileSection>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.card,
    ...shadows.card,
  },
  codeRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
    paddingTop: spacing.md,
    borderTopWidth: 2,
    borderTopColor: colors.inset,
  },
});
