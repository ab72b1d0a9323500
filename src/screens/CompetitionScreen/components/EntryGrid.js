import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { images } from '../../../assets';
import { Button } from '../../../components/Button';
import { GalleryCardSkeleton } from '../../../components/gallery/GalleryCard';
import { useColumnCount } from '../../../hooks/useColumnCount';
import { useRefreshCompetitions } from '../../../hooks/useCompetitions';
import { spacing } from '../../../theme';
import { strings } from '../../../translations';
import { EntryCard } from './EntryCard';
import { Overview } from './Overview';
import { PictureMessage } from './PictureMessage';

const text = strings.competitions;
const CELL_MARGIN = spacing.md / 2;

function EmptyGrid({ competition, list, columnCount }) {
  if (list.isLoading) {
    return (
      <View style={styles.skeletons}>
        {Array.from({ length: columnCount }, (_, index) => (
          <GalleryCardSkeleton key={index} style={styles.skeleton} />
        ))}
      </View>
    );
  }
  if (list.error) {
    return (
      <PictureMessage image={images.errorState} message={text.noEntries.error}>
        <Button
          isCompact
          variant="secondary"
          icon="refresh"
          label={strings.common.tryAgain}
          onPress={list.refresh}
        />
      </PictureMessage>
    );
  }
  return (
    <PictureMessage
      image={images.trophy}
      message={text.noEntries[competition.canEnter ? 'open' : 'other']}
    />
  );
}

/** The competition's overview, and below it the entries of `list`. */
export function EntryGrid({ competition, list }) {
  const insets = useSafeAreaInsets();
  const columnCount = useColumnCount();
  const refreshCompetitions = useRefreshCompetitions();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshPage() {
    setIsRefreshing(true);
    await refreshCompetitions();
    setIsRefreshing(false);
  }

  return (
    <FlashList
      key={columnCount}
      testID="entry-list"
      data={list.items}
      numColumns={columnCount}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <EntryCard entry={item} style={styles.cell} />}
      ListHeaderComponent={
        <Overview competition={competition} style={styles.cell} />
      }
      ListEmptyComponent={
        <EmptyGrid
          competition={competition}
          list={list}
          columnCount={columnCount}
        />
      }
      ListFooterComponent={
        list.hasMore && (
          <Button
            variant="secondary"
            icon="chevron-down"
            label={text.loadMore}
            isLoading={list.isLoadingMore}
            onPress={list.loadMore}
            style={styles.cell}
          />
        )
      }
      onEndReached={list.loadMore}
      refreshing={isRefreshing}
      onRefresh={refreshPage}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{
        padding: spacing.lg - CELL_MARGIN,
        paddingBottom: insets.bottom + spacing.lg,
      }}
    />
  );
}

const styles = StyleSheet.create({
  cell: { margin: CELL_MARGIN },
  skeletons: { flexDirection: 'row' },
  skeleton: { flex: 1, margin: CELL_MARGIN },
});
