import { create } from '@react-three/test-renderer';
import { Vector3 } from 'three';
import { CameraRig } from '../../../components/viewport/CameraRig';
import { createTestCamera } from '../../../modeling/camera/__tests__/createTestCamera';
import { projectPoint } from '../../../modeling/camera/orbitCamera';
import { createEmptyScene } from '../../../modeling/scene';
import { createBlockerTool } from '../../../modeling/voxel/tools';
import { VoxelDocument } from '../../../modeling/voxel/VoxelDocument';
import { BlockerScene } from '../blocker/BlockerScene';
import { writeFootprint } from '../blocker/writeFootprint';
import { ObservableTool } from '../ObservableTool';

function createDownwardRay(x, z) {
  return { origin: [x + 0.5, 50, z + 0.5], direction: [0, -1, 0] };
}

async function renderScene({ isMirrored = false } = {}) {
  const document = new VoxelDocument(createEmptyScene('blocker'));
  const activeTool = new ObservableTool(
    createBlockerTool('place', document, { isMirrored }),
  );
  const tools = { activeTool, toolId: 'place', colorIndex: 1, isMirrored };
  const camera = createTestCamera();
  const renderer = await create(
    <>
      <CameraRig camera={camera} />
      <BlockerScene document={document} tools={tools} looseParts={null} />
    </>,
  );
  async function listVisibleObjects(name) {
    await renderer.advanceFrames(1, 0.016);
    return renderer.scene.instance
      .getObjectsByProperty('name', name)
      .filter(object => object.visible);
  }
  return { activeTool, camera, renderer, listVisibleObjects };
}

test('the rendered camera agrees with the camera that casts rays', async () => {
  const { camera, renderer } = await renderScene();
  camera.setPose({ ...camera.pose, yaw: 2.2, pitch: 0.9, screenOffsetY: -70 });
  const threeCamera = renderer.scene.instance.__r3f.root.getState().camera;
  threeCamera.updateMatrixWorld();
  const { x, y } = new Vector3(28, 17, 37).project(threeCamera);
  const expected = projectPoint(camera.pose, camera.size, [28, 17, 37]);
  expect(((x + 1) / 2) * camera.size.width).toBeCloseTo(expected.x);
  expect(((1 - y) / 2) * camera.size.height).toBeCloseTo(expected.y);
});

test('the target cell and its reflection are previewed only during a stroke', async () => {
  const { activeTool, listVisibleObjects } = await renderScene({
    isMirrored: true,
  });
  activeTool.beginStroke(createDownwardRay(29, 30));
  const previews = await listVisibleObjects('targetPreview');
  expect(previews.map(mesh => mesh.position.x)).toEqual([29.5, 34.5]);
  activeTool.endStroke();
  expect(await listVisibleObjects('targetPreview')).toEqual([]);
});

test('the build plate grows with the model', async () => {
  const { activeTool, listVisibleObjects } = await renderScene();
  const [plate] = await listVisibleObjects('buildPlate');
  const initialWidth = plate.scale.x;
  activeTool.beginStroke(createDownwardRay(37, 32));
  await listVisibleObjects('buildPlate');
  expect(plate.scale.x - initialWidth).toBeCloseTo(3);
});

test('the footprint marks exactly the columns that hold a voxel', () => {
  const { grid } = new VoxelDocument(createEmptyScene('blocker'));
  grid.setVoxel(63, 40, 2, 1);
  grid.setVoxel(17, 0, 63, 1);
  const texels = new Uint8Array(64 * 64).fill(9);
  writeFootprint(grid, texels);
  expect([...texels.keys()].filter(index => texels[index])).toEqual([
    63 + 2 * 64,
    17 + 63 * 64,
  ]);
});
