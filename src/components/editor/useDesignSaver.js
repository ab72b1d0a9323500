import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { showToast } from '../toast';
import { strings } from '../../translations';
import { DesignSaver } from './DesignSaver';

export const AUTOSAVE_INTERVAL_MS = 10000;

/**
 * Autosaves locally, and saves and queues the upload when the app leaves the
 * foreground or the editor unmounts. A 401 unmounts it with no navigation event.
 */
export function useDesignSaver(library, design, document) {
  const [saver] = useState(
    () => new DesignSaver({ library, design, document }),
  );

  useEffect(() => {
    const intervalId = setInterval(
      () => saver.save({ shouldUpload: false }),
      AUTOSAVE_INTERVAL_MS,
    );
    // iOS reports only `inactive` in the app switcher, from which the app can be killed.
    const subscription = AppState.addEventListener('change', appState => {
      if (appState !== 'active') {
        saver.save({ shouldUpload: true });
      }
    });
    return () => {
      clearInterval(intervalId);
      subscription.remove();
      saver.close().then(isSaved => {
        if (!isSaved) {
          showToast({
            type: 'error',
            message: strings.editor.saveFailure.changesLost,
          });
        }
      });
    };
  }, [saver]);

  return saver;
}
