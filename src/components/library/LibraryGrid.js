import { useScrollToTop } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColumnCount } from '../../hooks/useColumnCount';
import { sizes, spacing } from '../../theme';
import { strings } from '../../translations';
import { LibraryCardSkeleton } from './LibraryCard';

const CELL_PADDING = 6;
const SKELETON_ROW_COUNT = 3;

export function LibraryGrid({ items, renderCard, onRefresh, onEndReached }) {
  const listRef = useRef(null);
  const [isRefreshing, setIsRefreshing] = useState(false);
  useScrollToTop(listRef);

  async function refreshItems() {
    setIsRefreshing(true);
    await onRefresh();
    setIsRefreshing(false);
  }

  return (
    <FlashList
      ref={listRef}
      data={items}
      numColumns={useColumnCount()}
      keyExtractor={item => item.id}
      renderItem={({ item }) => (
        <View style={styles.cell}>{renderCard(item)}</View>
      )}
      // An item that was just saved moves to the top and must stay in view.
      maintainVisibleContentPosition={{ disabled: true }}
      refreshing={isRefreshing}
      onRefresh={refreshItems}
      onEndReached={onEndReached}
      contentContainerStyle={styles.content}
    />
  );
}

export function LibraryGridSkeleton() {
  const columnCount = useColumnCount();
  return (
    <View
      role="progressbar"
      aria-label={strings.common.loading}
      style={[styles.content, styles.skeletonGrid]}
    >
      {Array.from({ length: columnCount * SKELETON_ROW_COUNT }, (_, index) => (
        <View
          key={index}
          style={[styles.cell, { width: `${Math.floor(100 / columnCount)}%` }]}
        >
          <LibraryCardSkeleton />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  content: {
    paddingHorizontal: spacing.lg - CELL_PADDING,
    paddingTop: spacing.lg - CELL_PADDING,
    // Lets the last row scroll clear of the floating button.
    paddingBottom: sizes.buttonHeight + spacing.xxl,
  },
  cell: { padding: CELL_PADDING },
  skeletonGrid: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    overflow: 'hidden',
  },
});
