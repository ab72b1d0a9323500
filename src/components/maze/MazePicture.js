import { memo } from 'react';
import Svg from 'react-native-svg';

import { getViewBox, MazeDrawing } from './MazeDrawing';

// Below this many points a cell, the wall texture is noise.
const MIN_TEXTURED_CELL_SIZE = 11;

/** A maze from above, centred in a transparent square of `size` points. It is decorative. */
export const MazePicture = memo(function MazePicture({ layout, size, style }) {
  const { width, height } = layout;
  return (
    <Svg
      width={size}
      height={size}
      viewBox={getViewBox(layout)}
      style={style}
      aria-hidden
    >
      <MazeDrawing
        layout={layout}
        hasTexture={size / Math.max(width, height) >= MIN_TEXTURED_CELL_SIZE}
      />
    </Svg>
  );
});
