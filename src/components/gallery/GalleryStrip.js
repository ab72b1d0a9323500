import { FlatList, StyleSheet, View } from 'react-native';
import { useGalleryFirstPage } from '../../hooks/useGalleryFirstPage';
import { spacing } from '../../theme';
import { AppText } from '../AppText';
import { GalleryCard } from './GalleryCard';

const CARD_WIDTH = 152;

/**
 * A list's first page as a horizontal row, or nothing while it has no cards. It scrolls through
 * its parent's 16 pt margins. `action` follows the title.
 */
export function GalleryStrip({
  filters,
  title,
  action,
  excludedAuthorId,
  style,
}) {
  const { data } = useGalleryFirstPage(filters);
  const cards = (data?.designs ?? []).filter(
    card => !excludedAuthorId || card.author.id !== excludedAuthorId,
  );

  if (cards.length === 0) {
    return null;
  }
  return (
    <View testID="gallery-strip" style={style}>
      <View style={styles.header}>
        <AppText role="heading" variant="heading" style={styles.title}>
          {title}
        </AppText>
        {action}
      </View>
      <FlatList
        horizontal
        data={cards}
        initialNumToRender={5}
        windowSize={3}
        renderItem={({ item }) => (
          <GalleryCard card={item} style={styles.card} />
        )}
        showsHorizontalScrollIndicator={false}
        style={styles.list}
        contentContainerStyle={styles.content}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1 },
  // The padding keeps the cards' shadows from being clipped.
  list: { marginHorizontal: -spacing.lg, marginBottom: -spacing.md },
  content: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
  card: { width: CARD_WIDTH },
});
