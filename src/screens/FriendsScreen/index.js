import { StyleSheet, View } from 'react-native';
import { images } from '../../assets';
import { AppText } from '../../components/AppText';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { FriendCode } from '../../components/friends/FriendCode';
import { MessageState } from '../../components/MessageState';
import { PagedList } from '../../components/PagedList';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ActionFooter } from '../../components/teaching/ActionFooter';
import { HeaderPanel } from '../../components/teaching/HeaderPanel';
import {
  RowSkeletons,
  STATE_RESERVED_HEIGHT,
} from '../../components/teaching/QueryFallback';
import { showToast } from '../../components/toast';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useFriendActions, useFriends } from '../../hooks/useFriends';
import { useNamedSheets } from '../../hooks/useNamedSheets';
import { colors, spacing } from '../../theme';
import { strings } from '../../translations';
import { AddFriendSheet } from './components/AddFriendSheet';
import { FriendRow } from './components/FriendRow';

const text = strings.friends;
const LIST_NAMES = ['incoming', 'friends', 'outgoing', 'classmates'];
// A new request is inserted at the top, and must come into view.
const CONTENT_POSITION = { disabled: true };

/** Flattens the non-empty lists. The item without a `maker` is a list's heading. */
function buildItems(lists) {
  return LIST_NAMES.filter(name => lists[name].length > 0).flatMap(listName => [
    { listName },
    ...lists[listName].map(maker => ({ listName, maker })),
  ]);
}

export function FriendsScreen({ navigation }) {
  const { friendCode, isMinor } = useCurrentUser();
  const { lists, ...status } = useFriends();
  const { removeFriend } = useFriendActions();
  const sheets = useNamedSheets();

  function renderItem({ item: { listName, maker } }) {
    return maker ? (
      <FriendRow
        listName={listName}
        maker={maker}
        onRemove={() => sheets.openSheet('remove', maker)}
      />
    ) : (
      <AppText role="heading" variant="subheading" style={styles.heading}>
        {text.sections[listName]}
      </AppText>
    );
  }

  return (
    <View style={styles.fill}>
      <ScreenHeader
        title={text.title}
        onBack={navigation.goBack}
        footer={
          <HeaderPanel>
            <FriendCode isInverse code={friendCode} />
            <AppText
              variant="caption"
              color={colors.textInverse}
              align="right"
              style={styles.fill}
            >
              {isMinor ? text.classCodeHint : text.codeHint}
            </AppText>
          </HeaderPanel>
        }
      />
      <View style={styles.fill}>
        <PagedList
          list={{ ...status, items: lists ? buildItems(lists) : [] }}
          text={text}
          keyExtractor={({ listName, maker }) => maker?.id ?? listName}
          getItemType={({ maker }) => (maker ? 'maker' : 'heading')}
          renderItem={renderItem}
          maintainVisibleContentPosition={CONTENT_POSITION}
          skeleton={<RowSkeletons rowHeight={68} />}
          emptyState={
            <MessageState
              reservedHeight={STATE_RESERVED_HEIGHT}
              image={images.friends}
              title={text.empty.title}
              message={isMinor ? text.empty.classMessage : text.empty.message}
            />
          }
        />
      </View>
      <ActionFooter
        icon="account-plus"
        label={text.add.open}
        onPress={() => sheets.openSheet('add')}
      />
      <AddFriendSheet
        isMinor={isMinor}
        onSent={message =>
          sheets.closeSheet(() => showToast({ type: 'success', message }))
        }
        {...sheets.getSheetProps('add')}
      />
      {sheets.subject && (
        <ConfirmSheet
          text={text.confirmRemoval(sheets.subject.displayName)}
          confirmIcon="account-minus"
          onConfirm={() => removeFriend(sheets.subject)}
          {...sheets.getSheetProps('remove')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  heading: { marginTop: spacing.xs, marginBottom: -spacing.xs },
});
