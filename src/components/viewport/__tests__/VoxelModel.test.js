import { create } from '@react-three/test-renderer';
import { Profiler } from 'react';
import { Box3 } from 'three';

import { createGridFromCells } from '../../../../dev/modeling/sampleGrids';
import { DEFAULT_PALETTE } from '../../../modeling/voxel/palette';
import { VoxelModel } from '../VoxelModel';

async function renderModel() {
  const grid = createGridFromCells([
    [5, 5, 5],
    [6, 5, 5, 2],
    [40, 5, 5],
  ]);
  const onRender = jest.fn();
  const renderer = await create(
    <Profiler id="model" onRender={onRender}>
      <VoxelModel grid={grid} palette={DEFAULT_PALETTE} />
    </Profiler>,
  );
  const getMeshes = () =>
    renderer.scene.instance.getObjectsByProperty('isMesh', true);
  return { grid, renderer, getMeshes, onRender };
}

test('each non-empty chunk is one mesh with one material', async () => {
  const { getMeshes } = await renderModel();
  expect(getMeshes().map(mesh => mesh.material.type)).toEqual([
    'MeshLambertMaterial',
    'MeshLambertMaterial',
  ]);
});

test('the meshes measure the same as the grid', async () => {
  const { grid, renderer } = await renderModel();
  const { min, max } = new Box3().setFromObject(renderer.scene.instance);
  expect({ min: min.toArray(), max: max.toArray() }).toEqual(grid.getBounds());
});

test('an edit remeshes only its chunk, without a React commit', async () => {
  const { grid, renderer, getMeshes, onRender } = await renderModel();
  const [editedMesh, otherMesh] = getMeshes();
  onRender.mockClear();
  grid.setVoxel(5, 6, 5, 3);
  await renderer.advanceFrames(1, 0);
  expect(getMeshes()).toHaveLength(2);
  expect(getMeshes().includes(otherMesh)).toBe(true);
  expect(getMeshes().includes(editedMesh)).toBe(false);
  expect(onRender).not.toHaveBeenCalled();
});

test('geometry is freed when its chunk empties and on unmount', async () => {
  const { grid, renderer, getMeshes } = await renderModel();
  const onDispose = jest.fn();
  getMeshes().forEach(mesh =>
    mesh.geometry.addEventListener('dispose', onDispose),
  );
  grid.setVoxel(40, 5, 5, 0);
  await renderer.advanceFrames(1, 0);
  expect(onDispose).toHaveBeenCalledTimes(1);
  await renderer.unmount();
  expect(onDispose).toHaveBeenCalledTimes(2);
  expect(grid.listeners.size).toBe(0);
});
