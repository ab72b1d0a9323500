import { createEmptyScene } from '../../src/modeling/scene';
import { requestApi } from './api';
import { uploadDesign } from './designs';

/** Taps radio buttons in the Character editor: categories, parts and colours. */
export async function chooseOptions(page, ...names) {
  for (const name of names) {
    await page.getByRole('radio', { name, exact: true }).tap();
  }
}

export function toggleAccessory(page, name) {
  return page.getByRole('checkbox', { name, exact: true }).tap();
}

/** Uploads `character`, sets it as the account's hero and returns the design's id. */
export async function uploadHero(account, title, character) {
  const scene = { ...createEmptyScene('character'), ...character };
  const designId = await uploadDesign(account, title, scene);
  await requestApi('PUT', '/me/hero', { account, body: { designId } });
  return designId;
}

/** One image of a 2D hero inside `container`, such as "hair-afro". */
export function getHeroLayer(container, layerName) {
  return container.getByTestId(`${layerName}-front-shade`);
}
