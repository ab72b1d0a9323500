import { useMemo } from 'react';
import { useSteps } from '../../hooks/useSteps';
import { createDisplayModel } from './displayModels';

/** `model` is null while `scene` is missing or its holes are being cut. */
export function useDisplayModel(scene, { canSkipCuts } = {}) {
  const createSteps = useMemo(
    () => (scene ? () => createDisplayModel(scene, { canSkipCuts }) : null),
    [canSkipCuts, scene],
  );
  const { result, error } = useSteps(createSteps);
  return { model: result, error };
}
