import { ScrollView, StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { PressableScale } from '../../../components/PressableScale';
import { MODULE_ICONS } from '../../../config/moduleIcons';
import { colors, radii, sizes, spacing } from '../../../theme';
import { strings } from '../../../translations';
import { COMPLETION_FILTERS } from '../filterChallenges';

const text = strings.challenges.list;

function FilterPill({ title, icon, isSelected, ...pressableProps }) {
  const color = isSelected ? colors.textInverse : colors.text;
  return (
    <PressableScale
      label={title}
      aria-checked={isSelected}
      style={styles.target}
      {...pressableProps}
    >
      <View style={[styles.pill, isSelected && styles.selectedPill]}>
        {icon && <Icon name={icon} size={16} color={color} />}
        <AppText variant="bodyBold" color={color}>
          {title}
        </AppText>
      </View>
    </PressableScale>
  );
}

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
  target: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  pill: {
    minWidth: 52,
    minHeight: 38,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    borderWidth: 2,
    borderColor: colors.border,
    borderRadius: radii.pill,
    backgroundColor: colors.card,
  },
  selectedPill: {
    borderColor: colors.primary,
    backgroundColor: colors.primary,
  },
});
