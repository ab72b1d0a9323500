import { postDecision } from '../../api/moderation';
import { images } from '../../assets';
import { TitledPage } from '../../components/assignments/TitledPage';
import { Button } from '../../components/Button';
import { LoadFailure } from '../../components/competitions/LoadFailure';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { ReportSheet } from '../../components/gallery/ReportSheet';
import { MessageState } from '../../components/MessageState';
import { runWithToast } from '../../components/runWithToast';
import { ViewerPage } from '../../components/viewport/ViewerPage';
import { useEntry, useRefreshCompetitions } from '../../hooks/useCompetitions';
import { useNamedSheets } from '../../hooks/useNamedSheets';
import { useUserServices } from '../../hooks/useUserServices';
import { strings } from '../../translations';
import { EntryDetails } from './components/EntryDetails';
import { EntrySkeleton } from './components/EntrySkeleton';

const text = strings.competitions.entry;

function Fallback({ query, onBack }) {
  if (query.isGone || query.entry) {
    return (
      <MessageState
        image={images.contentGone}
        title={text.goneTitle}
        message={text.goneMessage}
      >
        <Button icon="trophy" label={text.back} onPress={onBack} />
      </MessageState>
    );
  }
  return query.error ? (
    <LoadFailure title={text.errorTitle} onRetry={query.refresh} />
  ) : (
    <EntrySkeleton />
  );
}

export function CompetitionEntryScreen({ navigation, route }) {
  const { entryId } = route.params;
  const services = useUserServices();
  const query = useEntry(entryId);
  const refreshCompetitions = useRefreshCompetitions();
  const { openSheet, getSheetProps } = useNamedSheets();
  const { entry, isGone } = query;

  const removeEntry = () =>
    runWithToast(strings.moderation.outcomes.remove, async () => {
      await postDecision(services.client, {
        targetType: 'entry',
        targetId: entryId,
        action: 'remove',
      });
      navigation.goBack();
      refreshCompetitions();
    });

  return (
    <>
      {entry?.scenePath && !isGone ? (
        <ViewerPage
          title={entry.title}
          design={entry}
          onBack={navigation.goBack}
        >
          <EntryDetails
            entry={entry}
            onReport={() => openSheet('report')}
            onRemove={() => openSheet('remove')}
          />
        </ViewerPage>
      ) : (
        <TitledPage title={text.title}>
          <Fallback query={query} onBack={navigation.goBack} />
        </TitledPage>
      )}
      <ReportSheet
        {...getSheetProps('report')}
        target={{ type: 'entry', id: entryId }}
        onReported={navigation.goBack}
      />
      <ConfirmSheet
        {...getSheetProps('remove')}
        text={strings.moderation.confirmRemove('entry')}
        confirmIcon="trash-can-outline"
        onConfirm={removeEntry}
      />
    </>
  );
}
