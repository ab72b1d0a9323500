import {
  createHole,
  createKeyringNodes,
  createMugNodes,
  createShape,
  createShaperScene,
} from '../../../../dev/modeling/sampleSolids';
import { createStlExport, runAllSteps } from '../../export';
import { createDisplayParts } from '../createDisplayParts';
import { getManifoldModule, ManifoldSession } from '../ManifoldSession';
import { getPrimitiveSurface } from '../primitiveMeshes';
import { unionMeshes } from '../unionMeshes';

/** Records each Manifold object that the library returns, and returns a count of the undeleted. */
function trackManifolds() {
  const { Manifold } = getManifoldModule();
  const prototype = Object.getPrototypeOf(Manifold.prototype);
  const spies = [
    jest.spyOn(getManifoldModule(), '_FromMesh'),
    jest.spyOn(Manifold, 'union'),
    jest.spyOn(prototype, 'transform'),
    jest.spyOn(prototype, 'subtract'),
  ];
  return () =>
    spies
      .flatMap(spy => spy.mock.results)
      .filter(({ value }) => !value.isDeleted()).length;
}

// The unit primitives are retained on purpose, so they are imported before anything is tracked.
beforeAll(() => {
  runAllSteps(
    createDisplayParts([...createKeyringNodes(), ...createMugNodes()]),
  );
});

afterEach(() => jest.restoreAllMocks());

test('a scene with nothing to cut or join does not use Manifold', () => {
  const createSolid = jest.spyOn(ManifoldSession.prototype, 'createSolid');
  const nodes = [
    createShape('cube', [0, 0, 0], [5, 5, 5]),
    createHole('cube', [50, 0, 0], [5, 5, 5]),
  ];
  runAllSteps(createDisplayParts(nodes, new Map()));
  runAllSteps(createStlExport(createShaperScene(nodes)));
  expect(createSolid).not.toHaveBeenCalled();
});

test.each([
  ['an export', nodes => createStlExport(createShaperScene(nodes))],
  ['a display cut', nodes => createDisplayParts(nodes, new Map())],
])(
  '%s frees every object, whether it ends or is cancelled',
  (_, createSteps) => {
    const countLiveManifolds = trackManifolds();
    const steps = createSteps(createKeyringNodes());
    for (let stepCount = 0; stepCount < 3; stepCount++) {
      steps.next();
    }
    expect(countLiveManifolds()).toBeGreaterThan(0);
    steps.return();
    expect(countLiveManifolds()).toBe(0);

    runAllSteps(createSteps(createMugNodes()));
    expect(countLiveManifolds()).toBe(0);
  },
);

test('a failed union frees every object', () => {
  const countLiveManifolds = trackManifolds();
  const cube = getPrimitiveSurface({ type: 'cube' });
  const openCube = { ...cube, indices: cube.indices.slice(3) };
  expect(() => runAllSteps(unionMeshes([cube, openCube]))).toThrow(
    expect.objectContaining({ code: 'NotManifold' }),
  );
  expect(countLiveManifolds()).toBe(0);
});

test('repeated evaluations allocate more than the heap holds without growing it', () => {
  const manifoldModule = getManifoldModule();
  const heapSize = manifoldModule.getHeapSize();
  const torus = getPrimitiveSurface({ type: 'torus' });
  // A leaked torus would take over 150 kB.
  for (let index = 0; index < heapSize / 150000; index++) {
    runAllSteps(unionMeshes([torus]));
  }
  expect(manifoldModule.getHeapSize()).toBe(heapSize);
});

test('an instance whose heap has grown is replaced', () => {
  const manifoldModule = getManifoldModule();
  jest.spyOn(manifoldModule, 'getHeapSize').mockReturnValue(2 ** 27);
  new ManifoldSession().close();
  expect(getManifoldModule()).not.toBe(manifoldModule);
});
