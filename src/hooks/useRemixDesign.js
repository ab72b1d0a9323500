import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';
import { showToast } from '../components/toast';
import { strings } from '../translations';
import { useEditorNavigation } from './useEditorNavigation';
import { useUserServices } from './useUserServices';

/**
 * Returns `remixDesign(card)`, which copies a shared design into the Workshop and opens it. It
 * shows its own error toast, never rejects, and resolves with whether a remix was made.
 */
export function useRemixDesign() {
  const services = useUserServices();
  const navigation = useNavigation();
  const { openDesign } = useEditorNavigation();
  const isRunningRef = useRef(false);

  return async function remixDesign(card) {
    if (isRunningRef.current) {
      return false;
    }
    isRunningRef.current = true;
    try {
      const design = await services.createRemix(card.id);
      showToast({ type: 'success', message: strings.share.remixStarted });
      // A user who has left during the request finds the remix in the Workshop.
      if (navigation.isFocused()) {
        openDesign(design);
      }
      return true;
    } catch (error) {
      showToast({
        type: 'error',
        message: error.userMessage ?? strings.common.unexpectedError,
      });
      return false;
    } finally {
      isRunningRef.current = false;
    }
  };
}
