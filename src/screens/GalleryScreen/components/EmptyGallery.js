import { useNavigation } from '@react-navigation/native';
import { isUnfiltered } from '../../../api/gallery';
import { images } from '../../../assets';
import { Button } from '../../../components/Button';
import { STATE_RESERVED_HEIGHT } from '../../../components/gallery/LoadFailureState';
import { MessageState } from '../../../components/MessageState';
import { colors } from '../../../theme';
import { strings } from '../../../translations';

const text = strings.gallery;

function NoResults({ tab, onShowNew, onClearFilters }) {
  const { title, message, tabMessage, searchEverything, clear } =
    text.noResults;
  const isEveryDesign = tab === 'new';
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
export function EmptyGallery({ filters, onShowNew, onClearFilters }) {
  const navigation = useNavigation();
  if (!isUnfiltered(filters)) {
    return (
      <NoResults
        tab={filters.tab}
        onShowNew={onShowNew}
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
      {filters.tab === 'new' ? (
        <Button
          icon="hammer-wrench"
          label={text.openWorkshop}
          onPress={() => navigation.navigate('Workshop')}
        />
      ) : (
        <Button icon="creation" label={text.showNew} onPress={onShowNew} />
      )}
    </MessageState>
  );
}
