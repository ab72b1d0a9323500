import { ScrollView, StyleSheet, View } from 'react-native';
import { FilterPill } from '../../../components/FilterPill';
import { colors, spacing } from '../../../theme';
import { strings } from '../../../translations';

/** The template fields to filter by, each with a function that names a value. */
const NAME_GETTERS = {
  difficulty: value => strings.challenges.difficulties[value],
  module: value => strings.common.modules[value],
  curriculumTag: value => value,
};

/** `filter` maps a template's field name to the value that it must have, or to null. */
export function filterTemplates(templates, filter) {
  return templates.filter(template =>
    Object.entries(filter).every(
      ([field, value]) => value === null || template[field] === value,
    ),
  );
}

/** A group of toggles for each field in which `templates` differ. At most one per group is on. */
export function TemplateFilters({ templates, filter, onChange }) {
  const groups = Object.keys(NAME_GETTERS)
    .map(field => [field, [...new Set(templates.map(item => item[field]))]])
    .filter(([, values]) => values.length > 1);

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={[styles.row, styles.content]}
    >
      {groups.map(([field, values], index) => (
        <View
          key={field}
          role="group"
          aria-label={strings.assignments.library.filters[field]}
          style={styles.row}
        >
          {index > 0 && <View style={styles.divider} />}
          {values.map(value => {
            const isSelected = filter[field] === value;
            return (
              <FilterPill
                key={value}
                role="checkbox"
                title={NAME_GETTERS[field](value)}
                isSelected={isSelected}
                onPress={() =>
                  onChange({ ...filter, [field]: isSelected ? null : value })
                }
              />
            );
          })}
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { marginHorizontal: -spacing.lg },
  content: { paddingHorizontal: spacing.lg },
  row: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  divider: { width: 2, height: 24, backgroundColor: colors.border },
});
