import { useQuery } from '@tanstack/react-query';
import { isRefusal } from '../../api/ApiError';
import { getSharedSceneQuery } from '../../api/sharedScene';
import { useUserServices } from '../../hooks/useUserServices';
import { parseScene, SceneError } from '../../modeling/scene';
import { decodeVoxelRuns } from '../../modeling/voxel/voxelRuns';

function decodeModel(text) {
  const { palette, voxelRuns } = parseScene(text);
  const grid = decodeVoxelRuns(voxelRuns);
  const bounds = grid.getBounds();
  if (!bounds) {
    throw new SceneError('scene_invalid', 'voxelRuns must not be empty');
  }
  return { grid, palette, bounds };
}

/** Downloads and decodes the scene at `scenePath`. `error` is an ApiError or a SceneError. */
export function useSharedScene(scenePath) {
  const query = useQuery({
    ...getSharedSceneQuery(useUserServices(), scenePath),
    select: decodeModel,
    structuralSharing: false,
  });
  const { error } = query;
  return {
    model: query.data,
    error,
    canRetry: !(error instanceof SceneError || isRefusal(error)),
    retry: () => query.refetch(),
  };
}
