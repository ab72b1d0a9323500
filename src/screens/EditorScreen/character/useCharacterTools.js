import { useLayoutEffect, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { useCurrentUser } from '../../../hooks/useCurrentUser';
import {
  getAccessoryView,
  getCategoryView,
  getFramingBounds,
  VIEWS,
} from './characterCamera';

/** Holds the open category, and moves the camera to whatever a choice changes. */
export function useCharacterTools(
  document,
  { camera, frameBounds, isModelPresented },
) {
  const [kind, setKind] = useState('body');
  const level = useCurrentUser()?.level ?? 1;
  const isMotionReduced = useReducedMotion();

  useLayoutEffect(
    () => camera.setPose({ ...camera.pose, ...VIEWS.whole.angles }),
    [camera],
  );

  /** Without `shouldTurn`, the angle that the user has orbited to is kept. */
  function showView(view, { shouldTurn }) {
    if (shouldTurn) {
      camera.animateTo(view.angles);
    }
    frameBounds(getFramingBounds(document, view));
  }

  return {
    activeTool: null,
    kind,
    level,
    isAnimated: !isMotionReduced && !isModelPresented,
    selectCategory(newKind) {
      setKind(newKind);
      showView(getCategoryView(newKind), { shouldTurn: true });
    },
    choosePart(partId) {
      const isAccessory = kind === 'accessories';
      document.choosePart(kind, partId);
      showView(isAccessory ? getAccessoryView(partId) : getCategoryView(kind), {
        shouldTurn: isAccessory,
      });
    },
    randomize() {
      document.randomize(level);
      showView(VIEWS.whole, { shouldTurn: true });
    },
  };
}
