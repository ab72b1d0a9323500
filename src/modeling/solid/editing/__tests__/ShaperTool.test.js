import { Vector3 } from 'three';
import {
  createHole,
  createShape,
  createShaperScene,
} from '../../../../../dev/modeling/sampleSolids';
import { createTestCamera } from '../../../camera/__tests__/createTestCamera';
import { GestureArbiter } from '../../../camera/GestureArbiter';
import { getNodeBounds } from '../../nodeTransform';
import { RING_RADIUS_PT, UNIFORM_HANDLE_INDEX } from '../handles';
import { ScreenProjection } from '../ScreenProjection';
import { ShaperDocument } from '../ShaperDocument';
import { ShaperTool } from '../ShaperTool';

const HANDLE_AREA = { min: { x: 20, y: 20 }, max: { x: 380, y: 780 } };
const SKY_POINT = { x: 30, y: 30 };
const CUBE_TOP = [0, 20, 0];

const createCube = () => createShape('cube', [0, 10, 0], [20, 20, 20]);

function setUpTool({ nodes = [createCube()], pose, ...toolOptions } = {}) {
  const document = new ShaperDocument(createShaperScene(nodes));
  const camera = createTestCamera();
  camera.setPose({
    ...camera.pose,
    target: [0, 10, 0],
    distance: 260,
    ...pose,
  });
  const tool = new ShaperTool({
    document,
    camera,
    mode: 'move',
    isSnapping: true,
    handleArea: HANDLE_AREA,
    ...toolOptions,
  });
  const arbiter = new GestureArbiter(camera);
  arbiter.setTool(tool);
  const createTouches = ({ x, y }) => [{ id: 0, x, y }];
  const pressPoint = point => arbiter.handleTouchesDown(createTouches(point));
  const movePointer = point => arbiter.handleTouchesMove(createTouches(point));
  const releasePointer = () => arbiter.handleTouchesUp([{ id: 0 }]);
  function dragPointer(from, ...points) {
    pressPoint(from);
    points.forEach(movePointer);
    releasePointer();
  }
  function dragHandle(index, distance) {
    const { point, screenDirection, pointsPerUnit } = tool
      .listHandles()
      .find(handle => handle.index === index);
    dragPointer(
      point,
      point.clone().addScaledVector(screenDirection, distance * pointsPerUnit),
    );
  }
  return {
    document,
    camera,
    tool,
    arbiter,
    project: point => camera.projectPoint(point),
    pressPoint,
    movePointer,
    releasePointer,
    dragPointer,
    dragHandle,
  };
}

function setUpSelected(options) {
  const context = setUpTool(options);
  context.document.selectNodes(context.document.nodes.map(({ id }) => id));
  return context;
}

describe('selecting', () => {
  test('a tap selects the nearest shape and records no undo step', () => {
    const nodes = [createCube(), createShape('sphere', [0, 24, 0], [8, 8, 8])];
    const { document, dragPointer, project } = setUpTool({ nodes });
    dragPointer(project([0, 24, 0]));
    expect(document.selectedIds).toEqual([nodes[1].id]);
    expect(document.canUndo()).toBe(false);
  });

  test('a tap on the sky clears the selection, and an orbit keeps it', () => {
    const { document, dragPointer } = setUpSelected();
    dragPointer(SKY_POINT, { x: 90, y: 30 });
    expect(document.selectedIds).toHaveLength(1);
    dragPointer(SKY_POINT);
    expect(document.selectedIds).toEqual([]);
  });

  test('in multi-select mode each tap toggles one shape', () => {
    const nodes = [
      createCube(),
      createShape('cone', [30, 10, 0], [20, 20, 20]),
    ];
    const { document, dragPointer, project } = setUpTool({
      nodes,
      mode: 'multiSelect',
    });
    dragPointer(project(CUBE_TOP));
    dragPointer(project([30, 8, 0]));
    expect(document.selectedIds).toHaveLength(2);
    dragPointer(project(CUBE_TOP));
    expect(document.selectedIds).toEqual([nodes[1].id]);
  });

  test('a tap through the middle of a torus selects it', () => {
    const nodes = [createShape('torus', [0, 2.5, 0], [20, 5, 20])];
    const { document, dragPointer, project } = setUpTool({
      nodes,
      pose: { pitch: Math.PI / 2 },
    });
    dragPointer(project([0, 2.5, 0]));
    expect(document.selectedIds).toEqual([nodes[0].id]);
  });

  test('a selected hole can be dragged while it is inside a solid', () => {
    const nodes = [createCube(), createHole('sphere', [0, 10, 0], [6, 6, 6])];
    const { document, dragPointer, project } = setUpTool({ nodes });
    document.selectNodes([nodes[1].id]);
    dragPointer(project([0, 10, 0]), project([5, 10, 0]));
    expect(document.nodes.map(node => node.positionMm[0])).toEqual([0, 5]);
  });
});

