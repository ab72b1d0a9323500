import { StyleSheet, View } from 'react-native';
import { MakerLink } from '../../../components/gallery/MakerLink';
import { IconButton } from '../../../components/IconButton';
import { AsyncButton } from '../../../components/teaching/AsyncButton';
import { useFriendActions } from '../../../hooks/useFriends';
import { colors, radii, shadows, spacing } from '../../../theme';
import { strings } from '../../../translations';

const text = strings.friends;

function RowActions({ listName, maker, onRemove }) {
  const actions = useFriendActions();
  const name = maker.displayName;
  const iconProps = { isPlain: true, color: colors.textSecondary };
  switch (listName) {
    case 'incoming':
      return (
        <>
          <AsyncButton
            isCompact
            label={text.accept}
            aria-label={text.acceptName(name)}
            onPress={() => actions.acceptRequest(maker)}
          />
          <IconButton
            {...iconProps}
            icon="close"
            label={text.declineName(name)}
            onPress={() => actions.declineRequest(maker)}
          />
        </>
      );
    case 'outgoing':
      return (
        <AsyncButton
          isCompact
          variant="secondary"
          label={text.cancel}
          aria-label={text.cancelName(name)}
          onPress={() => actions.cancelRequest(maker)}
        />
      );
    case 'classmates':
      return (
        <AsyncButton
          isCompact
          variant="secondary"
          icon="account-plus"
          label={text.ask}
          aria-label={text.askName(name)}
          onPress={() => actions.requestClassmate(maker)}
        />
      );
    default:
      return (
        <IconButton
          {...iconProps}
          icon="account-minus-outline"
          label={text.removeName(name)}
          onPress={onRemove}
        />
      );
  }
}

/** `listName` is the list of `GET /friends` that holds `maker`. */
export function FriendRow({ listName, maker, onRemove }) {
  return (
    <View style={[styles.row, listName === 'incoming' && styles.requestRow]}>
      <View style={styles.maker}>
        <MakerLink
          maker={maker}
          avatarSize={48}
          caption={strings.common.level(maker.level)}
        />
      </View>
      {/* The key resets a button's progress when the list recycles this row. */}
      <RowActions
        key={maker.id}
        listName={listName}
        maker={maker}
        onRemove={onRemove}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.sm,
    borderWidth: 2,
    borderColor: colors.card,
    borderRadius: radii.card,
    backgroundColor: colors.card,
    ...shadows.card,
  },
  requestRow: { paddingRight: 0, borderColor: colors.xp },
  maker: { flex: 1, marginRight: spacing.sm },
});
