import { useNavigation } from '@react-navigation/native';
import { images } from '../../../assets';
import { Button } from '../../../components/Button';
import { SendMazeSheet } from '../../../components/friends/SendMazeSheet';
import { MessageState } from '../../../components/MessageState';
import { PagedList } from '../../../components/PagedList';
import {
  RowSkeletons,
  STATE_RESERVED_HEIGHT,
} from '../../../components/teaching/QueryFallback';
import { useNamedSheets } from '../../../hooks/useNamedSheets';
import { colors, spacing } from '../../../theme';
import { strings } from '../../../translations';
import { MazeChallengeCard } from './MazeChallengeCard';

const text = strings.games.challenges;
// A new challenge is inserted at the top, and must come into view.
const CONTENT_POSITION = { disabled: true };
const CONTENT_STYLE = { paddingBottom: spacing.xxl + spacing.sm };

/** `list` is from `useMazeChallenges`. */
export function MazeChallengeList({ list, hasFriends, onPickMaze }) {
  const navigation = useNavigation();
  const sheets = useNamedSheets();
  const rematched = sheets.subject;

  function openRun({ id, maze, isIncoming }) {
    navigation.navigate('MazeRun', {
      mazeId: maze.id,
      mazeChallengeId: isIncoming ? id : undefined,
    });
  }

  return (
    <>
      <PagedList
        list={list}
        text={text}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <MazeChallengeCard
            challenge={item}
            onRun={() => openRun(item)}
            onRematch={() => sheets.openSheet('rematch', item)}
          />
        )}
        maintainVisibleContentPosition={CONTENT_POSITION}
        contentContainerStyle={CONTENT_STYLE}
        skeleton={<RowSkeletons rowCount={4} rowHeight={170} />}
        emptyState={
          <MessageState
            reservedHeight={STATE_RESERVED_HEIGHT}
            image={images.mazeRace}
            tint={colors.tints.yellow}
            title={text.empty.title}
            message={text.empty.message}
          >
            {hasFriends ? (
              <Button
                icon="play"
                label={text.empty.play}
                onPress={onPickMaze}
              />
            ) : (
              <Button
                icon="account-plus"
                label={strings.friends.profile.addFriend}
                onPress={() => navigation.navigate('Friends')}
              />
            )}
          </MessageState>
        }
      />
      {rematched && (
        <SendMazeSheet
          maze={rematched.maze}
          timeMs={rematched.maze.myBestMs}
          friendId={rematched.friend.id}
          {...sheets.getSheetProps('rematch')}
        />
      )}
    </>
  );
}
