import fc from 'fast-check';

import { createGroup, createShape } from './sampleSolids';

const createTriple = arbitrary => fc.tuple(arbitrary, arbitrary, arbitrary);

/** Coarse steps make shared faces, edges and vertices common. */
const placementFields = {
  positionMm: createTriple(fc.constantFrom(-10, -5, 0, 0, 0.1, 5, 10)),
  rotationDeg: fc.oneof(
    fc.constant([0, 0, 0]),
    createTriple(fc.constantFrom(0, 90, 180, 270)),
    createTriple(fc.constantFrom(0, 0, 15, 45, 90, 123.4)),
  ),
  isMirrored: createTriple(fc.boolean()),
  isSubtractive: fc.constantFrom(false, false, false, true),
};

/** Cubes are the most frequent, because they touch most often and are the fastest to join. */
const shapeArbitrary = fc
  .record({
    ...placementFields,
    type: fc.constantFrom(
      ...['cube', 'cube', 'cube', 'cube', 'cube', 'cylinder', 'cylinder'],
      ...['cone', 'sphere', 'torus', 'text'],
    ),
    sizeMm: createTriple(fc.constantFrom(5, 10, 10, 10, 10.2, 20)),
    text: fc.constantFrom('e', 'B', 'Bé', 'o8'),
  })
  .map(({ type, positionMm, sizeMm, text, ...fields }) =>
    createShape(
      type,
      positionMm,
      sizeMm,
      type === 'text' ? { ...fields, text } : fields,
    ),
  );

function createNodeArbitrary(depth) {
  if (depth === 0) {
    return shapeArbitrary;
  }
  const groupArbitrary = fc
    .record({
      ...placementFields,
      scale: fc.constantFrom(1, 1, 0.5, 1.1),
      children: fc.array(createNodeArbitrary(depth - 1), {
        minLength: 1,
        maxLength: 3,
      }),
    })
    .map(({ children, ...fields }) => createGroup(children, fields));
  return fc.oneof({ arbitrary: shapeArbitrary, weight: 4 }, groupArbitrary);
}

/** The `nodes` of a Shaper scene, with holes, flipped shapes and groups two deep. */
export const nodesArbitrary = fc.array(createNodeArbitrary(2), {
  minLength: 2,
  maxLength: 5,
});

/** Cubes and cube holes on a 5 mm grid, whose exact volume is a count of cells. */
export const gridCubesArbitrary = fc.array(
  fc.record({
    min: createTriple(fc.nat(3)),
    size: createTriple(fc.integer({ min: 1, max: 2 })),
    isSubtractive: placementFields.isSubtractive,
  }),
  { minLength: 2, maxLength: 10 },
);
