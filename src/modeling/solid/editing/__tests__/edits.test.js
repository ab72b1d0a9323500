import fc from 'fast-check';
import { Matrix4 } from 'three';
import {
  createGroup,
  createHole,
  createShape,
  createShaperScene,
} from '../../../../../dev/modeling/sampleSolids';
import { serializeScene } from '../../../scene';
import { doBoundsOverlap } from '../../bounds';
import { MAX_GROUP_DEPTH, MAX_NODE_COUNT } from '../../limits';
import {
  getNodeBounds,
  getNodeMatrix,
  isNodeSubtractive,
  listPrimitives,
} from '../../nodeTransform';
import { getTextAspectRatio } from '../../text';
import { alignNodes, dropNodes, flipNodes } from '../arrangement';
import { MEASUREMENTS, parseMeasurementField } from '../measurements';
import {
  deleteSelection,
  duplicateSelection,
  groupSelection,
  setNodeSubtractive,
  setNodeText,
  ungroupSelection,
} from '../nodeEdits';
import { createShapeNode, createTextNode, findTextPlate } from '../placement';
import { ShaperDocument } from '../ShaperDocument';

const ORIGIN = [0, 0, 0];
const COLOR = '#FFFFFF';
const PROPERTY_OPTIONS = { seed: 6, numRuns: 150 };

const createCube = (x = 0) => createShape('cube', [x, 10, 0], [20, 20, 20]);
const createPlate = () => createShape('cube', [5, 1.5, 0], [50, 3, 20]);

function openSelected(nodes) {
  const document = new ShaperDocument(createShaperScene(nodes));
  document.selectNodes(nodes.map(({ id }) => id));
  return document;
}

function expectMatricesClose(actual, expected) {
  const errors = actual.elements.map((value, index) =>
    Math.abs(value - expected.elements[index]),
  );
  expect(Math.max(...errors)).toBeLessThan(1e-4);
}

const createTriple = arbitrary => fc.tuple(arbitrary, arbitrary, arbitrary);
const transformArbitrary = fc.record({
  positionMm: createTriple(fc.integer({ min: -50, max: 50 })),
  rotationDeg: createTriple(
    fc.oneof(
      fc.constantFrom(0, 90, -90, 180),
      fc.integer({ min: -180, max: 180 }),
    ),
  ),
  isMirrored: createTriple(fc.boolean()),
});

describe('groups', () => {
  test('ungrouping keeps the world matrix of every shape, mirrored or nested', () => {
    const property = fc.property(
      transformArbitrary,
      transformArbitrary,
      transformArbitrary,
      (outer, inner, leaf) => {
        const createLeaf = () => createShape('cone', ORIGIN, [3, 5, 7], leaf);
        const nested = createGroup([createLeaf()], { ...inner, scale: 0.5 });
        const group = createGroup([nested, createLeaf()], {
          ...outer,
          scale: 1.5,
        });
        const { nodes } = ungroupSelection(openSelected([group]));
        const expected = listPrimitives([group]);
        listPrimitives(nodes).forEach(({ matrix }, index) =>
          expectMatricesClose(matrix, expected[index].matrix),
        );
      },
    );
    fc.assert(property, PROPERTY_OPTIONS);
  });

  test('grouping and then ungrouping gives back the same nodes', () => {
    const nodes = [
      createPlate(),
      createHole('cylinder', [-15, 2, 1], [5, 9, 5]),
    ];
    const document = openSelected(nodes);
    document.commitEdit(groupSelection(document));
    expect(document.nodes.map(node => node.type)).toEqual(['group']);
    document.commitEdit(ungroupSelection(document));
    expect(document.nodes).toEqual(nodes);
  });

  test('a group of only holes can be made solid', () => {
    const group = createGroup([createHole('cube', ORIGIN, [1, 1, 1])]);
    expect(isNodeSubtractive(setNodeSubtractive(group, false))).toBe(false);
  });
});

describe('arranging', () => {
  test('a flip is a reflection along the scene axis, whatever the rotation', () => {
    const property = fc.property(
      transformArbitrary,
      fc.constantFrom(0, 1, 2),
      (transform, axis) => {
        const node = createShape('cube', ORIGIN, [3, 5, 7], transform);
        const scale = [0, 1, 2].map(other => (other === axis ? -1 : 1));
        const expected = getNodeMatrix(node)
          .premultiply(new Matrix4().makeScale(...scale))
          .setPosition(...node.positionMm);
        expectMatricesClose(
          getNodeMatrix(flipNodes([node], axis)[0]),
          expected,
        );
      },
    );
    fc.assert(property, PROPERTY_OPTIONS);
  });

  test('aligning leaves the largest shape where it is', () => {
    const nodes = [createShape('sphere', [60, 2, 9], [4, 4, 4]), createPlate()];
    const aligned = alignNodes(nodes, 0, 0);
    expect(aligned.map(node => getNodeBounds(node).min[0])).toEqual([-20, -20]);
  });

  test('a tilted shape drops until its lowest corner touches the workplane', () => {
    const node = { ...createCube(), rotationDeg: [20, 0, 45] };
    expect(getNodeBounds(dropNodes([node])[0]).min[1]).toBeCloseTo(0, 5);
  });

  test('a duplicate has new ids throughout and lands beside the original', () => {
    const document = openSelected([createGroup([createCube()])]);
    expect(document.commitEdit(duplicateSelection(document))).toBeNull();
    expect(doBoundsOverlap(...document.nodes.map(getNodeBounds))).toBe(false);
    expect(document.selectedIds).toEqual([document.nodes[1].id]);
  });
});

