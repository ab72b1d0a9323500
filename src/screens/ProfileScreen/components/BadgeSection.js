import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { filterKnownBadges } from '../../../components/progress/knownBadges';
import { sizes, spacing } from '../../../theme';
import { strings } from '../../../translations';
import { BadgeSheet } from './BadgeSheet';
import { BadgeTile, BadgeTileSkeleton } from './BadgeTile';
import { ProfileSection, SectionError } from './ProfileSection';

const text = strings.progress.profile.badges;
const CELL_PADDING = spacing.xs;

function getRemainingCount({ awardedAt, progress, target }) {
  return awardedAt ? 0 : target - progress;
}

/** Earned badges first, then the rest by how close they are. `query` is from `useBadges`. */
export function BadgeSection({ query, isOffline }) {
  const { width } = useWindowDimensions();
  const [selectedId, setSelectedId] = useState(null);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const badges = filterKnownBadges(query.badges).sort(
    (first, second) => getRemainingCount(first) - getRemainingCount(second),
  );
  const selectedBadge = badges.find(badge => badge.id === selectedId);
  const earnedCount = badges.filter(badge => badge.awardedAt).length;
  const columnCount = width >= sizes.tabletMinWidth ? 4 : 3;
  const cellStyle = [styles.cell, { width: `${99.9 / columnCount}%` }];

  function showBadge(id) {
    setSelectedId(id);
    setIsSheetVisible(true);
  }

  function renderContent() {
    if (badges.length > 0) {
      return (
        <View style={styles.grid}>
          {badges.map(badge => (
            <View key={badge.id} style={cellStyle}>
              <BadgeTile badge={badge} onPress={() => showBadge(badge.id)} />
            </View>
          ))}
        </View>
      );
    }
    if (query.isLoading) {
      return (
        <View
          role="progressbar"
          aria-label={strings.common.loading}
          style={styles.grid}
        >
          {Array.from({ length: columnCount * 2 }, (_, index) => (
            <View key={index} style={cellStyle}>
              <BadgeTileSkeleton />
            </View>
          ))}
        </View>
      );
    }
    return <SectionError isOffline={isOffline} onRetry={query.refresh} />;
  }

  return (
    <ProfileSection
      title={text.title}
      countLabel={badges.length > 0 && text.count(earnedCount, badges.length)}
    >
      {renderContent()}
      {selectedBadge && (
        <BadgeSheet
          isVisible={isSheetVisible}
          badge={selectedBadge}
          onClose={() => setIsSheetVisible(false)}
        />
      )}
    </ProfileSection>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -CELL_PADDING },
  cell: { padding: CELL_PADDING },
});
