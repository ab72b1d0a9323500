import { useController } from 'react-hook-form';
import { FlatList, StyleSheet, View } from 'react-native';
import { useApiForm } from '../../hooks/useApiForm';
import { useFriendActions } from '../../hooks/useFriends';
import { spacing } from '../../theme';
import { strings } from '../../translations';
import { mazeChallengeSchema } from '../../validation/friendSchemas';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { FieldMessage } from '../FieldMessage';
import { FriendTile } from './FriendTile';
import { TargetField } from './TargetField';

const text = strings.friends.send;

function FriendPicker({ control, friends }) {
  const { field, fieldState } = useController({ control, name: 'toUserId' });
  return (
    <View style={styles.picker}>
      <AppText variant="bodyBold">{text.friendLabel}</AppText>
      <FlatList
        horizontal
        role="radiogroup"
        aria-label={text.friendLabel}
        data={friends}
        keyExtractor={({ id }) => id}
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        renderItem={({ item }) => (
          <FriendTile
            role="radio"
            friend={item}
            isSelected={item.id === field.value}
            aria-checked={item.id === field.value}
            onPress={() => field.onChange(item.id)}
          />
        )}
      />
      <FieldMessage error={fieldState.error?.message} />
    </View>
  );
}

/** The friend with `friendId`, or an only friend, is listed first and selected. */
export function SendMazeForm({
  mazeId,
  timeMs,
  runId,
  friendId,
  friends,
  onSent,
}) {
  const { sendChallenge } = useFriendActions();
  const defaultFriend = friends.find(
    ({ id }) => id === friendId || friends.length === 1,
  );
  const shownTimeMs = timeMs - (timeMs % 100);
  const { control, formState, submitForm, submitError } = useApiForm({
    schema: mazeChallengeSchema,
    defaultValues: {
      toUserId: defaultFriend?.id ?? '',
      targetMs: String(shownTimeMs / 1000),
    },
    async sendValues({ toUserId, targetMs }) {
      const message = await sendChallenge({
        mazeId,
        toUserId,
        runId,
        // The field shows tenths, so an unchanged value stands for the exact time.
        targetMs: targetMs === shownTimeMs ? timeMs : targetMs,
      });
      onSent(message);
    },
  });
  const otherFriends = friends.filter(friend => friend !== defaultFriend);

  return (
    <>
      <FriendPicker
        control={control}
        friends={defaultFriend ? [defaultFriend, ...otherFriends] : friends}
      />
      <TargetField control={control} />
      <FieldMessage error={submitError} />
      <Button
        icon="send"
        label={text.submit}
        isLoading={formState.isSubmitting}
        onPress={submitForm}
      />
    </>
  );
}

const styles = StyleSheet.create({ picker: { gap: spacing.xs } });
