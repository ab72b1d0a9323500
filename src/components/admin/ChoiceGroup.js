import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { AppText } from '../AppText';
import { FieldMessage } from '../FieldMessage';
import { FilterPill } from '../FilterPill';

/** Labelled pills for the keys of `titles`. An array `value` allows several choices. */
export function ChoiceGroup({ label, titles, value, onChange, error, hint }) {
  const isMultiple = Array.isArray(value);
  const selectedIds = [value].flat();

  function toggleChoice(id) {
    onChange(
      value.includes(id) ? value.filter(other => other !== id) : [...value, id],
    );
  }

  return (
    <View>
      <AppText variant="bodyBold">{label}</AppText>
      <View
        role={isMultiple ? 'group' : 'radiogroup'}
        aria-label={label}
        style={styles.pills}
      >
        {Object.entries(titles).map(([id, title]) => (
          <FilterPill
            key={id}
            role={isMultiple ? 'checkbox' : 'radio'}
            title={title}
            isSelected={selectedIds.includes(id)}
            onPress={() => (isMultiple ? toggleChoice(id) : onChange(id))}
          />
        ))}
      </View>
      <FieldMessage error={error} hint={hint} />
    </View>
  );
}

const styles = StyleSheet.create({
  pills: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
