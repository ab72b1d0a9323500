import { useNavigation } from '@react-navigation/native';
import { FlatList, StyleSheet, View } from 'react-native';
import { images } from '../../../assets';
import { Button } from '../../../components/Button';
import { spacing } from '../../../theme';
import { strings } from '../../../translations';
import { ProfileSection, SectionError, SectionMessage } from './ProfileSection';
import { SubmissionCard, SubmissionCardSkeleton } from './SubmissionCard';

const text = strings.progress.profile.challenges;
const SKELETON_COUNT = 5;

/** The challenges that the user has handed in, newest first. `query` is from `useSubmissions`. */
export function SubmissionSection({ query, isOffline }) {
  const navigation = useNavigation();
  const { items, isLoading, error, refresh, loadMore } = query;

  function renderContent() {
    if (items.length > 0) {
      return (
        <FlatList
          horizontal
          data={items}
          keyExtractor={submission => submission.challengeId}
          renderItem={({ item, index }) => (
            <SubmissionCard
              submission={item}
              index={index}
              onPress={() =>
                navigation.navigate('Challenge', {
                  challengeId: item.challengeId,
                })
              }
            />
          )}
          onEndReached={loadMore}
          showsHorizontalScrollIndicator={false}
          style={styles.strip}
          contentContainerStyle={styles.cards}
        />
      );
    }
    if (isLoading) {
      return (
        <View
          role="progressbar"
          aria-label={strings.common.loading}
          style={[styles.strip, styles.cards, styles.skeletons]}
        >
          {Array.from({ length: SKELETON_COUNT }, (_, index) => (
            <SubmissionCardSkeleton key={index} />
          ))}
        </View>
      );
    }
    if (error) {
      return <SectionError isOffline={isOffline} onRetry={refresh} />;
    }
    return (
      <SectionMessage image={images.star} message={text.empty}>
        <Button
          isCompact
          icon="lightbulb-on"
          label={strings.progress.findChallenge}
          onPress={() => navigation.popTo('Tabs', { screen: 'Challenges' })}
        />
      </SectionMessage>
    );
  }

  return <ProfileSection title={text.title}>{renderContent()}</ProfileSection>;
}

const styles = StyleSheet.create({
  // Reaches the screen's edges, with room for the cards' shadows.
  strip: { marginHorizontal: -spacing.lg, marginVertical: -spacing.md },
  cards: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  skeletons: { flexDirection: 'row', overflow: 'hidden' },
});
