import { Group } from 'three';
import { ChunkMeshes } from '../../../src/components/viewport/ChunkMeshes';
import { createVoxelHull } from '../../../src/components/viewport/convexHulls';
import { createThumbnailCamera } from '../../../src/components/viewport/createThumbnailCamera';
import { createVoxelMaterial } from '../../../src/components/viewport/createVoxelMaterial';
import { createEmptyScene, serializeScene } from '../../../src/modeling/scene';
import { encodeVoxelRuns } from '../../../src/modeling/voxel/voxelRuns';
import { SEED_DESIGNS } from '../designs';
import { CLASS_WORK } from '../designs/classWork';
import { SEED_REMIXES } from '../designs/remixes';
import {
  drawCenteredGrid,
  STARTER_DESIGNS,
  STARTER_DIRECTORY,
  STARTER_EXPORT_SCALE,
} from '../starters';
import { drawGrid } from '../VoxelSketch';

/** An artwork that writes a design's scene file and its thumbnail. */
function defineVoxelArtwork(name, directory, createGrid, sceneFields) {
  return {
    name,
    directory,
    width: 512,
    height: 512,
    build() {
      const grid = createGrid();
      const scene = {
        ...createEmptyScene('blocker'),
        ...sceneFields,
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
        camera: createThumbnailCamera(createVoxelHull(grid)),
        sceneText: serializeScene(scene),
      };
    },
  };
}

export const VOXEL_DESIGN_ARTWORKS = [
  ...Object.entries(SEED_DESIGNS).map(([slug, drawDesign]) =>
    defineVoxelArtwork(slug, 'dev/seed/designs', () => drawGrid(drawDesign)),
  ),
  ...Object.entries(SEED_REMIXES).map(([slug, drawDesign]) =>
    defineVoxelArtwork(
      slug,
      'dev/seed/remixes',
      () => drawCenteredGrid(drawDesign),
      { exportScale: STARTER_EXPORT_SCALE },
    ),
  ),
  ...Object.entries(CLASS_WORK).map(([name, createGrid]) => ({
    ...defineVoxelArtwork(name, 'dev/seed/classWork', createGrid),
    paletteQuality: 40,
  })),
  ...Object.entries(STARTER_DESIGNS).map(([slug, drawDesign]) =>
    defineVoxelArtwork(
      slug,
      STARTER_DIRECTORY,
      () => drawCenteredGrid(drawDesign),
      { exportScale: STARTER_EXPORT_SCALE },
    ),
  ),
];
