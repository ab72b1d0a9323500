import { Image, StyleSheet, View } from 'react-native';
import { images } from '../../../assets';
import { AppText } from '../../../components/AppText';
import { TeacherFeedback } from '../../../components/assignments/TeacherFeedback';
import { Button } from '../../../components/Button';
import { GalleryStrip } from '../../../components/gallery/GalleryStrip';
import { Icon } from '../../../components/Icon';
import { Notice } from '../../../components/Notice';
import { ThumbnailRenderer } from '../../../components/thumbnails/ThumbnailRenderer';
import { useCurrentUser } from '../../../hooks/useCurrentUser';
import { useDesign } from '../../../hooks/useDesign';
import { colors, radii, spacing } from '../../../theme';
import { strings } from '../../../translations';
import { ChallengeSummary } from '../../../components/challengeBrief/ChallengeSummary';
import {
  GoalList,
  isCriterionMet,
} from '../../../components/challenges/GoalList';
import {
  IllustrationBanner,
  useBannerHeight,
} from '../../../components/challengeBrief/IllustrationBanner';
import { PageLayout } from '../../../components/challengeBrief/PageLayout';
import { Reflection } from '../../../components/challenges/Reflection';
import { SectionCard } from '../../../components/challenges/SectionCard';
import { TeachingNotes } from '../../../components/challengeBrief/TeachingNotes';

const text = strings.challenges.result;
const MEDAL_SIZE = 56;

function Outcome({ criteria, submission }) {
  const { hasStar, results } = submission;
  const metCount = criteria.filter(criterion =>
    isCriterionMet(criterion, results),
  ).length;

  return (
    <SectionCard>
      <View style={styles.row}>
        {hasStar ? (
          <Image source={images.star} style={styles.medal} />
        ) : (
          <View style={[styles.medal, styles.doneMedal]}>
            <Icon name="check-bold" size={30} color={colors.success} />
          </View>
        )}
        <View style={styles.text}>
          <AppText role="heading" variant="heading">
            {hasStar ? text.starTitle : text.doneTitle}
          </AppText>
          <AppText color={colors.textSecondary}>
            {text.goalCount(metCount, criteria.length)}
          </AppText>
        </View>
      </View>
      <GoalList criteria={criteria} results={results} />
    </SectionCard>
  );
}

/** The child's own design, or the challenge's illustration while the design has no thumbnail. */
function ResultBanner({ challenge, design }) {
  const height = useBannerHeight();
  if (!design?.thumbnailUri) {
    return <IllustrationBanner challenge={challenge} />;
  }
  return (
    <Image
      testID="design-thumbnail"
      accessible
      aria-label={text.designTitle}
      source={{ uri: design.thumbnailUri }}
      resizeMode="contain"
      style={[styles.banner, { height }]}
    />
  );
}

function SubmittedDesign({ design, idea }) {
  return (
    <SectionCard title={text.designTitle}>
      <View style={styles.detail}>
        <Icon name="cube-outline" color={colors.primary} />
        <AppText style={styles.text}>
          {design?.title ?? text.designMissing}
        </AppText>
      </View>
      {idea && (
        <View style={styles.detail}>
          <Icon name={idea.icon} color={colors.primary} />
          <AppText style={styles.text}>{text.idea(idea.label)}</AppText>
        </View>
      )}
    </SectionCard>
  );
}

/** What was handed in: the star, each goal, the design and the reflection. */
export function ResultPage({ challenge, onOpenDesign }) {
  const { submission } = challenge;
  const user = useCurrentUser();
  const design = useDesign(challenge.designId);

  return (
    <>
      {design && <ThumbnailRenderer designs={[design]} />}
      <PageLayout
        challenge={challenge}
        banner={<ResultBanner challenge={challenge} design={design} />}
        footer={
          design && (
            <Button
              label={text.openDesign}
              icon="cube-outline"
              onPress={onOpenDesign}
            />
          )
        }
      >
        <ChallengeSummary challenge={challenge} />
        <TeacherFeedback challenge={challenge} />
        {challenge.isSubmissionPending && (
          <Notice
            icon="cloud-upload-outline"
            title={strings.challenges.states.pending}
            message={text.pendingMessage(challenge.xpReward)}
          />
        )}
        <Outcome criteria={challenge.criteria} submission={submission} />
        <SubmittedDesign
          design={design}
          idea={challenge.ideas.find(({ id }) => id === submission.ideaId)}
        />
        <Reflection reflection={submission.reflection} />
        <GalleryStrip
          title={strings.gallery.otherAnswers}
          filters={{ challengeId: challenge.id }}
          excludedAuthorId={user?.id}
        />
        <TeachingNotes challenge={challenge} />
      </PageLayout>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
  medal: { width: MEDAL_SIZE, height: MEDAL_SIZE },
  doneMedal: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.tints.green,
  },
  banner: { width: '100%' },
  detail: { flexDirection: 'row', gap: spacing.sm },
});
