import { StyleSheet, useWindowDimensions } from 'react-native';
import { DueDateChip } from '../assignments/DueDateChip';
import { TeacherFeedback } from '../assignments/TeacherFeedback';
import { Button } from '../Button';
import { getChallengeTint } from '../challenges/ChallengeIllustration';
import { ChallengeTags } from '../challenges/ChallengeTags';
import { SubmissionFailure } from '../challenges/SubmissionFailure';
import { Notice } from '../Notice';
import { colors } from '../../theme';
import { strings } from '../../translations';
import { ChallengeSummary } from './ChallengeSummary';
import { GoalList } from '../challenges/GoalList';
import { IllustrationBanner } from './IllustrationBanner';
import { PageLayout } from './PageLayout';
import { PersonQuote } from './PersonQuote';
import { SectionCard } from '../challenges/SectionCard';
import { StarHint } from './StarHint';
import { StepHeading } from './StepHeading';
import { TeachingNotes } from './TeachingNotes';

const text = strings.challenges.brief;

/** In a shorter window the tags follow Empathise, so that the quote shows without scrolling. */
const MIN_HEIGHT_FOR_LEADING_TAGS = 720;

/** The brief with Empathise. Once a design exists, its button returns to the editor. */
export function BriefPage({ challenge, onNext, onContinue }) {
  const { height } = useWindowDimensions();
  const hasLeadingTags = height >= MIN_HEIGHT_FOR_LEADING_TAGS;
  const isInProgress = challenge.status === 'in_progress';
  const footer = isInProgress ? (
    <Button
      label={strings.challenges.keepBuilding}
      icon="hammer"
      onPress={onContinue}
    />
  ) : (
    <Button label={text.next} icon="hand-heart" onPress={onNext} />
  );

  return (
    <PageLayout
      challenge={challenge}
      stepId={isInProgress ? 'prototype' : 'empathise'}
      banner={<IllustrationBanner challenge={challenge} />}
      footer={footer}
    >
      <SubmissionFailure challenge={challenge} />
      {challenge.assignment && (
        <DueDateChip
          dueDate={challenge.assignment.dueDate}
          style={styles.dueDate}
        />
      )}
      <ChallengeSummary challenge={challenge} hasTags={hasLeadingTags} />
      <TeacherFeedback challenge={challenge} />
      <SectionCard>
        <StepHeading stepId="empathise" title={text.empathiseTitle} />
        <PersonQuote
          person={challenge.person}
          bubbleColor={colors.inset}
          portraitColor={getChallengeTint(challenge)}
        />
      </SectionCard>
      {!hasLeadingTags && <ChallengeTags challenge={challenge} />}
      <SectionCard title={text.goalsTitle}>
        <GoalList criteria={challenge.criteria} />
        <StarHint />
      </SectionCard>
      {isInProgress && (
        <Notice
          icon="lightbulb-on-outline"
          title={text.hintTitle}
          message={challenge.hint}
        />
      )}
      <TeachingNotes challenge={challenge} />
    </PageLayout>
  );
}

const styles = StyleSheet.create({ dueDate: { alignSelf: 'flex-start' } });
