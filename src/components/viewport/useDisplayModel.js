import { useMemo } from 'react';
import { useSteps } from '../../hooks/useSteps';
import { createDisplayModel } from './displayModels';

/** `model` is null while `scene` is missing or its holes are being cut. */
export function useDisplayModel(scene) {
  const createSteps = useMemo(
    () => (scene ? () => createDisplayModel(scene) : null),
    [scene],
  );
  const { result, error } = useSteps(createSteps);
  return { model: result, error };
}
