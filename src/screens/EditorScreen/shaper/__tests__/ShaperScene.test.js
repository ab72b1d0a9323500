import { act, create } from '@react-three/test-renderer';
import { Profiler } from 'react';
import { Box3, Color } from 'three';
import {
  createShape,
  createShaperScene,
} from '../../../../../dev/modeling/sampleSolids';
import { createTestCamera } from '../../../../modeling/camera/__tests__/createTestCamera';
import { GestureArbiter } from '../../../../modeling/camera/GestureArbiter';
import { analyzePrint, runAllSteps } from '../../../../modeling/export';
import { ShaperDocument } from '../../../../modeling/solid/editing/ShaperDocument';
import { ShaperTool } from '../../../../modeling/solid/editing/ShaperTool';
import { colors } from '../../../../theme';
import { CutScheduler } from '../CutScheduler';
import { ShaperScene } from '../scene/ShaperScene';

const SHAPE_TYPES = ['cube', 'sphere', 'cylinder', 'cone', 'torus'];

test('dragging one of 200 shapes changes one matrix, builds no geometry and commits nothing', async () => {
  const nodes = Array.from({ length: 200 }, (_, index) =>
    createShape(
      SHAPE_TYPES[index % SHAPE_TYPES.length],
      [(index % 20) * -12, 4, Math.floor(index / 20) * -12],
      [8, 8, 8],
    ),
  );
  const document = new ShaperDocument(createShaperScene(nodes));
  document.selectNodes([nodes[0].id]);
  const camera = createTestCamera();
  camera.setPose({ ...camera.pose, target: [0, 4, 0], distance: 200 });
  const activeTool = new ShaperTool({
    document,
    camera,
    mode: 'move',
    isSnapping: true,
    handleArea: { min: { x: 0, y: 0 }, max: { x: 400, y: 800 } },
  });
  const arbiter = new GestureArbiter(camera);
  arbiter.setTool(activeTool);
  const cuts = new CutScheduler(document, jest.fn());
  cuts.start();
  const onCommit = jest.fn();
  const renderer = await create(
    <Profiler id="scene" onRender={onCommit}>
      <ShaperScene document={document} tools={{ activeTool, cuts }} />
    </Profiler>,
  );
  const describeMeshes = () =>
    renderer.scene.instance.getObjectByName('solids').children.map(mesh => ({
      geometryId: mesh.geometry.id,
      bufferVersion: mesh.geometry.attributes.position.version,
      x: mesh.matrix.elements[12],
    }));
  const [dragged, ...others] = describeMeshes();
  const createTouches = x => [{ id: 0, ...camera.projectPoint([x, 8, 0]) }];
  onCommit.mockClear();

  await act(async () => {
    arbiter.handleTouchesDown(createTouches(0));
    [5, 10, 15].forEach(x => arbiter.handleTouchesMove(createTouches(x)));
  });
  await renderer.advanceFrames(1, 0.016);

  expect(others).toHaveLength(199);
  expect(describeMeshes()).toEqual([{ ...dragged, x: 15 }, ...others]);
  expect(onCommit).not.toHaveBeenCalled();

  await act(async () => arbiter.handleTouchesUp(createTouches(15)));
  expect(describeMeshes()).toEqual([{ ...dragged, x: 15 }, ...others]);
});

test('the loose parts of a print analysis are highlighted', async () => {
  const scene = createShaperScene([
    createShape('cube', [0, 10, 0], [20, 20, 20]),
    createShape('cube', [30, 2, 0], [4, 4, 4]),
  ]);
  const document = new ShaperDocument(scene);
  const cuts = new CutScheduler(document, jest.fn());
  const renderer = await create(
    <ShaperScene
      document={document}
      tools={{ cuts, isModelPresented: true }}
      looseParts={runAllSteps(analyzePrint(scene)).looseParts}
    />,
  );

  const highlightedBox = new Box3();
  renderer.scene.instance.traverse(object => {
    if (object.material?.color?.equals(new Color(colors.looseParts))) {
      highlightedBox.expandByObject(object);
    }
  });
  expect(highlightedBox.min.toArray()).toEqual([28, 0, -2]);
});
