/** Usage: npm run art:render [-- <output path filter>]. Renders the artworks of catalog.js. */
import { chromium } from '@playwright/test';
import { build } from 'esbuild';
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';
import {
  findChromium,
  SOFTWARE_WEBGL_ARGUMENTS,
} from '../../e2e/support/chromium.js';

const ART_DIRECTORY = path.dirname(fileURLToPath(import.meta.url));
const REPOSITORY_DIRECTORY = path.resolve(ART_DIRECTORY, '../..');

async function bundleRenderer() {
  const { outputFiles } = await build({
    entryPoints: [path.join(ART_DIRECTORY, 'renderArtwork.js')],
    bundle: true,
    write: false,
    globalName: 'artRenderer',
  });
  return outputFiles[0].text;
}

async function writeOutput(relativePath, contents) {
  const outputPath = path.join(REPOSITORY_DIRECTORY, relativePath);
  await mkdir(path.dirname(outputPath), { recursive: true });
  await writeFile(outputPath, contents);
  console.log(`${relativePath} ${Math.ceil(contents.length / 1024)} kB`);
}

function encodePng({
  dataUrl,
  width,
  height,
  isOpaque,
  isTrueColor,
  paletteQuality,
}) {
  const image = sharp(Buffer.from(dataUrl.split(',')[1], 'base64')).resize(
    width,
    height,
    { kernel: 'mitchell' },
  );
  return (isOpaque ? image.removeAlpha() : image)
    .png({
      palette: !isTrueColor,
      quality: paletteQuality,
      compressionLevel: 9,
    })
    .toBuffer();
}

async function renderArt(pathFilter = '') {
  const browser = await chromium.launch({
    executablePath: findChromium(),
    args: SOFTWARE_WEBGL_ARGUMENTS,
  });
  try {
    const page = await browser.newPage();
    await page.addScriptTag({ content: await bundleRenderer() });
    const names = await page.evaluate(
      filter => window.artRenderer.listArtworkNames(filter),
      pathFilter,
    );
    if (names.length === 0) {
      throw new Error(
        `pathFilter must be part of an artwork's output path, got "${pathFilter}"`,
      );
    }
    for (const name of names) {
      const result = await page.evaluate(
        artworkName => window.artRenderer.renderArtwork(artworkName),
        name,
      );
      await writeOutput(
        `${result.directory}/${name}.png`,
        await encodePng(result),
      );
      if (result.sceneText) {
        await writeOutput(`${result.directory}/${name}.json`, result.sceneText);
      }
    }
  } finally {
    await browser.close();
  }
}

renderArt(process.argv[2]).catch(error => {
  console.error(error.message);
  process.exitCode = 1;
});
