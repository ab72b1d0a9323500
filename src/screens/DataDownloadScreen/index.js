import { TitledPage } from '../../components/assignments/TitledPage';
import { StepLayout } from '../../components/classAccounts/StepLayout';
import { Notice } from '../../components/Notice';
import { DataSummary } from '../../components/privacy/DataSummary';
import { OnlineOnlyNotice } from '../../components/privacy/OnlineOnlyNotice';
import { RetryState } from '../../components/RetryState';
import { QueryFallback } from '../../components/teaching/QueryFallback';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { strings } from '../../translations';
import { ExportActions } from './components/ExportActions';
import { describeExport } from './describeExport';
import { useDataExport } from './useDataExport';

const text = strings.privacy.download;

/** Exports the signed-in user's data, or that of `route.params.student` for their teacher. */
export function DataDownloadScreen({ navigation, route }) {
  const student = route.params?.student;
  const query = useDataExport(student);
  const { pendingCount, failedCount } = useSyncStatus();
  const title = text.title(student?.name);
  const summary = describeExport(query.dataExport, student?.name);
  useAnnouncement(query.dataExport ? summary.title : null);

  if (query.dataExport === undefined) {
    return (
      <TitledPage title={title}>
        {query.error ? (
          <RetryState
            title={text.errorTitle}
            message={text.errorMessage}
            onRetry={query.refresh}
          />
        ) : (
          <QueryFallback query={query} rowCount={2} rowHeight={220} />
        )}
      </TitledPage>
    );
  }

  return (
    <StepLayout
      title={title}
      onBack={navigation.goBack}
      footer={<ExportActions student={student} query={query} />}
    >
      <OnlineOnlyNotice />
      {!student && pendingCount + failedCount > 0 && (
        <Notice icon="cloud-upload-outline" message={text.unsent} />
      )}
      <DataSummary {...summary} labels={text.contents} />
    </StepLayout>
  );
}
