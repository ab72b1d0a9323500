import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSyncStatus } from '../hooks/useSyncStatus';
import { sizes, spacing } from '../theme';
import { strings } from '../translations';
import { Button } from './Button';
import { RetryState } from './RetryState';
import { Notice } from './Notice';

/**
 * A one-column list from `usePagedQuery`, with its loading, error and offline states. `text` holds
 * `loadMore`, `offline` and `error: { title, message, offlineMessage }`.
 */
export function PagedList({
  list,
  text,
  skeleton,
  emptyState,
  renderItem,
  ...listProps
}) {
  const insets = useSafeAreaInsets();
  const { isOffline } = useSyncStatus();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshList() {
    setIsRefreshing(true);
    await list.refresh();
    setIsRefreshing(false);
  }

  if (list.isLoading) {
    return (
      <View
        role="progressbar"
        aria-label={strings.common.loading}
        style={[styles.column, styles.skeleton]}
      >
        {skeleton}
      </View>
    );
  }
  if (list.error) {
    return (
      <RetryState
        title={text.error.title}
        message={isOffline ? text.error.offlineMessage : text.error.message}
        onRetry={list.refresh}
      />
    );
  }
  return (
    <>
      {isOffline && (
        <View style={styles.column}>
          <Notice
            icon="cloud-off-outline"
            title={strings.common.offlineTitle}
            message={text.offline}
          />
        </View>
      )}
      {list.items.length === 0 && !list.hasMore ? (
        emptyState
      ) : (
        <FlashList
          data={list.items}
          renderItem={info => (
            <View style={styles.column}>{renderItem(info)}</View>
          )}
          ListFooterComponent={
            list.hasMore && (
              <View style={styles.column}>
                <Button
                  variant="secondary"
                  icon="chevron-down"
                  label={text.loadMore}
                  isLoading={list.isLoadingMore}
                  onPress={list.loadMore}
                />
              </View>
            )
          }
          onEndReached={list.loadMore}
          refreshing={isRefreshing}
          onRefresh={refreshList}
          contentContainerStyle={{ paddingBottom: insets.bottom + spacing.lg }}
          {...listProps}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  column: {
    width: '100%',
    maxWidth: sizes.tabletMinWidth,
    alignSelf: 'center',
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
  },
  skeleton: { flex: 1, gap: spacing.md, overflow: 'hidden' },
});
