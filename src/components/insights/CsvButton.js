import { downloadStudentTable } from '../../api/insights';
import { useDownloadSharing } from '../../hooks/useDownloadSharing';
import { createFileStem } from '../../services/export/createExportFileName';
import { strings } from '../../translations';
import { Button } from '../Button';

const text = strings.insights.csv;

export function CsvButton({ schoolClass }) {
  const { isSharing, shareDownload } = useDownloadSharing({
    downloadBytes: client => downloadStudentTable(client, schoolClass.id),
    fileName: `${createFileStem(schoolClass.name)}-${text.fileSuffix}`,
    mimeType: 'text/csv',
    failureMessage: text.failed,
  });
  return (
    <Button
      icon="table-arrow-down"
      label={text.action}
      isLoading={isSharing}
      onPress={shareDownload}
    />
  );
}
