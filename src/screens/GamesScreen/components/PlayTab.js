import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { JoinClassSheet } from '../../../components/classAccounts/JoinClassSheet';
import { NoClassState } from '../../../components/classAccounts/NoClassState';
import { FilterPill } from '../../../components/FilterPill';
import { useCurrentUser } from '../../../hooks/useCurrentUser';
import { listActiveClasses } from '../../../services/classes/memberships';
import { spacing } from '../../../theme';
import { strings } from '../../../translations';
import { listMazeListIds } from '../useMazeList';
import { MazeList } from './MazeList';

const text = strings.games;
const ICON_NAMES = {
  featured: 'star',
  new: 'creation',
  popular: 'fire',
  hardest: 'lightning-bolt',
  class: 'school',
};

export function PlayTab() {
  const user = useCurrentUser();
  const [listId, setListId] = useState('featured');
  const [isJoining, setIsJoining] = useState(false);
  const classIds = listActiveClasses(user).map(({ id }) => id);

  return (
    <View style={styles.tab}>
      <ScrollView
        horizontal
        role="radiogroup"
        aria-label={text.listsLabel}
        showsHorizontalScrollIndicator={false}
        style={styles.pillRow}
        contentContainerStyle={styles.pills}
      >
        {listMazeListIds(user).map(id => (
          <FilterPill
            key={id}
            role="radio"
            title={text.lists[id]}
            icon={ICON_NAMES[id]}
            isSelected={id === listId}
            onPress={() => setListId(id)}
          />
        ))}
      </ScrollView>
      {listId === 'class' && classIds.length === 0 ? (
        <NoClassState user={user} onJoin={() => setIsJoining(true)} />
      ) : (
        <MazeList
          key={[listId, ...classIds].join()}
          listId={listId}
          onSelectList={setListId}
        />
      )}
      <JoinClassSheet
        isVisible={isJoining}
        onClose={() => setIsJoining(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  tab: { flex: 1 },
  pillRow: { flexGrow: 0, flexShrink: 0 },
  pills: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
  },
});
