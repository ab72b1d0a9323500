import { StyleSheet, useWindowDimensions } from 'react-native';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { useFontScale } from '../../../components/TextScale';
import { sizes, spacing } from '../../../theme';
import { strings } from '../../../translations';
import { SearchField } from '../../../components/SearchField';

const SMALL_PHONE_MAX_WIDTH = 375;
const TITLE_WIDTH = 106;
const MAX_FIELD_WIDTH = 360;

/**
 * The search field is beside the title on small phones and tablets, and otherwise below it. The
 * width decides, because a keyboard can change the height, and moving the field would blur it.
 */
export function GalleryHeader({ searchText, onChangeSearchText }) {
  const { width } = useWindowDimensions();
  const fontScale = useFontScale();
  const isSingleRow =
    width <= SMALL_PHONE_MAX_WIDTH || width >= sizes.tabletMinWidth;
  const titleWidth = TITLE_WIDTH * fontScale;
  const fieldWidth = Math.min(
    MAX_FIELD_WIDTH,
    width - titleWidth - 2 * spacing.lg,
  );
  const field = (
    <SearchField
      label={strings.gallery.search}
      value={searchText}
      onChangeText={onChangeSearchText}
      style={isSingleRow ? { width: fieldWidth } : styles.fullWidthField}
    />
  );

  return (
    <ScreenHeader title={strings.gallery.title} footer={!isSingleRow && field}>
      {isSingleRow && field}
    </ScreenHeader>
  );
}

const styles = StyleSheet.create({
  fullWidthField: { marginBottom: spacing.xs },
});
