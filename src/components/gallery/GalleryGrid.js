import { FlashList } from '@shopify/flash-list';
import { useImperativeHandle, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColumnCount } from '../../hooks/useColumnCount';
import { useGalleryPages } from '../../hooks/useGalleryPages';
import { spacing } from '../../theme';
import { strings } from '../../translations';
import { GalleryCard, GalleryCardSkeleton } from './GalleryCard';
import { NewDesignsPill } from './NewDesignsPill';
import { NextPageFooter } from './NextPageFooter';

const CELL_PADDING = 6;
const SKELETON_ROW_COUNT = 4;
const MAX_TOP_OFFSET = 40;

const getCardKey = card => card.id;

function renderCard({ item }) {
  return (
    <View style={styles.cell}>
      <GalleryCard card={item} />
    </View>
  );
}

/** The infinite grid that follows `firstPage`. `ref` gets `scrollToTop`. */
export function GalleryGrid({
  ref,
  filters,
  firstPage,
  header,
  bottomInset = 0,
  onRefresh,
}) {
  const listRef = useRef(null);
  const [isAtTop, setIsAtTop] = useState(true);
  const [isRefreshing, setIsRefreshing] = useState(false);
  const { cards, hasNewDesigns, hasNextPage, hasNextPageFailed, loadNextPage } =
    useGalleryPages({ filters, firstPage, isAtTop });

  function scrollToTop({ isAnimated = true } = {}) {
    listRef.current?.scrollToOffset({ offset: 0, animated: isAnimated });
  }
  useImperativeHandle(ref, () => ({ scrollToTop }));

  function showNewDesigns() {
    scrollToTop({ isAnimated: false });
    setIsAtTop(true);
  }

  async function refreshList() {
    setIsRefreshing(true);
    await onRefresh();
    setIsRefreshing(false);
  }

  return (
    <View style={styles.container}>
      <FlashList
        ref={listRef}
        testID="gallery-grid"
        data={cards}
        numColumns={useColumnCount()}
        keyExtractor={getCardKey}
        renderItem={renderCard}
        // Cards are inserted only at the top of a list that is at its top, and must come into view.
        maintainVisibleContentPosition={{ disabled: true }}
        onScroll={({ nativeEvent }) =>
          setIsAtTop(nativeEvent.contentOffset.y <= MAX_TOP_OFFSET)
        }
        onEndReached={hasNextPageFailed ? undefined : loadNextPage}
        onEndReachedThreshold={1.5}
        refreshing={isRefreshing}
        onRefresh={refreshList}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        ListHeaderComponent={<View style={styles.header}>{header}</View>}
        ListFooterComponent={
          <View style={{ paddingBottom: spacing.xl + bottomInset }}>
            {hasNextPage && (
              <NextPageFooter
                hasFailed={hasNextPageFailed}
                onRetry={loadNextPage}
              />
            )}
          </View>
        }
        contentContainerStyle={styles.content}
      />
      {hasNewDesigns && <NewDesignsPill onPress={showNewDesigns} />}
    </View>
  );
}

export function GalleryGridSkeleton() {
  const columnCount = useColumnCount();
  const width = `${Math.floor(1000 / columnCount) / 10}%`;
  return (
    <View
      role="progressbar"
      aria-label={strings.common.loading}
      style={[styles.content, styles.skeletonGrid]}
    >
      {Array.from({ length: columnCount * SKELETON_ROW_COUNT }, (_, index) => (
        <View key={index} style={[styles.cell, { width }]}>
          <GalleryCardSkeleton />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  content: { paddingHorizontal: spacing.lg - CELL_PADDING },
  header: { marginHorizontal: CELL_PADDING - spacing.lg },
  cell: { padding: CELL_PADDING },
  skeletonGrid: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    overflow: 'hidden',
  },
});
