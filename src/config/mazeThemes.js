/** The colours of each `layout.theme`, shared by the pictures, the builder and the 3D run. */
export const MAZE_THEMES = {
  hedge: {
    sky: '#BDE8FF',
    tint: '#E0F6EC',
    floor: '#FFE3A3',
    floorLine: '#F0C878',
    wallTop: '#7DCE52',
    wallDetail: '#A4E673',
    wallSide: '#1E8E78',
    border: '#1E8E78',
    unreachable: 'rgba(31, 35, 64, 0.22)',
    path: '#BF4A08',
  },
  castle: {
    sky: '#D9D4FA',
    tint: '#ECEAFB',
    floor: '#FBEFE2',
    floorLine: '#E8D3C0',
    wallTop: '#918BD3',
    wallDetail: '#B0ABE6',
    wallSide: '#554F9E',
    border: '#554F9E',
    unreachable: 'rgba(31, 35, 64, 0.3)',
    path: '#C2277F',
  },
  space: {
    sky: '#12143A',
    tint: '#DDF1FB',
    floor: '#232863',
    floorLine: '#3B428F',
    wallTop: '#4CCBF0',
    wallDetail: '#C4F3FF',
    wallSide: '#2A74D0',
    border: '#12143A',
    unreachable: 'rgba(0, 0, 0, 0.55)',
    path: '#FF9AD0',
  },
};

export const MAZE_THEME_NAMES = Object.keys(MAZE_THEMES);

/** The markers look the same in every theme. */
export const MAZE_MARKER_COLORS = {
  start: '#F8732B',
  startEdge: '#BF4A08',
  exit: '#7A4BD1',
  exitEdge: '#4E2C96',
  coin: '#FFC233',
  coinEdge: '#D99A00',
  coinShine: '#FFF1D0',
};
