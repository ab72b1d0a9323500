import { writeFile } from 'node:fs/promises';

import { createLevelUpAnimation } from './createLevelUpAnimation.mjs';
import { serializeComposition } from './lottieNodes.mjs';

const OUTPUT_URL = new URL(
  '../../../src/assets/animations/level-up.json',
  import.meta.url,
);

await writeFile(OUTPUT_URL, serializeComposition(createLevelUpAnimation()));
