import { useState } from 'react';
import { Image, StyleSheet, useWindowDimensions, View } from 'react-native';
import { images } from '../../../assets';
import { AppText } from '../../../components/AppText';
import { CardGrid } from '../../../components/assignments/CardGrid';
import { TemplateRow } from '../../../components/assignments/TemplateRow';
import { useAssignmentLookup } from '../../../components/assignments/useAssignments';
import { Button } from '../../../components/Button';
import { Chip } from '../../../components/Chip';
import { colors, spacing } from '../../../theme';
import { strings } from '../../../translations';
import { filterTemplates, TemplateFilters } from './TemplateFilters';

const text = strings.assignments.library;

function BrowserRow({ template, isAssigned, onPress }) {
  const facts = [
    strings.common.modules[template.module],
    strings.challenges.difficulties[template.difficulty],
    template.curriculumTag,
  ];
  return (
    <TemplateRow
      template={template}
      label={[template.title, ...facts, isAssigned && text.assigned]
        .filter(Boolean)
        .join(', ')}
      onPress={onPress}
    >
      <AppText variant="caption" color={colors.textSecondary}>
        {facts.join(' · ')}
      </AppText>
      {isAssigned && (
        <Chip
          tone="success"
          icon="check-bold"
          label={text.assigned}
          style={styles.chip}
        />
      )}
    </TemplateRow>
  );
}

export function TemplateBrowser({ classId, templates, onOpen }) {
  const { height } = useWindowDimensions();
  const [filter, setFilter] = useState({});
  const findAssignment = useAssignmentLookup(classId);
  const matches = filterTemplates(templates, filter);

  return (
    // The minimum height keeps the filters in place when few templates match.
    <View style={[styles.section, { minHeight: height * 0.8 }]}>
      <AppText role="heading" variant="heading">
        {text.templatesTitle}
      </AppText>
      <TemplateFilters
        templates={templates}
        filter={filter}
        onChange={setFilter}
      />
      <CardGrid testID="template-list">
        {matches.map(template => (
          <BrowserRow
            key={template.id}
            template={template}
            isAssigned={Boolean(findAssignment(template.id))}
            onPress={() => onOpen(template)}
          />
        ))}
      </CardGrid>
      {matches.length === 0 && (
        <View style={styles.emptyPanel}>
          <Image source={images.noResults} style={styles.emptyImage} />
          <AppText variant="subheading" align="center">
            {text.noMatch.title}
          </AppText>
          <Button
            isCompact
            variant="secondary"
            icon="filter-off"
            label={text.noMatch.action}
            onPress={() => setFilter({})}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.xs },
  chip: { alignSelf: 'flex-start' },
  emptyPanel: { alignItems: 'center', gap: spacing.md, padding: spacing.lg },
  emptyImage: { width: 160, height: 160 },
});