describe('placing', () => {
  test('new shapes rest on the workplane, clear of each other', () => {
    const nodes = [];
    for (const type of ['cube', 'sphere', 'cylinder', 'cone', 'torus']) {
      const node = createShapeNode({ type, color: COLOR }, nodes, ORIGIN);
      const bounds = getNodeBounds(node);
      expect(bounds.min[1]).toBe(0);
      expect(
        nodes.filter(other => doBoundsOverlap(getNodeBounds(other), bounds)),
      ).toEqual([]);
      nodes.push(node);
    }
  });

  test('new text lies flat on the widest plate, inside its edges', () => {
    const nodes = [createCube(60), createPlate()];
    const plate = findTextPlate({ nodes, selectedIds: [] });
    const { min, max } = getNodeBounds(
      createTextNode({ text: 'Zoë', color: COLOR, plate }, nodes, ORIGIN),
    );
    expect([min[1], max[1]]).toEqual([3, 5]);
    expect(min[0] + max[0]).toBeCloseTo(10);
    expect(max[0]).toBeLessThan(30);
    expect(max[2]).toBeLessThan(10);
  });

  test('changed text keeps its letter height and is not stretched', () => {
    const node = createTextNode({ text: 'Al', color: COLOR }, [], ORIGIN);
    const [width, height] = setNodeText(node, 'Alexandra').sizeMm;
    expect(height).toBe(node.sizeMm[1]);
    expect(width / height).toBeCloseTo(getTextAspectRatio('Alexandra'), 2);
  });
});

describe('typed measurements', () => {
  test.each([
    ['12,5', { value: 12.5 }],
    ['12.5', { value: 12.5 }],
    [' 12 mm', { value: 12 }],
    ['2cm', { value: 20 }],
    ['0', { errorCode: 'too_small' }],
    ['-4', { errorCode: 'too_small' }],
    [' ', { errorCode: 'empty' }],
    ['99999999', { errorCode: 'too_large' }],
    ['1,000', { errorCode: 'invalid' }],
    ['1e3', { errorCode: 'invalid' }],
    ['12 constructor', { errorCode: 'invalid' }],
  ])('the size %j gives %j', (text, expected) => {
    expect(parseMeasurementField(text, MEASUREMENTS.resize)).toEqual(expected);
  });

  test('a position or an angle may be zero or negative', () => {
    expect(parseMeasurementField('0', MEASUREMENTS.move)).toEqual({ value: 0 });
    expect(parseMeasurementField('−22,5°', MEASUREMENTS.rotate)).toEqual({
      value: -22.5,
    });
  });

  test('a new size keeps the shape on the workplane', () => {
    const [node] = MEASUREMENTS.resize.setValues([createCube()], [50, 3, 20]);
    expect(getNodeBounds(node)).toEqual({
      min: [-25, 0, -10],
      max: [25, 3, 10],
    });
  });

  test('flat text spins about the vertical, and reads back the typed angles', () => {
    const node = createTextNode({ text: 'Zoë', color: COLOR }, [], ORIGIN);
    const nodes = MEASUREMENTS.rotate.setValues([node], [-90, 30, 0]);
    expect(getNodeBounds(nodes[0]).max[1]).toBeCloseTo(2, 5);
    expect(MEASUREMENTS.rotate.getValues(nodes)).toEqual([-90, 30, 0]);
  });
});

describe('history and limits', () => {
  test('undoing a deletion restores the order and the selection', () => {
    const nodes = [0, 30, 60, 90].map(createCube);
    const document = openSelected(nodes);
    document.selectNodes([nodes[0].id, nodes[2].id]);
    document.commitEdit(deleteSelection(document));
    document.undo();
    expect(document.nodes).toEqual(nodes);
    expect(document.getSelectedNodes()).toEqual([nodes[0], nodes[2]]);
    document.redo();
    expect(document.nodes).toEqual([nodes[1], nodes[3]]);
  });

  test('an edit past the node limit is refused and changes nothing', () => {
    const nodes = Array.from({ length: MAX_NODE_COUNT }, () => createCube());
    const document = openSelected(nodes);
    document.selectNodes([nodes[0].id]);
    expect(document.commitEdit(duplicateSelection(document))).toBe(
      'too_many_nodes',
    );
    expect(document.nodes).toBe(nodes);
  });

  test('a group past the depth limit is refused', () => {
    const deepest = Array.from({ length: MAX_GROUP_DEPTH }).reduce(
      node => createGroup([node]),
      createCube(),
    );
    const document = openSelected([deepest, createCube(30)]);
    expect(document.commitEdit(groupSelection(document))).toBe('too_deep');
  });

  test('shrinking a child below the stored minimum is refused, so the design still saves', () => {
    const speck = createShape('cube', ORIGIN, [0.1, 0.1, 0.1]);
    const document = openSelected([createGroup([createPlate(), speck])]);
    const limitCode = document.updateSelection(nodes =>
      MEASUREMENTS.resize.setValues(nodes, [0.1, 0.1, 0.1]),
    );
    expect(limitCode).toBe('out_of_range');
    expect(() => serializeScene(document.toScene())).not.toThrow();
  });
});
