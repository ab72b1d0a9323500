import { StyleSheet, View } from 'react-native';
import { useGalleryFirstPage } from '../../hooks/useGalleryFirstPage';
import { useQueryStatus } from '../../hooks/useQueryStatus';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { spacing } from '../../theme';
import { strings } from '../../translations';
import { Notice } from '../Notice';
import { showToast } from '../toast';
import { GalleryGrid, GalleryGridSkeleton } from './GalleryGrid';
import { LoadFailureState } from './LoadFailureState';

const text = strings.gallery;

/**
 * The shared designs that match `filters`, in every loading state, under `header`. `filters` must
 * keep its identity; give the list another `key` for other filters.
 */
export function GalleryList({
  ref,
  filters,
  isVisible = true,
  header,
  emptyState,
  bottomInset,
}) {
  const query = useGalleryFirstPage(filters, isVisible);
  const { error, refresh } = useQueryStatus(query);
  const { isOffline } = useSyncStatus();
  const firstPage = query.data;
  const hasCards = firstPage?.designs.length > 0 || firstPage?.nextCursor;

  async function refreshCards() {
    const result = await query.refetch();
    if (result.error && !result.error.isNetworkFailure) {
      showToast({ type: 'error', message: text.refreshFailed });
    }
  }

  function renderState() {
    if (firstPage) {
      return emptyState;
    }
    return error ? (
      <LoadFailureState onRetry={refresh} />
    ) : (
      <GalleryGridSkeleton />
    );
  }

  return (
    <View style={styles.list}>
      {isOffline && firstPage && (
        <Notice
          icon="cloud-off-outline"
          title={strings.common.offlineTitle}
          message={text.offlineMessage}
          style={styles.banner}
        />
      )}
      {hasCards ? (
        <GalleryGrid
          ref={ref}
          filters={filters}
          firstPage={firstPage}
          header={header}
          bottomInset={bottomInset}
          onRefresh={refreshCards}
        />
      ) : (
        <>
          {header}
          {renderState()}
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  banner: { marginHorizontal: spacing.lg, marginTop: spacing.sm },
});
