import { downloadSignInCards } from '../../api/dashboard';
import { showToast } from '../../components/toast';
import { useDownloadSharing } from '../../hooks/useDownloadSharing';
import { strings } from '../../translations';

const text = strings.teaching.cards;

/** Returns a function that downloads the class's cards and opens the system share sheet. It never rejects. */
export function useSignInCardSharing(classId) {
  const { shareDownload } = useDownloadSharing({
    downloadBytes(client) {
      showToast({ icon: 'printer', message: text.preparing });
      return downloadSignInCards(client, classId);
    },
    fileName: text.fileName,
    mimeType: 'application/pdf',
    failureMessage: text.failed,
  });
  return shareDownload;
}
