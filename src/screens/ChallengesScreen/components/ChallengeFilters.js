import { ScrollView, StyleSheet, View } from 'react-native';
import { FilterPill } from '../../../components/FilterPill';
import { MODULE_ICONS } from '../../../config/moduleIcons';
import { colors, spacing } from '../../../theme';
import { strings } from '../../../translations';
import { COMPLETION_FILTERS } from '../filterChallenges';

const text = strings.challenges.list;

/** One completion choice, and a toggle for each of `modules`, of which at most one is on. */
export function ChallengeFilters({ filter, modules, onChange }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={[styles.row, styles.content]}
    >
      <View
        role="radiogroup"
        aria-label={text.completionFilter}
        style={styles.row}
      >
        {COMPLETION_FILTERS.map(completion => (
          <FilterPill
            key={completion}
            role="radio"
            title={text.filters[completion]}
            isSelected={filter.completion === completion}
            onPress={() => onChange({ ...filter, completion })}
          />
        ))}
      </View>
      {modules.length > 0 && <View style={styles.divider} />}
      {modules.map(module => {
        const isSelected = filter.module === module;
        const name = strings.common.modules[module];
        return (
          <FilterPill
            key={module}
            role="checkbox"
            label={text.moduleFilter(name)}
            title={name}
            icon={MODULE_ICONS[module]}
            isSelected={isSelected}
            onPress={() =>
              onChange({ ...filter, module: isSelected ? null : module })
            }
          />
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // Lets the pills scroll to the screen's edges.
  scroller: { marginHorizontal: -spacing.lg, marginTop: spacing.xs },
  content: { paddingHorizontal: spacing.lg },
  row: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  divider: { width: 2, height: 24, backgroundColor: colors.border },
});
