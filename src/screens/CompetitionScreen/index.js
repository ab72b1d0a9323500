import { StyleSheet, View } from 'react-native';
import { putResults } from '../../api/competitions';
import { TitledPage } from '../../components/assignments/TitledPage';
import { LoadFailure } from '../../components/competitions/LoadFailure';
import { ThemeCardSkeleton } from '../../components/competitions/ThemeCard';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { IconButton } from '../../components/IconButton';
import { runWithToast } from '../../components/runWithToast';
import { ActionFooter } from '../../components/teaching/ActionFooter';
import { ThumbnailRenderer } from '../../components/thumbnails/ThumbnailRenderer';
import {
  useCompetition,
  useEntryList,
  useIsJudge,
  useRefreshCompetitions,
} from '../../hooks/useCompetitions';
import { useDesigns } from '../../hooks/useDesigns';
import { useNamedSheets } from '../../hooks/useNamedSheets';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { useUserServices } from '../../hooks/useUserServices';
import { colors, spacing } from '../../theme';
import { strings } from '../../translations';
import { EnterSheet } from './components/EnterSheet';
import { EntryGrid } from './components/EntryGrid';

const text = strings.competitions;

function LoadedCompetition({ competition, list, navigation }) {
  const { id, status, canEnter, myEntry, winners, entryCount } = competition;
  const services = useUserServices();
  const { isOffline } = useSyncStatus();
  const isJudge = useIsJudge();
  const refreshCompetitions = useRefreshCompetitions();
  const { openSheet, closeSheet, getSheetProps } = useNamedSheets();
  const { designs } = useDesigns();

  const announceResults = () =>
    runWithToast(text.judge.announced, () =>
      putResults(services.client, id).finally(refreshCompetitions),
    );
  const openWorkshop = () =>
    closeSheet(() => navigation.popTo('Tabs', { screen: 'Workshop' }));

  return (
    <View style={styles.fill}>
      {canEnter && <ThumbnailRenderer designs={designs} />}
      <View style={styles.page}>
        <EntryGrid competition={competition} list={list} />
        {canEnter && (
          <ActionFooter
            variant={myEntry ? 'secondary' : 'primary'}
            icon={myEntry ? 'swap-horizontal' : 'trophy'}
            label={myEntry ? text.enter.swap : text.enter.action}
            onPress={() => openSheet('enter')}
          />
        )}
        {isJudge && status === 'judging' && (
          <ActionFooter
            icon="bullhorn"
            label={text.judge.announce}
            isDisabled={isOffline || (entryCount > 0 && winners.length === 0)}
            onPress={() => openSheet('announce')}
          />
        )}
      </View>
      <EnterSheet
        {...getSheetProps('enter')}
        competition={competition}
        onOpenWorkshop={openWorkshop}
      />
      <ConfirmSheet
        {...getSheetProps('announce')}
        text={text.judge.confirmAnnounce}
        confirmIcon="bullhorn"
        onConfirm={announceResults}
      />
    </View>
  );
}

export function CompetitionScreen({ navigation, route }) {
  const { competitionId } = route.params;
  const { competition, isLoading, error } = useCompetition(competitionId);
  const list = useEntryList(competitionId);
  const refreshCompetitions = useRefreshCompetitions();
  const canEdit = useIsJudge() && competition?.status !== 'closed';

  const editButton = competition && canEdit && (
    <IconButton
      isPlain
      icon="pencil"
      label={text.form.edit}
      color={colors.textInverse}
      onPress={() => navigation.navigate('EditCompetition', { competition })}
    />
  );

  return (
    <TitledPage
      testID="competition"
      title={competition?.theme ?? text.title}
      actions={editButton}
    >
      {isLoading && (
        <View
          role="progressbar"
          aria-label={strings.common.loading}
          style={styles.skeleton}
        >
          <ThemeCardSkeleton />
        </View>
      )}
      {error && <LoadFailure onRetry={refreshCompetitions} />}
      {competition && (
        <LoadedCompetition
          competition={competition}
          list={list}
          navigation={navigation}
        />
      )}
    </TitledPage>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  // Opaque, because the ThumbnailRenderer lies behind it.
  page: { flex: 1, backgroundColor: colors.background },
  skeleton: { padding: spacing.lg },
});
