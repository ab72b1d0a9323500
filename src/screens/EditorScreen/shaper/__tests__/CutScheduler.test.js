import { Vector3 } from 'three';
import {
  createGroup,
  createHole,
  createShape,
  createShaperScene,
} from '../../../../../dev/modeling/sampleSolids';
import { ShaperDocument } from '../../../../modeling/solid/editing/ShaperDocument';
import { translateNode } from '../../../../modeling/solid/editing/transforms';
import { CutScheduler } from '../CutScheduler';
import { listEditorParts } from '../scene/listEditorParts';

function createDrilledNodes() {
  return [
    createShape('cube', [0, 2, 0], [20, 4, 20], { color: '#F0484F' }),
    createShape('cube', [0, 6, 0], [10, 4, 10], { color: '#FFD23F' }),
    createHole('cube', [0, 4, 0], [4, 20, 4]),
  ];
}

function startScheduler(nodes, saveDesign = jest.fn(async () => true)) {
  const document = new ShaperDocument(createShaperScene(nodes));
  const cuts = new CutScheduler(document, saveDesign);
  cuts.start();
  const listParts = () =>
    listEditorParts(document, cuts, { isSelectionVisible: true });
  return { document, cuts, saveDesign, listParts };
}

function waitUntilIdle(cuts) {
  return new Promise(resolve => {
    const resolveIfIdle = () => cuts.getProgress() === null && resolve();
    cuts.subscribe(resolveIfIdle);
    resolveIfIdle();
  });
}

const moveRight = node => translateNode(node, new Vector3(5, 0, 0));

test('an ungrouped hole stays translucent until the cut is shown', async () => {
  const { cuts, listParts } = startScheduler(createDrilledNodes());
  expect(cuts.getProgress()).toBeNull();
  expect(listParts().holes).toHaveLength(1);

  cuts.setSceneCutEnabled(true);
  await waitUntilIdle(cuts);

  expect(listParts().holes).toEqual([]);
}, 60000);

test("a group is cut, and keeps each shape's colour", async () => {
  const { cuts, listParts } = startScheduler([
    createGroup(createDrilledNodes()),
  ]);
  await waitUntilIdle(cuts);

  const { solids, holes } = listParts();
  expect(solids.map(part => part.color)).toEqual(['#F0484F', '#FFD23F']);
  expect(holes).toEqual([]);
});

test('moving a cut group reuses its meshes', async () => {
  const group = createGroup(createDrilledNodes());
  const { document, cuts, listParts } = startScheduler([group]);
  await waitUntilIdle(cuts);
  const [before] = listParts().solids;

  document.commitEdit({ nodes: [moveRight(group)] });

  const [after] = listParts().solids;
  expect(cuts.getProgress()).toBeNull();
  expect(after.mesh).toBe(before.mesh);
  expect(after.matrix.elements[12] - before.matrix.elements[12]).toBe(5);
});

test('no cut starts until the design is saved', async () => {
  let finishSave;
  const save = new Promise(resolve => {
    finishSave = resolve;
  });
  const group = createGroup(createDrilledNodes());
  const { cuts } = startScheduler([group], () => save);
  await new Promise(resolve => setTimeout(resolve, 50));
  expect(cuts.getParts(group.children)).toBeUndefined();

  finishSave();
  await waitUntilIdle(cuts);

  expect(cuts.getParts(group.children)).toHaveLength(2);
});

test('a drag stops a running cut, and its end starts the next', () => {
  const nodes = createDrilledNodes();
  const { document, cuts } = startScheduler(nodes);
  cuts.setSceneCutEnabled(true);

  document.setPreview([moveRight(nodes[2])]);
  expect(cuts.getProgress()).toBeNull();

  document.commitEdit({ nodes: document.getVisibleNodes() });
  expect(cuts.getProgress()).toBe(0);
});

test('a cancelled group stays uncut until the cut is shown', async () => {
  const group = createGroup(createDrilledNodes());
  const { document, cuts, listParts } = startScheduler([group]);

  cuts.cancelCuts();
  document.selectNodes([group.id]);
  expect(cuts.getProgress()).toBeNull();
  expect(listParts().holes).toHaveLength(1);

  cuts.setSceneCutEnabled(true);
  await waitUntilIdle(cuts);
  expect(cuts.getParts(group.children)).toHaveLength(2);
});

test('a group that its hole removes is reported, and is still drawn', async () => {
  const { cuts, listParts } = startScheduler([
    createGroup([
      createShape('cube', [0, 5, 0], [4, 4, 4]),
      createHole('cube', [0, 5, 0], [10, 10, 10]),
    ]),
  ]);
  await waitUntilIdle(cuts);

  expect(cuts.getProblem()).toBe('everythingRemoved');
  expect(listParts().solids).toHaveLength(1);
});

test('an ungrouped hole that removes everything is reported without Show cut', async () => {
  const { cuts, listParts } = startScheduler([
    createShape('cube', [0, 5, 0], [4, 4, 4]),
    createHole('cube', [0, 5, 0], [10, 10, 10]),
  ]);
  await waitUntilIdle(cuts);

  expect(cuts.getProblem()).toBe('everythingRemoved');
  expect(listParts().holes).toHaveLength(1);
});

test('a hole that only has the bounds of the solid is not reported', async () => {
  const { cuts, listParts } = startScheduler([
    createShape('cube', [0, 5, 0], [10, 10, 10]),
    createHole('cylinder', [0, 5, 0], [10, 10, 10]),
  ]);
  await waitUntilIdle(cuts);

  expect(cuts.getProblem()).toBeNull();
  expect(listParts().holes).toHaveLength(1);
});

describe('getBounds', () => {
  const createTrimmedNodes = () => [
    createShape('cube', [0, 10, 0], [20, 20, 20]),
    createHole('cube', [0, 20, 0], [30, 10, 30]),
  ];

  test('measures a group after its cut, in the frame of the scene', async () => {
    const group = createGroup(createTrimmedNodes(), { scale: 2 });
    const { cuts } = startScheduler([group]);
    expect(cuts.getBounds().max).toEqual([20, 40, 20]);

    await waitUntilIdle(cuts);

    expect(cuts.getBounds().max).toEqual([20, 30, 20]);
  });

  test('keeps the size of a shown cut after Show cut is turned off', async () => {
    const { cuts } = startScheduler(createTrimmedNodes());
    cuts.setSceneCutEnabled(true);
    await waitUntilIdle(cuts);

    cuts.setSceneCutEnabled(false);

    expect(cuts.getBounds().max).toEqual([10, 15, 10]);
  });
});
