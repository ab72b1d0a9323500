/** Usage: npm run art:render [-- <output path filter>]. Renders the artworks of catalog.js. */
import sharp from 'sharp';
import { withArtPage, writeOutput } from './artPage.mjs';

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

async function renderArt(page, pathFilter = '') {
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
}

withArtPage('renderArtwork.js', page => renderArt(page, process.argv[2])).catch(
  error => {
    console.error(error.message);
    process.exitCode = 1;
  },
);
