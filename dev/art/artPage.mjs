import { chromium } from '@playwright/test';
import { build } from 'esbuild';
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import {
  findChromium,
  SOFTWARE_WEBGL_ARGUMENTS,
} from '../../e2e/support/chromium.js';

const ART_DIRECTORY = path.dirname(fileURLToPath(import.meta.url));
export const REPOSITORY_DIRECTORY = path.resolve(ART_DIRECTORY, '../..');

/** Calls `task(page)` on a page whose `window.artRenderer` has the exports of `entryName`. */
export async function withArtPage(entryName, task) {
  const { outputFiles } = await build({
    entryPoints: [path.join(ART_DIRECTORY, entryName)],
    bundle: true,
    write: false,
    globalName: 'artRenderer',
  });
  const browser = await chromium.launch({
    executablePath: findChromium(),
    args: SOFTWARE_WEBGL_ARGUMENTS,
  });
  try {
    const page = await browser.newPage();
    await page.addScriptTag({ content: outputFiles[0].text });
    await task(page);
  } finally {
    await browser.close();
  }
}

export async function writeOutput(relativePath, contents) {
  const outputPath = path.join(REPOSITORY_DIRECTORY, relativePath);
  await mkdir(path.dirname(outputPath), { recursive: true });
  await writeFile(outputPath, contents);
  console.log(`${relativePath} ${Math.ceil(contents.length / 1024)} kB`);
}
