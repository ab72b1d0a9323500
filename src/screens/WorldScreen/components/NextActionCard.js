import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { ChallengeIllustration } from '../../../components/challenges/ChallengeIllustration';
import { isChallengeCompleted } from '../../../components/challenges/challengeState';
import { XpRewardChip } from '../../../components/challenges/XpRewardChip';
import { useChallenges } from '../../../hooks/useChallenges';
import { useEditorNavigation } from '../../../hooks/useEditorNavigation';
import { strings } from '../../../translations';
import { ActionCard, ActionCardSkeleton } from './ActionCard';
import { BuildCard } from './BuildCard';

/** The World's main action: today's challenge until it is handed in, and free building otherwise. */
export function NextActionCard() {
  const navigation = useNavigation();
  const { today, isLoading } = useChallenges();
  const { startChallenge } = useEditorNavigation();

  if (!today && isLoading) {
    return <ActionCardSkeleton />;
  }
  if (!today || isChallengeCompleted(today)) {
    return <BuildCard />;
  }

  const image = (
    <ChallengeIllustration challenge={today} style={StyleSheet.absoluteFill} />
  );
  if (today.status === 'in_progress') {
    return (
      <ActionCard
        caption={strings.world.continueChallenge}
        title={today.title}
        image={image}
        icon="arrow-right"
        onPress={() => startChallenge(today)}
      />
    );
  }
  return (
    <ActionCard
      caption={strings.world.todaysChallenge}
      title={today.title}
      image={image}
      accessory={<XpRewardChip challenge={today} />}
      onPress={() =>
        navigation.navigate('Challenge', { challengeId: today.id })
      }
    />
  );
}
