import { useRef } from 'react';
import { ApiError } from '../../api/ApiError';
import { downloadSignInCards } from '../../api/dashboard';
import { describeRequestFailure } from '../../api/describeRequestFailure';
import { showToast } from '../../components/toast';
import { useUserServices } from '../../hooks/useUserServices';
import { usePlatform } from '../../platform/PlatformContext';
import { strings } from '../../translations';

const text = strings.teaching.cards;

/**
 * Returns a function that downloads the class's cards and opens the system share sheet. It never
 * rejects. The file replaces the user's previous export, and must outlive the call: on Android the
 * receiving app reads it later.
 */
export function useSignInCardSharing(classId) {
  const { fileSystem, shareFile } = usePlatform();
  const services = useUserServices();
  const isRunningRef = useRef(false);

  async function writeAndShareFile() {
    const bytes = await downloadSignInCards(services.client, classId);
    const directory = `${fileSystem.cacheDirectory}/exports/${services.userId}`;
    const { fileName } = text;
    const path = `${directory}/${fileName}`;
    await fileSystem.removePath(directory);
    await fileSystem.makeDirectory(directory);
    await fileSystem.writeBytes(path, bytes);
    await shareFile({ path, fileName, mimeType: 'application/pdf' });
  }

  return async function shareCards() {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    showToast({ icon: 'printer', message: text.preparing });
    try {
      await writeAndShareFile();
    } catch (error) {
      showToast({
        type: 'error',
        message:
          error instanceof ApiError
            ? describeRequestFailure(error)
            : text.failed,
      });
    } finally {
      isRunningRef.current = false;
    }
  };
}
