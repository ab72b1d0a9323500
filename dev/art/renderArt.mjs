/** Usage: npm run art:render [-- <name filter>]. Renders the artworks of catalog.js. */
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

function encodePng({ dataUrl, width, height, isOpaque, isTrueColor }) {
  const image = sharp(Buffer.from(dataUrl.split(',')[1], 'base64')).resize(
    width,
    height,
    { kernel: 'mitchell' },
  );
  return (isOpaque ? image.removeAlpha() : image)
    .png({ palette: !isTrueColor, compressionLevel: 9 })
    .toBuffer();
}

async function renderArt(nameFilter = '') {
  const browser = await chromium.launch({
    executablePath: findChromium(),
    args: SOFTWARE_WEBGL_ARGUMENTS,
  });
  try {
    const page = await browser.newPage();
    await page.addScriptTag({ content: await bundleRenderer() });
    const allNames = await page.evaluate(() =>
      window.artRenderer.listArtworkNames(),
    );
    const names = allNames.filter(name => name.includes(nameFilter));
    if (names.length === 0) {
      throw new Error(
        `nameFilter must match one of [${allNames.join(
          ', ',
        )}], got "${nameFilter}"`,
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
