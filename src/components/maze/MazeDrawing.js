import { memo } from 'react';
import { G, Path, Rect } from 'react-native-svg';

import { MAZE_MARKER_COLORS, MAZE_THEMES } from '../../config/mazeThemes';
import { colors } from '../../theme';
import {
  CELL_SIZE,
  drawAtCells,
  drawDiscs,
  drawWalls,
  drawWallTexture,
} from './svgPaths';

/** The width of the frame around the grid, in SVG units. */
const BORDER_WIDTH = 6;

/** The `viewBox` that holds the whole drawing of `layout`. */
export const getViewBox = ({ width, height }) =>
  [
    -BORDER_WIDTH,
    -BORDER_WIDTH,
    width * CELL_SIZE + 2 * BORDER_WIDTH,
    height * CELL_SIZE + 2 * BORDER_WIDTH,
  ].join(' ');

const FACE_SHAPE = 'm7 7.5v1m6-1v1m-6.5 3.5q3.5 3 7 0';
const FLAG_SHAPE = 'm6.5 15.5v-11.5h1.5l7.5 3.5l-7.5 3.5v4.5z';

function Token({ cells, radius, color, edgeColor }) {
  return (
    <>
      <Path d={drawDiscs(cells, radius, 1.2)} fill={edgeColor} />
      <Path d={drawDiscs(cells, radius, -0.3)} fill={color} />
    </>
  );
}

function Markers({ layout: { start, exit, coins } }) {
  return (
    <>
      <Token
        cells={coins}
        radius={6}
        color={MAZE_MARKER_COLORS.coin}
        edgeColor={MAZE_MARKER_COLORS.coinEdge}
      />
      <Path
        d={drawDiscs(coins, 3.4, -0.3)}
        fill="none"
        stroke={MAZE_MARKER_COLORS.coinShine}
        strokeWidth={1.2}
      />
      <Token
        cells={[exit]}
        radius={8.5}
        color={MAZE_MARKER_COLORS.exit}
        edgeColor={MAZE_MARKER_COLORS.exitEdge}
      />
      <Path d={drawAtCells([exit], FLAG_SHAPE)} fill={colors.textInverse} />
      <Token
        cells={[start]}
        radius={8.5}
        color={MAZE_MARKER_COLORS.start}
        edgeColor={MAZE_MARKER_COLORS.startEdge}
      />
      <Path
        d={drawAtCells([start], FACE_SHAPE)}
        fill="none"
        stroke={colors.textInverse}
        strokeWidth={1.8}
        strokeLinecap="round"
      />
    </>
  );
}

/** The SVG nodes of a maze, `CELL_SIZE` units a cell. `children` are drawn on the floor. */
export const MazeDrawing = memo(function MazeDrawing({
  layout,
  hasTexture = true,
  children,
}) {
  const theme = MAZE_THEMES[layout.theme];
  const width = layout.width * CELL_SIZE;
  const height = layout.height * CELL_SIZE;
  const walls = drawWalls(layout);
  return (
    <>
      <Rect
        x={-BORDER_WIDTH}
        y={-BORDER_WIDTH}
        width={width + 2 * BORDER_WIDTH}
        height={height + 2 * BORDER_WIDTH}
        rx={2 * BORDER_WIDTH}
        fill={theme.border}
      />
      <Rect width={width} height={height} rx={6} fill={theme.floor} />
      {children}
      <Path d={walls} fill={theme.wallSide} transform="translate(0 1.5)" />
      <G transform="translate(0 -2.5)">
        <Path d={walls} fill={theme.wallTop} />
        {hasTexture && (
          <Path d={drawWallTexture(layout)} fill={theme.wallDetail} />
        )}
      </G>
      <Markers layout={layout} />
    </>
  );
});
