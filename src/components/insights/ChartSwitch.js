import { ScrollView, StyleSheet } from 'react-native';
import { spacing } from '../../theme';
import { FilterPill } from '../FilterPill';

/** Selects what a chart shows, from the keys of `titlesById`. */
export function ChartSwitch({ label, titlesById, selectedId, onSelect }) {
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.row}
    >
      {Object.entries(titlesById).map(([id, title]) => (
        <FilterPill
          key={id}
          role="radio"
          title={title}
          isSelected={id === selectedId}
          onPress={() => onSelect(id)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // Scrolls to the edges of the enclosing card.
  scroller: { marginHorizontal: -spacing.lg },
  row: { gap: spacing.xs, paddingHorizontal: spacing.lg },
});
