import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import { images } from '../../assets';
import { useMazeNavigation } from '../../hooks/useMazeNavigation';
import { useMazes } from '../../hooks/useMazes';
import { useNamedSheets } from '../../hooks/useNamedSheets';
import { colors, spacing } from '../../theme';
import { strings } from '../../translations';
import { Button } from '../Button';
import { LibraryGrid, LibraryGridSkeleton } from '../library/LibraryGrid';
import { MessageState } from '../MessageState';
import { RetryState } from '../RetryState';
import { OwnMazeCard } from './OwnMazeCard';
import { OwnMazeSheets } from './OwnMazeSheets';

const text = strings.mazeBuilder.list;
// The header, the tabs, the tab bar, and the message with its buttons.
const RESERVED_HEIGHT = 480;

/** The content of the My Games tab. It fills its parent. */
export function MyMazesList() {
  const { mazes, isLoading, error, refresh } = useMazes();
  const { startMaze, openMaze } = useMazeNavigation();
  const sheets = useNamedSheets();
  const showOptions = maze => sheets.openSheet('options', maze);

  useFocusEffect(
    useCallback(() => {
      refresh();
    }, [refresh]),
  );

  function openCard(maze) {
    if (maze.isEditable || maze.sharing.state === 'shared') {
      openMaze(maze);
    } else {
      showOptions(maze);
    }
  }

  function renderContent() {
    if (mazes.length > 0) {
      return (
        <>
          <LibraryGrid
            items={mazes}
            renderCard={maze => (
              <OwnMazeCard
                maze={maze}
                onOpen={openCard}
                onShowOptions={showOptions}
              />
            )}
            onRefresh={refresh}
          />
          <Button
            label={text.newMaze}
            icon="plus"
            onPress={startMaze}
            style={styles.newButton}
          />
        </>
      );
    }
    if (isLoading) {
      return <LibraryGridSkeleton />;
    }
    if (error) {
      return (
        <RetryState
          {...text.error}
          reservedHeight={RESERVED_HEIGHT}
          onRetry={refresh}
        >
          <Button
            variant="secondary"
            label={text.newMaze}
            icon="plus"
            onPress={startMaze}
          />
        </RetryState>
      );
    }
    return (
      <MessageState
        image={images.emptyMazes}
        tint={colors.tints.green}
        title={text.empty.title}
        message={text.empty.message}
        reservedHeight={RESERVED_HEIGHT}
      >
        <Button label={text.empty.action} icon="plus" onPress={startMaze} />
      </MessageState>
    );
  }

  return (
    <View style={styles.container}>
      {renderContent()}
      {sheets.subject && <OwnMazeSheets sheets={sheets} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  newButton: {
    position: 'absolute',
    right: spacing.lg,
    bottom: spacing.xl + spacing.xs,
  },
});
