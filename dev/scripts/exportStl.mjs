import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { importBundled } from '../modeling/importBundled.mjs';

const filePaths = process.argv.slice(2);
if (filePaths.length !== 2) {
  console.error('Usage: npm run export:stl -- <scene.json> <out.stl>');
  process.exit(2);
}

// npm runs scripts from the repository's root; INIT_CWD is where the command was typed.
const [scenePath, outputPath] = filePaths.map(filePath =>
  path.resolve(process.env.INIT_CWD ?? '.', filePath),
);
const { createStlExport, parseScene, runAllSteps } = importBundled([
  'src/modeling/scene',
  'src/modeling/export',
]);

try {
  const scene = parseScene(readFileSync(scenePath, 'utf8'));
  const bytes = runAllSteps(createStlExport(scene));
  writeFileSync(outputPath, bytes);
  console.log(`Wrote ${outputPath} (${bytes.length} bytes).`);
} catch (error) {
  const reason = error.syscall
    ? error.message
    : `${error.code ?? error.name}: ${error.message}`;
  console.error(
    `Cannot export ${filePaths[0]}: ${reason.replace(/\s+/g, ' ')}`,
  );
  process.exitCode = 1;
}
