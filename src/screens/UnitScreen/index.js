import { useState } from 'react';
import { putUnit } from '../../api/assignments';
import { AppText } from '../../components/AppText';
import { CardGrid } from '../../components/assignments/CardGrid';
import { DueDateSheet } from '../../components/assignments/DueDateSheet';
import { returnToClass } from '../../components/assignments/returnToClass';
import { ScrollPage } from '../../components/assignments/ScrollPage';
import { TemplateRow } from '../../components/assignments/TemplateRow';
import { TitledPage } from '../../components/assignments/TitledPage';
import { listUnitLessons } from '../../components/assignments/unitLessons';
import {
  useAssignmentLookup,
  useClassMutation,
  useLessonLibrary,
} from '../../components/assignments/useAssignments';
import { Button } from '../../components/Button';
import { SectionCard } from '../../components/challenges/SectionCard';
import { QueryFallback } from '../../components/teaching/QueryFallback';
import { colors } from '../../theme';
import { strings } from '../../translations';

const { library, unit: text } = strings.assignments;

function UnitPage({ navigation, classId, unit, lessons }) {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const findAssignment = useAssignmentLookup(classId);
  const mutation = useClassMutation(classId, (client, firstDueDate) =>
    putUnit(client, classId, unit.id, firstDueDate),
  );

  function describeSchedule(firstDate) {
    const schedule = text.schedule(firstDate.add(lessons.length - 1, 'week'));
    return lessons.some(({ template }) => findAssignment(template.id))
      ? `${schedule} ${text.movedNote}`
      : schedule;
  }

  const assignButton = (
    <Button
      icon="clipboard-plus"
      label={text.assign}
      onPress={() => setIsSheetVisible(true)}
    />
  );

  return (
    <>
      <ScrollPage footer={assignButton}>
        <SectionCard title={unit.title}>
          <AppText variant="captionBold" color={colors.accentText}>
            {library.unitCaption(unit.ages, lessons.length)}
          </AppText>
          <AppText>{unit.summary}</AppText>
        </SectionCard>
        <CardGrid title={text.lessonsTitle}>
          {lessons.map(({ slug, focus, template }, index) => (
            <TemplateRow
              key={slug}
              template={template}
              caption={text.lesson(index + 1)}
              label={[text.lesson(index + 1), template.title, focus].join(', ')}
              onPress={() =>
                navigation.navigate('LessonPlan', {
                  classId,
                  templateId: template.id,
                })
              }
            >
              <AppText variant="caption" color={colors.textSecondary}>
                {focus}
              </AppText>
            </TemplateRow>
          ))}
        </CardGrid>
        <SectionCard title={text.printTitle}>
          <AppText>{unit.printNotes}</AppText>
        </SectionCard>
      </ScrollPage>
      <DueDateSheet
        isVisible={isSheetVisible}
        title={text.dateTitle}
        getSubmitLabel={text.startFrom}
        getNote={describeSchedule}
        mutation={mutation}
        onClose={() => setIsSheetVisible(false)}
        onSaved={() => returnToClass(navigation, classId, unit.title)}
      />
    </>
  );
}

export function UnitScreen({ navigation, route }) {
  const { classId, unitId } = route.params;
  const resource = useLessonLibrary();
  const unit = resource.data?.units.find(({ id }) => id === unitId);

  return (
    <TitledPage testID="unit-screen" title={text.title}>
      {unit ? (
        <UnitPage
          navigation={navigation}
          classId={classId}
          unit={unit}
          lessons={listUnitLessons(unit, resource.data.templates)}
        />
      ) : (
        <QueryFallback
          query={resource}
          errorText={library.error}
          missingText={library.retired}
          rowHeight={96}
        />
      )}
    </TitledPage>
  );
}
