import { StyleSheet, useWindowDimensions } from 'react-native';
import { AppText } from '../AppText';
import { colors, spacing } from '../../theme';
import { strings } from '../../translations';
import { GoalList } from '../challenges/GoalList';
import { IdeaPicker } from './IdeaPicker';
import { IllustrationBanner } from './IllustrationBanner';
import { PageLayout } from './PageLayout';
import { PersonQuote } from './PersonQuote';
import { SectionCard } from '../challenges/SectionCard';
import { StarHint } from './StarHint';
import { StepHeading } from './StepHeading';

const text = strings.challenges.brief;

/** In a shorter window the repeated quote would push the goals under the ideas. */
const MIN_HEIGHT_FOR_QUOTE = 800;
const MIN_HEIGHT_FOR_ILLUSTRATION = 1140;

/** Define and Ideate. `onSelectIdea` receives an idea's id, or null for the child's own. */
export function IdeasPage({ challenge, onSelectIdea }) {
  const { height } = useWindowDimensions();
  const banner = height >= MIN_HEIGHT_FOR_QUOTE && (
    <>
      {height >= MIN_HEIGHT_FOR_ILLUSTRATION && (
        <IllustrationBanner challenge={challenge} />
      )}
      <PersonQuote
        person={challenge.person}
        bubbleColor={colors.card}
        portraitColor={colors.card}
        style={styles.quote}
      />
    </>
  );

  return (
    <PageLayout
      challenge={challenge}
      stepId="define"
      banner={banner}
      footer={
        <>
          <StepHeading stepId="ideate" title={text.ideateTitle} />
          <IdeaPicker ideas={challenge.ideas} onSelect={onSelectIdea} />
        </>
      }
    >
      <SectionCard>
        <StepHeading stepId="define" title={text.defineTitle} />
        <AppText variant="bodyBold">{challenge.problem}</AppText>
        <GoalList criteria={challenge.criteria} />
        <StarHint />
      </SectionCard>
    </PageLayout>
  );
}

const styles = StyleSheet.create({
  quote: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
