import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { MAZE_THEMES } from '../../config/mazeThemes';
import { useColumnCount } from '../../hooks/useColumnCount';
import { useMazeLibrary } from '../../hooks/useMazes';
import { shadows, spacing } from '../../theme';
import { strings } from '../../translations';
import { Chip } from '../Chip';
import { LibraryCard } from '../library/LibraryCard';
import { LibraryStatus } from '../library/LibraryStatus';
import { MazePicture } from './MazePicture';

const text = strings.mazeBuilder.list;
// The share of a grid column that the maze fills.
const PICTURE_FRACTION = 0.7;

export function OwnMazeCard({ maze, onOpen, onShowOptions }) {
  const library = useMazeLibrary();
  const columnWidth = useWindowDimensions().width / useColumnCount();
  const { layout, sharing, playCount } = maze;
  const isFaded = sharing.state === 'hidden' || sharing.state === 'removed';

  return (
    <LibraryCard
      testID="own-maze-card"
      title={maze.title}
      picture={
        <View
          style={[
            styles.stage,
            { backgroundColor: MAZE_THEMES[layout.theme].tint },
          ]}
        >
          <MazePicture
            layout={layout}
            size={Math.round(columnWidth * PICTURE_FRACTION)}
            style={isFaded ? styles.faded : undefined}
          />
          {playCount > 0 && (
            <Chip
              tone="plain"
              icon="play"
              label={text.plays(playCount)}
              style={styles.plays}
            />
          )}
        </View>
      }
      onOpen={() => onOpen(maze)}
      onShowOptions={() => onShowOptions(maze)}
    >
      <LibraryStatus
        item={maze}
        statusLabels={text.statuses}
        onRetryUpload={library.retryUpload}
        onShowOptions={onShowOptions}
      />
    </LibraryCard>
  );
}

const styles = StyleSheet.create({
  stage: { aspectRatio: 1, alignItems: 'center', justifyContent: 'center' },
  faded: { opacity: 0.45 },
  plays: {
    position: 'absolute',
    top: spacing.sm,
    left: spacing.sm,
    ...shadows.card,
  },
});
