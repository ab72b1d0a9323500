import { StyleSheet } from 'react-native';
import { images } from '../../../assets';
import { Button } from '../../../components/Button';
import { STATE_RESERVED_HEIGHT } from '../../../components/gallery/LoadFailureState';
import {
  LibraryGrid,
  LibraryGridSkeleton,
} from '../../../components/library/LibraryGrid';
import { MessageState } from '../../../components/MessageState';
import { Notice } from '../../../components/Notice';
import { RetryState } from '../../../components/RetryState';
import { useMazeNavigation } from '../../../hooks/useMazeNavigation';
import { useSyncStatus } from '../../../hooks/useSyncStatus';
import { colors, spacing } from '../../../theme';
import { strings } from '../../../translations';
import { useMazeList } from '../useMazeList';
import { MazeCard } from './MazeCard';

const text = strings.games;
// These fill by playing; the others by building.
const RANKED_LIST_IDS = ['popular', 'hardest'];

export function MazeList({ listId, onSelectList }) {
  const list = useMazeList(listId);
  const { isOffline } = useSyncStatus();
  const { startMaze } = useMazeNavigation();
  const isHardest = listId === 'hardest';
  const buildProps = { icon: 'plus', label: text.build, onPress: startMaze };

  if (list.isLoading) {
    return <LibraryGridSkeleton />;
  }
  if (list.error) {
    return (
      <RetryState
        reservedHeight={STATE_RESERVED_HEIGHT}
        title={text.error.title}
        message={isOffline ? text.error.offlineMessage : text.error.message}
        onRetry={list.refresh}
      >
        <Button variant="secondary" {...buildProps} />
      </RetryState>
    );
  }
  if (list.items.length === 0) {
    return (
      <MessageState
        reservedHeight={STATE_RESERVED_HEIGHT}
        image={isHardest ? images.hardMaze : images.emptyMazes}
        tint={isHardest ? colors.tints.violet : colors.tints.green}
        {...text.empty[listId]}
      >
        {RANKED_LIST_IDS.includes(listId) ? (
          <Button
            icon="play"
            label={text.playFeatured}
            onPress={() => onSelectList('featured')}
          />
        ) : (
          <Button {...buildProps} />
        )}
      </MessageState>
    );
  }
  return (
    <>
      {isOffline && (
        <Notice
          icon="cloud-off-outline"
          title={strings.common.offlineTitle}
          message={text.offline}
          style={styles.notice}
        />
      )}
      <LibraryGrid
        items={list.items}
        renderCard={card => (
          <MazeCard card={card} showsCompletionRate={isHardest} />
        )}
        onRefresh={list.refresh}
        onEndReached={list.loadMore}
      />
      <Button {...buildProps} style={styles.buildButton} />
    </>
  );
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: spacing.lg, marginTop: spacing.xs },
  buildButton: {
    position: 'absolute',
    right: spacing.lg,
    bottom: spacing.xl + spacing.xs,
  },
});
