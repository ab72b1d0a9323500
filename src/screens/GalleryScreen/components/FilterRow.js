import { useQuery } from '@tanstack/react-query';
import { ScrollView, StyleSheet, View } from 'react-native';
import { getBrowseTagsQuery } from '../../../api/gallery';
import { FilterPill } from '../../../components/FilterPill';
import { MODULE_ICONS } from '../../../config/moduleIcons';
import { useUserServices } from '../../../hooks/useUserServices';
import { colors, spacing } from '../../../theme';
import { strings } from '../../../translations';

const text = strings.gallery;

/** A toggle for each module and each suggested tag. The selected tag comes first. */
export function FilterRow({ filters, onChangeModule, onChangeTag }) {
  const { data: suggestedTags = [] } = useQuery(
    getBrowseTagsQuery(useUserServices()),
  );
  const tags = [...new Set([filters.tag, ...suggestedTags])].filter(Boolean);

  return (
    <View>
      <ScrollView
        horizontal
        aria-label={text.filters}
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.row}
      >
        {Object.entries(MODULE_ICONS).map(([module, icon]) => {
          const isSelected = module === filters.module;
          const name = strings.common.modules[module];
          return (
            <FilterPill
              key={module}
              role="checkbox"
              label={text.moduleFilter(name)}
              title={name}
              icon={icon}
              isSelected={isSelected}
              onPress={() => onChangeModule(isSelected ? null : module)}
            />
          );
        })}
        {tags.length > 0 && <View style={styles.divider} />}
        {tags.map(tag => {
          const isSelected = tag === filters.tag;
          return (
            <FilterPill
              key={tag}
              role="checkbox"
              title={text.tag(tag)}
              trailingIcon={isSelected ? 'close' : null}
              isSelected={isSelected}
              onPress={() => onChangeTag(isSelected ? null : tag)}
            />
          );
        })}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.lg,
    paddingTop: 6,
  },
  divider: { width: 2, height: 24, backgroundColor: colors.border },
});
