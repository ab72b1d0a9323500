import { useNavigation } from '@react-navigation/native';
import { useDispatch } from 'react-redux';
import { v4 as createUuid } from 'uuid';
import { findUnusedTitle } from '../components/library/findUnusedTitle';
import { showToast } from '../components/toast';
import { findChallengeDesign } from '../services/challenges/challengeView';
import {
  challengeDraftChanged,
  challengeDraftsPruned,
} from '../state/challengeDraftsSlice';
import { strings } from '../translations';
import { useDesignLibrary } from './useDesignLibrary';
import { useDesigns } from './useDesigns';
import { useUserServices } from './useUserServices';

function getEditorParams({ id, module, challengeId }) {
  return {
    designId: id,
    module,
    isNew: false,
    ...(challengeId && { challengeId }),
  };
}

/**
 * Opens the editor above the Workshop, so that closing it shows the saved design. A challenge
 * opens it above the current screen instead.
 */
export function useEditorNavigation() {
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const services = useUserServices();
  const library = useDesignLibrary();
  const { designs } = useDesigns();

  function openEditor(params) {
    navigation.navigate('Tabs', { screen: 'Workshop' }, { pop: true });
    navigation.navigate('Editor', params);
  }

  /** Explains the design limit if it has been reached. */
  function checkCanCreateDesign() {
    try {
      library.assertCanCreateDesign();
      return true;
    } catch (error) {
      showToast({ type: 'error', message: error.userMessage });
      return false;
    }
  }

  /** `params` are further editor parameters, such as `initialToolId`. */
  function startDesign(module, params) {
    if (checkCanCreateDesign()) {
      const title = findUnusedTitle(designs, strings.workshop.defaultTitle);
      openEditor({
        designId: createUuid(),
        module,
        isNew: true,
        title,
        ...params,
      });
    }
  }

  /** Reopens the challenge's design, or starts one that is named after the challenge. */
  function startChallenge(challenge, { ideaId = null } = {}) {
    const design = findChallengeDesign(challenge, designs);
    if (!design && !checkCanCreateDesign()) {
      return;
    }
    const { userId } = services;
    const { id: challengeId, module, title } = challenge;
    const designId = design?.id ?? createUuid();
    if (services.getLoadState().isLoaded) {
      dispatch(
        challengeDraftsPruned({
          userId,
          keptDesignIds: designs.map(({ id }) => id),
        }),
      );
    }
    if (ideaId) {
      dispatch(
        challengeDraftChanged({ userId, designId, changes: { ideaId } }),
      );
    }
    navigation.navigate(
      'Editor',
      design
        ? { ...getEditorParams(design), challengeId }
        : { designId, module, isNew: true, title, challengeId },
    );
  }

  function openDesign(design) {
    openEditor(getEditorParams(design));
  }

  return { startDesign, startChallenge, openDesign };
}
