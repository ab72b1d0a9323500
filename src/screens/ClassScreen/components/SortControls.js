import { ScrollView, StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { FilterPill } from '../../../components/FilterPill';
import { Icon } from '../../../components/Icon';
import { PressableScale } from '../../../components/PressableScale';
import { colors, radii, sizes, spacing } from '../../../theme';
import { strings } from '../../../translations';
import { tableStyles } from './tableLayout';

const text = strings.teaching.table;

function describeColumn(column, sort) {
  const title = text.columns[column];
  if (column !== sort.column) {
    return { title, label: text.sortBy(title), icon: null };
  }
  return {
    title,
    label: text.sortedBy(title, sort.isDescending),
    icon: sort.isDescending ? 'arrow-down' : 'arrow-up',
  };
}

/** The sort control of a narrow window. */
export function SortPills({ columns, sort, onSelect }) {
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      showsHorizontalScrollIndicator={false}
      style={styles.pillScroller}
      contentContainerStyle={styles.pills}
    >
      {columns.map(column => {
        const { title, label, icon } = describeColumn(column, sort);
        return (
          <FilterPill
            key={column}
            role="radio"
            title={title}
            label={label}
            trailingIcon={icon}
            isSelected={column === sort.column}
            onPress={() => onSelect(column)}
          />
        );
      })}
    </ScrollView>
  );
}

/** The sort control of a wide window, which is also the table's top edge. */
export function ColumnHeaders({ columns, sort, onSelect }) {
  return (
    <View style={[tableStyles.row, styles.headers]}>
      {columns.map(column => {
        const { title, label, icon } = describeColumn(column, sort);
        const color = icon ? colors.primaryEdge : colors.textSecondary;
        return (
          <PressableScale
            key={column}
            label={label}
            pressedScale={0.97}
            onPress={() => onSelect(column)}
            style={[tableStyles[column], styles.header]}
          >
            <AppText variant="bodyBold" color={color} style={styles.title}>
              {title}
            </AppText>
            <Icon
              name={icon ?? 'unfold-more-horizontal'}
              size={18}
              color={color}
            />
          </PressableScale>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  pillScroller: {
    marginHorizontal: -spacing.lg,
    marginTop: -spacing.xs,
    marginBottom: spacing.xs,
  },
  pills: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  headers: {
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.tints.violet,
  },
  header: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
  title: { flexShrink: 1 },
});
