import { useFrame, useThree } from '@react-three/fiber';
import { useLayoutEffect, useRef } from 'react';

import { ChunkMeshes } from './ChunkMeshes';
import { createVoxelMaterial } from './createVoxelMaterial';

/**
 * Draws a voxel grid in scene millimetres. Edits reach the screen without a React commit: each
 * requests a frame, and that frame remeshes the chunks that changed.
 *
 * With `highlightColor`, the grid is drawn in that colour over another model's identical voxels.
 * `palette` must keep its identity between renders.
 */
export function VoxelModel({ grid, palette, highlightColor }) {
  const groupRef = useRef(null);
  const chunkMeshesRef = useRef(null);
  const invalidate = useThree(state => state.invalidate);

  useLayoutEffect(() => {
    const material = createVoxelMaterial(palette, highlightColor);
    const chunkMeshes = new ChunkMeshes(groupRef.current, grid, material);
    chunkMeshes.remeshDirtyChunks();
    chunkMeshesRef.current = chunkMeshes;
    const unsubscribe = grid.subscribe(() => invalidate());
    invalidate();
    return () => {
      unsubscribe();
      chunkMeshesRef.current = null;
      chunkMeshes.dispose();
      material.dispose();
      invalidate();
    };
  }, [grid, palette, highlightColor, invalidate]);

  useFrame(() => chunkMeshesRef.current?.remeshDirtyChunks());

  return <group ref={groupRef} />;
}
