import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { FilterPill } from '../FilterPill';

/** Selects what a chart shows, from the keys of `titlesById`. */
export function ChartSwitch({ label, titlesById, selectedId, onSelect }) {
  return (
    <View role="radiogroup" aria-label={label} style={styles.row}>
      {Object.entries(titlesById).map(([id, title]) => (
        <FilterPill
          key={id}
          role="radio"
          title={title}
          isSelected={id === selectedId}
          onPress={() => onSelect(id)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xs },
});
