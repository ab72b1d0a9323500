import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { describeRequestFailure } from '../../api/describeRequestFailure';
import { images } from '../../assets';
import { useFriends } from '../../hooks/useFriends';
import { formatRunTime } from '../../maze/run/formatRunTime';
import { colors, radii, spacing } from '../../theme';
import { strings } from '../../translations';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { MazeThumbnail } from '../MazeThumbnail';
import { Notice } from '../Notice';
import { Sheet } from '../Sheet';
import { showToast } from '../toast';
import { FriendTileSkeletons } from './FriendTile';
import { SendMazeForm } from './SendMazeForm';

const text = strings.friends.send;

function SheetBody({ onAddFriend, ...formProps }) {
  const { lists, error, refresh } = useFriends();
  if (error) {
    return (
      <>
        <Notice
          tone="error"
          icon="alert-circle"
          message={describeRequestFailure(error)}
        />
        <Button
          icon="refresh"
          label={strings.common.tryAgain}
          onPress={refresh}
        />
      </>
    );
  }
  if (!lists) {
    return (
      <View role="progressbar" aria-label={strings.common.loading}>
        <FriendTileSkeletons />
      </View>
    );
  }
  if (lists.friends.length > 0) {
    return <SendMazeForm {...formProps} friends={lists.friends} />;
  }
  return (
    <>
      <Image
        source={images.friends}
        resizeMode="contain"
        style={styles.picture}
      />
      <AppText color={colors.textSecondary} align="center">
        {text.noFriends}
      </AppText>
      <Button
        icon="account-plus"
        label={strings.friends.profile.addFriend}
        onPress={onAddFriend}
      />
    </>
  );
}

/**
 * Challenges a friend to beat `timeMs` on `maze`. They race the run with `runId`, which defaults
 * to the user's best. `friendId` preselects the friend of a rematch.
 */
export function SendMazeSheet({
  maze,
  timeMs,
  runId,
  friendId,
  onClose,
  onHidden,
  ...sheetProps
}) {
  const navigation = useNavigation();
  const nextStepRef = useRef(null);

  /** A toast or a screen must wait until the sheet has hidden. */
  function closeSheet(nextStep = null) {
    nextStepRef.current = nextStep;
    onClose();
  }

  function handleHidden() {
    onHidden?.();
    nextStepRef.current?.();
    nextStepRef.current = null;
  }

  return (
    <Sheet
      title={text.title}
      onClose={() => closeSheet()}
      onHidden={handleHidden}
      {...sheetProps}
    >
      <View style={styles.summary}>
        <MazeThumbnail layout={maze.layout} size={56} />
        <View style={styles.details}>
          <AppText variant="subheading" numberOfLines={1}>
            {maze.title}
          </AppText>
          <AppText color={colors.textSecondary}>
            {text.yourTime(formatRunTime(timeMs))}
          </AppText>
        </View>
      </View>
      <SheetBody
        mazeId={maze.id}
        timeMs={timeMs}
        runId={runId}
        friendId={friendId}
        onSent={message =>
          closeSheet(() => showToast({ type: 'success', message }))
        }
        onAddFriend={() => closeSheet(() => navigation.navigate('Friends'))}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.sm,
    borderRadius: radii.card,
    backgroundColor: colors.inset,
  },
  details: { flex: 1 },
  picture: { width: 160, height: 160, alignSelf: 'center' },
});
