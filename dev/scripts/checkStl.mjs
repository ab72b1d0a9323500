import { spawnSync } from 'node:child_process';
import {
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

import { importBundled } from '../modeling/importBundled.mjs';

const DESIGN_DIRECTORIES = [
  '../seed/designs',
  '../../server/shapeshore/starters/library',
].map(relativePath => fileURLToPath(new URL(relativePath, import.meta.url)));
const SLICER_TIMEOUT_MS = 120000;
const MAX_VOLUME_ERROR = 0.04;
/** PrusaSlicer exits with 0 on a broken mesh, and prints these fields only when it finds faults. */
const REPAIR_FIELDS = [
  'open_edges',
  'edges_fixed',
  'facets_removed',
  'facets_reversed',
  'backwards_edges',
  'degenerate_facets',
];

const modeling = importBundled([
  'src/modeling/scene',
  'src/modeling/export',
  'src/modeling/voxel/voxelRuns',
  'dev/modeling/sampleCharacters',
  'dev/modeling/sampleGrids',
  'dev/modeling/sampleSolids',
  'dev/modeling/inspectStl',
]);

function listShaperSamples() {
  const createSample = (name, nodes, scale = 1, volume = undefined) => ({
    name: `${name} at scale ${scale}`,
    scene: modeling.createShaperScene(nodes, scale),
    volume,
  });
  return [
    ...[0.01, 1, 500].map(scale =>
      createSample('keyring', modeling.createKeyringNodes(), scale),
    ),
    createSample('snowman', modeling.createSnowmanNodes()),
    createSample('mug', modeling.createMugNodes()),
    createSample('die', modeling.createDieNodes()),
    ...Object.entries(modeling.getHardSolidCases()).map(
      ([name, { nodes, volume }]) =>
        createSample(`Shaper ${name}`, nodes, 1, volume),
    ),
    ...[10, 20, 50].map((count, seed) =>
      createSample(
        `${count} random shapes`,
        modeling.createRandomNodes(seed, count),
      ),
    ),
  ];
}

function listSamples() {
  const createSample = (name, grid, scale) => ({
    name,
    scene: modeling.createScene(grid, scale),
  });
  const noiseSamples = [0.2, 0.5, 0.8].flatMap((density, seed) =>
    [0.01, 1, 500].map(scale =>
      createSample(
        `noise ${density} at scale ${scale}`,
        modeling.createNoiseGrid({
          seed,
          density,
          size: 14,
          origin: [50, 8, 0],
        }),
        scale,
      ),
    ),
  );
  const designSamples = DESIGN_DIRECTORIES.flatMap(directory =>
    readdirSync(directory)
      .filter(name => name.endsWith('.json'))
      .map(name => ({
        name,
        scene: modeling.parseScene(
          readFileSync(path.join(directory, name), 'utf8'),
        ),
      })),
  );
  return [
    createSample('letter F', modeling.createLetterFGrid()),
    createSample('terrain', modeling.createTerrainGrid()),
    createSample('sphere at 300 mm', modeling.createSphereGrid(), 300 / 62),
    ...Object.entries(modeling.getHardCases()).map(([name, createGrid]) =>
      createSample(name, createGrid()),
    ),
    ...noiseSamples,
    ...listShaperSamples(),
    ...modeling.listCharacterSamples(),
    ...designSamples,
  ];
}

function readSlicerInfo(stlPath) {
  const result = spawnSync('prusa-slicer', ['--info', stlPath], {
    encoding: 'utf8',
    timeout: SLICER_TIMEOUT_MS,
  });
  if (result.error?.code === 'ENOENT') {
    throw new Error(
      'prusa-slicer is not on PATH. Install it: apt-get install prusa-slicer',
    );
  }
  if (result.error) {
    throw result.error;
  }
  const fields = [...result.stdout.matchAll(/^(\w+) *= *(\S+)/gm)];
  return Object.fromEntries(fields.map(([, name, value]) => [name, value]));
}

function listSlicerDefects(stlPath) {
  const info = readSlicerInfo(stlPath);
  const defects = REPAIR_FIELDS.filter(name => name in info).map(
    name => `${name} = ${info[name]}`,
  );
  if (info.manifold !== 'yes') {
    defects.push(`manifold = ${info.manifold}`);
  }
  if (!(Number(info.volume) > 0)) {
    defects.push(`volume = ${info.volume}`);
  }
  return defects;
}

/** Returns the analytic volume at scale 1 if there is one, or else the solid's own. */
function getExpectedVolume({ scene, volume }) {
  return scene.module === 'blocker'
    ? modeling.decodeVoxelRuns(scene.voxelRuns).voxelCount
    : volume ?? modeling.runAllSteps(modeling.buildSceneSolid(scene)).volume;
}

function listSampleDefects(sample, stlPath) {
  const { scene } = sample;
  const bytes = modeling.runAllSteps(modeling.createStlExport(scene));
  writeFileSync(stlPath, bytes);
  const { defects, volume } = modeling.inspectStl(bytes);
  const expectedVolume =
    getExpectedVolume(sample) * (scene.exportScale ?? 1) ** 3;
  if (Math.abs(volume / expectedVolume - 1) > MAX_VOLUME_ERROR) {
    defects.push(`volume is ${volume}, expected ${expectedVolume}`);
  }
  return [...defects, ...listSlicerDefects(stlPath)];
}

/** Guards against a PrusaSlicer version whose output this script misreads. */
function assertSlicerDetectsHole(stlPath) {
  const scene = modeling.createScene(modeling.createLetterFGrid());
  const bytes = Buffer.from(
    modeling.runAllSteps(modeling.createStlExport(scene)),
  ).subarray(0, -50);
  bytes.writeUInt32LE(bytes.readUInt32LE(80) - 1, 80);
  writeFileSync(stlPath, bytes);
  if (listSlicerDefects(stlPath).length === 0) {
    throw new Error(
      'prusa-slicer reported no defect for a mesh with a missing triangle',
    );
  }
}

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'shapeshore-stl-'));
try {
  const stlPath = path.join(outputDirectory, 'sample.stl');
  assertSlicerDetectsHole(stlPath);
  const samples = listSamples();
  let cleanCount = 0;
  for (const sample of samples) {
    const { name } = sample;
    const defects = listSampleDefects(sample, stlPath);
    console.log(
      defects.length === 0
        ? `ok    ${name}`
        : `FAIL  ${name}: ${defects.join('; ')}`,
    );
    cleanCount += defects.length === 0 ? 1 : 0;
  }
  console.log(`${cleanCount} of ${samples.length} exports need no repair.`);
  process.exitCode = cleanCount === samples.length ? 0 : 1;
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
} finally {
  rmSync(outputDirectory, { recursive: true, force: true });
}