describe('moving', () => {
  test('a drag slides a shape along the workplane in one undo step', () => {
    const { document, dragPointer, project } = setUpTool();
    dragPointer(
      project(CUBE_TOP),
      project([4, 20, 0]),
      project([12.3, 20, -6.8]),
    );
    expect(document.nodes[0].positionMm).toEqual([12, 10, -7]);
    document.undo();
    expect(document.nodes[0].positionMm).toEqual([0, 10, 0]);
    expect(document.canUndo()).toBe(false);
  });

  test('without snapping it keeps fractions of a millimetre', () => {
    const { document, dragPointer, project } = setUpTool({ isSnapping: false });
    dragPointer(project(CUBE_TOP), project([12.3, 20, -6.8]));
    expect(document.nodes[0].positionMm).toEqual([12.3, 10, -6.8]);
  });

  test('in a side view it moves up and across', () => {
    const { document, dragPointer, project } = setUpTool({
      pose: { yaw: 0, pitch: 0 },
    });
    dragPointer(project([0, 10, 10]), project([6, 15, 10]));
    expect(document.nodes[0].positionMm).toEqual([6, 15, 0]);
  });

  test('the vertical handle lifts every selected shape', () => {
    const nodes = [createCube(), createShape('cube', [25, 2, 0], [4, 4, 4])];
    const { document, dragHandle } = setUpSelected({ nodes });
    dragHandle(1, 7.2);
    expect(document.nodes.map(node => node.positionMm[1])).toEqual([17, 9]);
  });

  test('a save in mid-drag leaves the drag out', () => {
    const { document, pressPoint, movePointer, project } = setUpTool();
    pressPoint(project(CUBE_TOP));
    movePointer(project([15, 20, 0]));
    expect(document.getVisibleNodes()[0].positionMm[0]).toBe(15);
    expect(document.toScene().nodes[0].positionMm[0]).toBe(0);
  });

  test('a drag back to the start records no undo step', () => {
    const { document, dragPointer, project } = setUpTool();
    dragPointer(project(CUBE_TOP), project([15, 20, 0]), project(CUBE_TOP));
    expect(document.canUndo()).toBe(false);
  });

  test('a second finger rolls a short drag back', () => {
    const { document, arbiter, pressPoint, movePointer, project } = setUpTool();
    pressPoint(project(CUBE_TOP));
    movePointer(project([5, 20, 0]));
    arbiter.handleTouchesDown([{ id: 1, ...SKY_POINT }]);
    expect(document.getVisibleNodes()[0].positionMm).toEqual([0, 10, 0]);
    expect(document.selectedIds).toEqual([]);
  });

  test('an undo in mid-drag abandons the drag', () => {
    const { document, project, ...pointer } = setUpTool();
    pointer.dragPointer(project(CUBE_TOP), project([5, 20, 0]));
    pointer.pressPoint(project([5, 20, 0]));
    pointer.movePointer(project([15, 20, 0]));
    document.undo();
    pointer.movePointer(project([20, 20, 0]));
    pointer.releasePointer();
    expect(document.getVisibleNodes()[0].positionMm).toEqual([0, 10, 0]);
  });
});

