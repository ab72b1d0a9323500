import { useNavigation } from '@react-navigation/native';
import { isUnfiltered } from '../../../api/gallery';
import { images } from '../../../assets';
import { Button } from '../../../components/Button';
import { STATE_RESERVED_HEIGHT } from '../../../components/gallery/LoadFailureState';
import { MessageState } from '../../../components/MessageState';
import { colors } from '../../../theme';
import { strings } from '../../../translations';

const text = strings.gallery;

function NoResults({ tab, hasNewTab, onShowNew, onClearFilters }) {
  const { title, message, tabMessage, searchEverything, clear } =
    text.noResults;
  const isEveryDesign = tab === 'new' || !hasNewTab;
  return (
    <MessageState
      reservedHeight={STATE_RESERVED_HEIGHT}
      image={images.noResults}
      tint={colors.tints.yellow}
      title={title}
      message={isEveryDesign ? message : tabMessage(text.tabs[tab])}
    >
      {isEveryDesign ? (
        <Button icon="image-multiple" label={clear} onPress={onClearFilters} />
      ) : (
        <Button icon="magnify" label={searchEverything} onPress={onShowNew} />
      )}
    </MessageState>
  );
}

/** A list with no designs, and the step that leads to some. */
export function EmptyGallery({ filters, tabIds, onSelectTab, onClearFilters }) {
  const navigation = useNavigation();
  const hasNewTab = tabIds.includes('new');
  if (!isUnfiltered(filters)) {
    return (
      <NoResults
        tab={filters.tab}
        hasNewTab={hasNewTab}
        onShowNew={() => onSelectTab('new')}
        onClearFilters={onClearFilters}
      />
    );
  }
  return (
    <MessageState
      reservedHeight={STATE_RESERVED_HEIGHT}
      image={images.emptyGallery}
      tint={colors.tints.violet}
      {...text.empty[filters.tab]}
    >
      {filters.tab === 'new' || filters.tab === 'class' ? (
        <Button
          icon="hammer-wrench"
          label={text.openWorkshop}
          onPress={() => navigation.navigate('Workshop')}
        />
      ) : (
        <Button
          icon={hasNewTab ? 'creation' : 'school'}
          label={hasNewTab ? text.showNew : text.showClass}
          onPress={() => onSelectTab(hasNewTab ? 'new' : 'class')}
        />
      )}
    </MessageState>
  );
}
