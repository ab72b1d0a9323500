import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { formatDueDate } from '../../../components/assignments/dueDates';
import { ChallengeIllustration } from '../../../components/challenges/ChallengeIllustration';
import { isChallengeCompleted } from '../../../components/challenges/challengeState';
import { XpRewardChip } from '../../../components/challenges/XpRewardChip';
import { useChallenges } from '../../../hooks/useChallenges';
import { useEditorNavigation } from '../../../hooks/useEditorNavigation';
import { strings } from '../../../translations';
import { ActionCard, ActionCardSkeleton } from './ActionCard';
import { BuildCard } from './BuildCard';

/** The World's main action: the next open assignment, or else today's open challenge, or else free building. */
export function NextActionCard() {
  const navigation = useNavigation();
  const { assigned, today, isTodayAssigned, isLoading } = useChallenges();
  const { startChallenge } = useEditorNavigation();
  const challenge = [...assigned, !isTodayAssigned && today].find(
    item => item && !isChallengeCompleted(item),
  );

  if (!challenge && isLoading) {
    return <ActionCardSkeleton />;
  }
  if (!challenge) {
    return <BuildCard />;
  }

  const image = (
    <ChallengeIllustration
      challenge={challenge}
      style={StyleSheet.absoluteFill}
    />
  );
  if (challenge.status === 'in_progress') {
    return (
      <ActionCard
        caption={strings.world.continueChallenge}
        title={challenge.title}
        image={image}
        icon="arrow-right"
        onPress={() => startChallenge(challenge)}
      />
    );
  }
  return (
    <ActionCard
      caption={
        challenge.assignment
          ? formatDueDate(challenge.assignment.dueDate)
          : strings.world.todaysChallenge
      }
      title={challenge.title}
      image={image}
      accessory={<XpRewardChip challenge={challenge} />}
      onPress={() =>
        navigation.navigate('Challenge', { challengeId: challenge.id })
      }
    />
  );
}
