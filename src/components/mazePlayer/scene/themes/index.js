import { castleTheme } from './castle';
import { hedgeTheme } from './hedge';
import { spaceTheme } from './space';

/**
 * By `layout.theme`. Each `add` function draws about the origin into a `ShapeBatch`: one wall cell,
 * the ornament on a corner of the border, the prop with `index` outside the border, and the unlit
 * ground and sky at `radius`. `skyColors` is the gradient behind the canvas.
 */
export const SCENE_THEMES = {
  hedge: hedgeTheme,
  castle: castleTheme,
  space: spaceTheme,
};
