import committedAnimation from '../../../src/assets/animations/level-up.json';
import { createLevelUpAnimation } from '../lottie/createLevelUpAnimation.mjs';
import { serializeComposition } from '../lottie/lottieNodes.mjs';

test('the committed animation matches its generator', () => {
  expect(JSON.parse(serializeComposition(createLevelUpAnimation()))).toEqual(
    committedAnimation,
  );
});

test('it uses only shape layers, groups, paths, fills and transforms', () => {
  const nodeTypes = JSON.stringify(committedAnimation).match(/"ty":[^,]+/g);

  expect(new Set(nodeTypes.map(type => JSON.parse(`{${type}}`).ty))).toEqual(
    new Set([4, 'gr', 'sh', 'fl', 'gf', 'tr']),
  );
});
