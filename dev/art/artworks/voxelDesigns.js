import { Group } from 'three';
import { ChunkMeshes } from '../../../src/components/viewport/ChunkMeshes';
import { createThumbnailCamera } from '../../../src/components/viewport/createThumbnailCamera';
import { createVoxelMaterial } from '../../../src/components/viewport/createVoxelMaterial';
import { createEmptyScene, serializeScene } from '../../../src/modeling/scene';
import { encodeVoxelRuns } from '../../../src/modeling/voxel/voxelRuns';
import { SEED_DESIGNS } from '../designs';
import { drawGrid } from '../VoxelSketch';

/** An artwork that writes a design's scene file and its thumbnail. */
export function defineVoxelArtwork(name, directory, drawDesign) {
  return {
    name,
    directory,
    width: 512,
    height: 512,
    build() {
      const grid = drawGrid(drawDesign);
      const scene = {
        ...createEmptyScene('blocker'),
        voxelRuns: encodeVoxelRuns(grid),
      };
      const root = new Group();
      new ChunkMeshes(
        root,
        grid,
        createVoxelMaterial(scene.palette),
      ).remeshDirtyChunks();
      return {
        root,
        camera: createThumbnailCamera(grid),
        sceneText: serializeScene(scene),
      };
    },
  };
}

export const VOXEL_DESIGN_ARTWORKS = Object.entries(SEED_DESIGNS).map(
  ([slug, drawDesign]) =>
    defineVoxelArtwork(slug, 'dev/seed/designs', drawDesign),
);
