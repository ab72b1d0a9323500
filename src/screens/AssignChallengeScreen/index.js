import { AssignButton } from '../../components/assignments/AssignButton';
import { CardGrid } from '../../components/assignments/CardGrid';
import { ScrollPage } from '../../components/assignments/ScrollPage';
import { TemplateCard } from '../../components/assignments/TemplateCard';
import { TitledPage } from '../../components/assignments/TitledPage';
import { listUnitLessons } from '../../components/assignments/unitLessons';
import { useLessonLibrary } from '../../components/assignments/useAssignments';
import { Button } from '../../components/Button';
import { QueryFallback } from '../../components/teaching/QueryFallback';
import { strings } from '../../translations';
import { TemplateBrowser } from './components/TemplateBrowser';
import { UnitCard } from './components/UnitCard';

const text = strings.assignments.library;

export function AssignChallengeScreen({ navigation, route }) {
  const { classId } = route.params;
  const resource = useLessonLibrary();

  function openLessonPlan({ id }) {
    navigation.navigate('LessonPlan', { classId, templateId: id });
  }

  function renderLibrary({ todayTemplateId, templates, units }) {
    const today = templates.find(({ id }) => id === todayTemplateId);
    return (
      <ScrollPage onRefresh={resource.refresh}>
        {today && (
          <TemplateCard template={today} badge={text.today}>
            <AssignButton
              classId={classId}
              template={today}
              label={text.assignToday}
            />
            <Button
              isCompact
              variant="secondary"
              icon="book-open-variant"
              label={strings.assignments.detail.lessonPlan}
              onPress={() => openLessonPlan(today)}
            />
          </TemplateCard>
        )}
        {units.length > 0 && (
          <CardGrid title={text.unitsTitle}>
            {units.map(unit => (
              <UnitCard
                key={unit.id}
                unit={unit}
                lessons={listUnitLessons(unit, templates)}
                onPress={() =>
                  navigation.navigate('Unit', { classId, unitId: unit.id })
                }
              />
            ))}
          </CardGrid>
        )}
        <TemplateBrowser
          classId={classId}
          templates={templates}
          onOpen={openLessonPlan}
        />
      </ScrollPage>
    );
  }

  return (
    <TitledPage
      testID="assign-challenge-screen"
      title={strings.assignments.assignChallenge}
    >
      {resource.data ? (
        renderLibrary(resource.data)
      ) : (
        <QueryFallback query={resource} errorText={text.error} rowHeight={96} />
      )}
    </TitledPage>
  );
}
