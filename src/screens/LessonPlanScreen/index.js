import { AppText } from '../../components/AppText';
import { AssignButton } from '../../components/assignments/AssignButton';
import { CardGrid } from '../../components/assignments/CardGrid';
import { ScrollPage } from '../../components/assignments/ScrollPage';
import { TemplateCard } from '../../components/assignments/TemplateCard';
import { TitledPage } from '../../components/assignments/TitledPage';
import { useLessonLibrary } from '../../components/assignments/useAssignments';
import { CurriculumNotes } from '../../components/challenges/CurriculumNotes';
import { GoalList } from '../../components/challenges/GoalList';
import { SectionCard } from '../../components/challenges/SectionCard';
import { QueryFallback } from '../../components/teaching/QueryFallback';
import { strings } from '../../translations';
import { LessonOutline } from './components/LessonOutline';
import { Rubric } from './components/Rubric';

const { library, lessonPlans: text } = strings.assignments;

function LessonPlan({ classId, template }) {
  const plan = text[template.difficulty];
  return (
    <ScrollPage footer={<AssignButton classId={classId} template={template} />}>
      <TemplateCard template={template} />
      <SectionCard>
        <CurriculumNotes challenge={template} />
      </SectionCard>
      <CardGrid>
        <SectionCard title={text.goalsTitle}>
          <GoalList criteria={template.criteria} />
        </SectionCard>
        <SectionCard title={text.preparationTitle}>
          <AppText>{plan.preparation}</AppText>
        </SectionCard>
      </CardGrid>
      <LessonOutline template={template} />
      <CardGrid>
        <SectionCard title={text.support}>
          <AppText>{plan.support}</AppText>
        </SectionCard>
        <SectionCard title={text.stretch}>
          <AppText>{plan.stretch}</AppText>
        </SectionCard>
      </CardGrid>
      <Rubric rubric={plan.rubric} />
    </ScrollPage>
  );
}

export function LessonPlanScreen({ route }) {
  const { classId, templateId } = route.params;
  const resource = useLessonLibrary();
  const template = resource.data?.templates.find(({ id }) => id === templateId);

  return (
    <TitledPage testID="lesson-plan-screen" title={text.title}>
      {template ? (
        <LessonPlan classId={classId} template={template} />
      ) : (
        <QueryFallback
          query={resource}
          errorText={library.error}
          missingText={library.retired}
        />
      )}
    </TitledPage>
  );
}