describe('resizing', () => {
  test('an axis handle keeps the opposite face still', () => {
    const { document, dragHandle } = setUpSelected({ mode: 'resize' });
    dragHandle(0, 10.2);
    expect(getNodeBounds(document.nodes[0])).toEqual({
      min: [-10, 0, -10],
      max: [20, 20, 10],
    });
  });

  test('a drag past the opposite face stops at one step', () => {
    const { document, dragHandle } = setUpSelected({ mode: 'resize' });
    dragHandle(1, -50);
    expect(document.nodes[0].sizeMm).toEqual([20, 1, 20]);
  });

  test('the height handle of flat text changes its thickness', () => {
    const fields = { text: 'Zoë', rotationDeg: [-90, 0, 0] };
    const nodes = [createShape('text', [0, 1, 0], [30, 12, 2], fields)];
    const { document, dragHandle } = setUpSelected({ nodes, mode: 'resize' });
    dragHandle(1, 4);
    expect(document.nodes[0].sizeMm).toEqual([30, 12, 6]);
  });

  test('the uniform handle keeps the proportions and the base', () => {
    const nodes = [createShape('cube', [0, 5, 0], [20, 10, 4])];
    const { document, dragHandle } = setUpSelected({ nodes, mode: 'resize' });
    dragHandle(UNIFORM_HANDLE_INDEX, 10);
    expect(document.nodes[0]).toMatchObject({
      sizeMm: [30, 15, 6],
      positionMm: [0, 7.5, 0],
    });
  });
});

describe('rotating', () => {
  test.each([
    [true, 45],
    [false, 41],
  ])(
    'with isSnapping %s, 41° round the ring gives %d°',
    (isSnapping, angle) => {
      const { document, camera, tool, dragPointer, project } = setUpSelected({
        mode: 'rotate',
        isSnapping,
      });
      const center = new Vector3(0, 10, 0);
      const radius =
        RING_RADIUS_PT / new ScreenProjection(camera).getPointsPerMm(center);
      const end = new Vector3(1, 0, 1)
        .setLength(radius)
        .applyAxisAngle(new Vector3(0, 1, 0), (41 * Math.PI) / 180)
        .add(center);
      dragPointer(tool.listHandles()[1].point, project(end.toArray()));
      expect(document.nodes[0].rotationDeg).toEqual([0, angle, 0]);
    },
  );

  test('an edge-on ring turns with a straight drag', () => {
    const { document, dragHandle } = setUpSelected({
      mode: 'rotate',
      pose: { yaw: 0, pitch: 0 },
    });
    dragHandle(0, Math.PI / 6);
    expect(document.nodes[0].rotationDeg).toEqual([30, 0, 0]);
  });
});

test('a handle moves out from under the view cube', () => {
  const corner = { x: 250, y: 390 };
  const { tool } = setUpSelected({
    mode: 'resize',
    handleArea: { ...HANDLE_AREA, corner },
  });
  expect(tool.listHandles()[UNIFORM_HANDLE_INDEX].point.x).toBe(corner.x);
});

describe.each(['move', 'resize', 'rotate'])('%s handles', mode => {
  test.each([
    ['a 1 mm shape', [0, 10, 0]],
    ['a shape that is off the screen', [90, 10, -60]],
  ])('of %s are a finger apart', (_, positionMm) => {
    const nodes = [createShape('cube', positionMm, [1, 1, 1])];
    const points = setUpSelected({ nodes, mode })
      .tool.listHandles()
      .map(handle => handle.point);
    const distances = points.flatMap((point, index) =>
      points.slice(index + 1).map(other => point.distanceTo(other)),
    );
    expect(Math.min(...distances)).toBeGreaterThanOrEqual(48);
  });

  test('of a shape wider than the screen stay in reach', () => {
    const nodes = [createShape('cube', [0, 10, 0], [150, 20, 150])];
    const handles = setUpSelected({ nodes, mode }).tool.listHandles();
    const xs = handles.map(({ point }) => point.x);
    expect(Math.min(...xs)).toBeGreaterThanOrEqual(HANDLE_AREA.min.x);
    expect(Math.max(...xs)).toBeLessThanOrEqual(HANDLE_AREA.max.x);
  });
});
