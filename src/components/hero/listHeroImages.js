import manifest from '../../assets/heroes/manifest.json';
import { HERO_IMAGE_LOADERS } from '../../assets/heroes/sources';
import { getStanceName, listHeroLayers } from './heroLayers';

/** Returns the centre of the skull, as `[x, y]` in hero units with y up. */
export const getHeadCenter = partIds =>
  manifest.headCenters[getStanceName(partIds)];

function listPictureImages(pictureName, [originX, originY], colors) {
  const picture = manifest.pictures[pictureName];
  if (!picture) {
    return [];
  }
  const [left, top, width, height] = picture.rect.map(
    pixels => pixels / manifest.pixelsPerUnit,
  );
  return [...picture.tints, 'shade'].map(plane => ({
    name: `${pictureName}-${plane}`,
    source: HERO_IMAGE_LOADERS[`${pictureName}-${plane}`](),
    tintColor: colors[plane],
    left: originX + left,
    top: originY + top,
    width,
    height,
  }));
}

/**
 * Returns the images that draw `character`, from the bottom up, in hero units with y up. Each
 * picture is a mask per colour, tinted, under one image of its shading and fixed colours.
 */
export function listHeroImages({ partIds, colors }) {
  const layers = listHeroLayers(partIds);
  const listSideImages = (layer, side) =>
    listPictureImages(
      `${layer.name}-${side}`,
      layer.isOnHead ? getHeadCenter(partIds) : [0, 0],
      colors,
    );
  return ['back', 'front'].flatMap(side =>
    layers.flatMap(layer => listSideImages(layer, side)),
  );
}
