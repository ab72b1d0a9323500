/** The browser half of renderArt.mjs. */
import { Scene, WebGLRenderer } from 'three';
import { createSceneLights } from '../../src/components/viewport/createSceneLights';
import { ARTWORKS } from './catalog';

const SUPERSAMPLING = 3;

const renderer = new WebGLRenderer({ alpha: true });
renderer.shadowMap.enabled = true;

/** Returns the names of the artworks whose output path contains `pathFilter`. */
export function listArtworkNames(pathFilter = '') {
  return ARTWORKS.filter(({ directory, name }) =>
    `${directory}/${name}`.includes(pathFilter),
  ).map(artwork => artwork.name);
}

/** Returns the artwork's settings with its supersampled picture as `dataUrl`. */
export function renderArtwork(name) {
  const { build, ...settings } = ARTWORKS.find(
    artwork => artwork.name === name,
  );
  const { root, camera, background = null, sceneText } = build(settings);
  const scene = new Scene().add(createSceneLights(), root);
  scene.background = background;
  renderer.setSize(
    settings.width * SUPERSAMPLING,
    settings.height * SUPERSAMPLING,
  );
  renderer.render(scene, camera);
  return { ...settings, sceneText, dataUrl: renderer.domElement.toDataURL() };
}
