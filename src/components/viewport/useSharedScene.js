import { useQuery } from '@tanstack/react-query';
import { isRefusal } from '../../api/ApiError';
import { getSharedSceneQuery } from '../../api/sharedScene';
import { useUserServices } from '../../hooks/useUserServices';
import { parseScene, SceneError } from '../../modeling/scene';
import { useDisplayModel } from './useDisplayModel';

/** Downloads the scene at `scenePath` and prepares it for drawing. */
export function useSharedScene(scenePath) {
  const query = useQuery({
    ...getSharedSceneQuery(useUserServices(), scenePath),
    select: parseScene,
    structuralSharing: false,
  });
  const { model, error: modelError } = useDisplayModel(query.data);
  return {
    model,
    error: query.error ?? modelError,
    canRetry: !(
      modelError ||
      query.error instanceof SceneError ||
      isRefusal(query.error)
    ),
    retry: () => query.refetch(),
  };
}
