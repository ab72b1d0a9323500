import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { TitledPage } from '../../components/assignments/TitledPage';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { Podium } from '../../components/competitions/Podium';
import {
  ThemeCard,
  ThemeCardSkeleton,
} from '../../components/competitions/ThemeCard';
import { PagedList } from '../../components/PagedList';
import { ActionFooter } from '../../components/teaching/ActionFooter';
import { useCompetitionList, useIsJudge } from '../../hooks/useCompetitions';
import { spacing } from '../../theme';
import { strings } from '../../translations';
import { MonthRow } from './components/MonthRow';
import { listRows } from './listRows';

const text = strings.competitions;

function getActionLabel({ canEnter, myEntry, winners, status }) {
  if (canEnter && !myEntry) {
    return text.takePart;
  }
  return status === 'closed' && winners.length > 0
    ? text.seeWinners
    : text.seeEntries;
}

function CurrentCard({ competition, onOpen }) {
  return (
    <ThemeCard competition={competition}>
      <View style={styles.chips}>
        <Chip icon="cube" label={text.entryCount(competition.entryCount)} />
        {competition.myEntry && (
          <Chip tone="success" icon="check" label={text.entered} />
        )}
      </View>
      <Button
        icon="trophy"
        label={getActionLabel(competition)}
        onPress={onOpen}
      />
    </ThemeCard>
  );
}

export function CompetitionsScreen({ navigation }) {
  const list = useCompetitionList();
  const isJudge = useIsJudge();

  function renderItem({ item }) {
    const { competition, isCurrent, section, hasPodium } = item;
    const openCompetition = () =>
      navigation.navigate('Competition', { competitionId: competition.id });
    if (isCurrent) {
      return <CurrentCard competition={competition} onOpen={openCompetition} />;
    }
    return (
      <View style={styles.row}>
        {section && (
          <AppText role="heading" variant="heading" style={styles.heading}>
            {text.sections[section]}
          </AppText>
        )}
        <MonthRow competition={competition} onPress={openCompetition} />
        {hasPodium && (
          <Podium title={text.winners} winners={competition.winners} />
        )}
      </View>
    );
  }

  return (
    <TitledPage title={text.title} testID="competitions">
      <View style={styles.list}>
        <PagedList
          testID="competition-list"
          list={{ ...list, items: listRows(list.items) }}
          text={text}
          keyExtractor={({ competition }) => competition.id}
          getItemType={({ isCurrent }) => (isCurrent ? 'current' : 'month')}
          renderItem={renderItem}
          maintainVisibleContentPosition={{ disabled: true }}
          skeleton={<ThemeCardSkeleton />}
        />
      </View>
      {isJudge && list.items.length > 0 && (
        <ActionFooter
          variant="secondary"
          icon="plus"
          label={text.form.create}
          onPress={() =>
            navigation.navigate('EditCompetition', {
              usedMonths: list.items.map(({ month }) => month),
            })
          }
        />
      )}
    </TitledPage>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  row: { gap: spacing.md },
  heading: { marginTop: spacing.sm },
});
