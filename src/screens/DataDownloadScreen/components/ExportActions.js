import { Button } from '../../../components/Button';
import { ExportProgress } from '../../../components/ExportProgress';
import { JobProgress } from '../../../components/privacy/JobProgress';
import { strings } from '../../../translations';
import { useArchiveSharing } from '../useArchiveSharing';

const text = strings.privacy.download;

/** `query` is the result of `useDataExport`. */
export function ExportActions({ student, query }) {
  const { dataExport, isRequesting, requestExport, refresh } = query;
  const { progress, shareArchive, cancelDownload } = useArchiveSharing({
    student,
    dataExport,
    onExpired: refresh,
  });

  if (progress !== null) {
    return (
      <ExportProgress
        label={text.downloading}
        progress={progress}
        onCancel={cancelDownload}
      />
    );
  }
  if (dataExport?.status === 'preparing') {
    return <JobProgress label={text.preparing} percent={dataExport.percent} />;
  }
  const isReady = dataExport?.status === 'ready';
  return (
    <>
      {isReady && (
        <Button icon="download" label={text.save} onPress={shareArchive} />
      )}
      <Button
        variant={isReady ? 'secondary' : 'primary'}
        icon="package-variant-closed"
        label={isReady ? text.restart : text.start}
        isLoading={isRequesting}
        onPress={requestExport}
      />
    </>
  );
}
