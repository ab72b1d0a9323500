/** Prints the bounds and the unmet goals of each scene in classWork/, and the class's heroes. */
import { readdirSync, readFileSync } from 'node:fs';

import { importBundled } from '../modeling/importBundled.mjs';

const WORK_URL = new URL('classWork/', import.meta.url);
const LIBRARY_URL = new URL(
  '../../server/shapeshore/challenges/library/',
  import.meta.url,
);

const {
  createCharacterScene,
  decodeVoxelRuns,
  evaluateCriteria,
  getSceneBoundsMm,
} = importBundled([
  'src/modeling/criteria',
  'src/modeling/scene',
  'src/modeling/voxel/voxelRuns',
  'dev/art/createCharacterScene',
]);

const readJson = url => JSON.parse(readFileSync(url, 'utf8'));
const describeScene = scene => ({
  sceneText: JSON.stringify(scene),
  boundsMm: getSceneBoundsMm(scene),
});

function describeWork(name) {
  const [slug] = name.split('.');
  const { criteria, exportScale } = readJson(
    new URL(`${slug}.json`, LIBRARY_URL),
  );
  const scene = { ...readJson(new URL(`${name}.json`, WORK_URL)), exportScale };
  const unmetIds = evaluateCriteria(criteria, decodeVoxelRuns(scene.voxelRuns))
    .filter(({ isMet }) => !isMet)
    .map(({ id }) => id);
  return [name, { ...describeScene(scene), unmetIds }];
}

const workEntries = readdirSync(WORK_URL)
  .filter(fileName => fileName.endsWith('.json'))
  .map(fileName => describeWork(fileName.replace(/\.json$/, '')));
const heroEntries = readJson(new URL('class.json', import.meta.url))
  .students.filter(({ hero }) => hero)
  .map(({ label, hero }) => [
    label,
    describeScene(createCharacterScene(hero.partIds, hero.colorIds)),
  ]);
console.log(
  JSON.stringify({
    work: Object.fromEntries(workEntries),
    heroes: Object.fromEntries(heroEntries),
  }),
);
