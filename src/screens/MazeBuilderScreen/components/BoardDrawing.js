import { memo } from 'react';
import { Path } from 'react-native-svg';
import { MazeDrawing } from '../../../components/maze/MazeDrawing';
import {
  CELL_SIZE,
  drawAtCells,
  drawDiscs,
  drawGridLines,
} from '../../../components/maze/svgPaths';
import { MAZE_THEMES } from '../../../config/mazeThemes';
import { colors } from '../../../theme';

const CELL_SHAPE = `h${CELL_SIZE}v${CELL_SIZE}h-${CELL_SIZE}z`;
const SLASH_SHAPE = 'm3.5 3.5l13 13';

/** The maze with its shortest path dotted, unreachable cells shaded, and blocked markers struck out. */
export const BoardDrawing = memo(function BoardDrawing({ layout, analysis }) {
  const { pathCells, unreachableCells, unreachableCoins } = analysis;
  const theme = MAZE_THEMES[layout.theme];
  const blockedCells = [
    ...unreachableCoins,
    ...(pathCells ? [] : [layout.exit]),
  ];
  const blockedSigns =
    drawDiscs(blockedCells, 9.2) + drawAtCells(blockedCells, SLASH_SHAPE);
  return (
    <>
      <MazeDrawing layout={layout}>
        <Path
          d={drawGridLines(layout)}
          stroke={theme.floorLine}
          strokeWidth={0.7}
        />
        <Path
          d={drawAtCells(unreachableCells, CELL_SHAPE)}
          fill={theme.unreachable}
        />
        <Path
          d={drawDiscs(pathCells ?? [], 1.7)}
          fill={theme.path}
          opacity={0.7}
        />
      </MazeDrawing>
      <Path
        d={blockedSigns}
        fill="none"
        stroke={colors.card}
        strokeWidth={3.2}
      />
      <Path
        d={blockedSigns}
        fill="none"
        stroke={colors.danger}
        strokeWidth={1.8}
      />
    </>
  );
});

/** Highlights the row and the column of `cell`, which the finger covers. */
export function Crosshair({ layout, cell }) {
  const row = `M0 ${cell.y * CELL_SIZE}h${
    layout.width * CELL_SIZE
  }v${CELL_SIZE}H0z`;
  const column = `M${cell.x * CELL_SIZE} 0h${CELL_SIZE}v${
    layout.height * CELL_SIZE
  }h-${CELL_SIZE}z`;
  return <Path d={row + column} fill={colors.card} opacity={0.22} />;
}
