export const colors = {
  text: '#1F2340',
  textSecondary: '#5B6078',
  textInverse: '#FFFFFF',

  background: '#F8F7F6',
  card: '#FFFFFF',
  inset: '#F1F2F8',
  border: '#E6E7F0',
  backdrop: '#1F2340',

  primary: '#0277B6',
  primaryEdge: '#2B4180',
  secondaryEdge: '#C9D3EA',
  accent: '#F8732B',
  accentText: '#BF4A08',
  warningText: '#A83F04',
  wordmark: '#27337F',

  xp: '#FFC233',
  xpEdge: '#D99A00',
  success: '#0A7263',
  danger: '#C92A3F',
  dangerEdge: '#8E1B2B',
  like: '#C2277F',

  modules: { blocker: '#0277B6', shaper: '#7A4BD1', character: '#0B7D6C' },
  viewCube: { vertical: '#2B7D32', depth: '#0277B6', horizontal: '#C92A3F' },
  buildPlate: {
    surface: '#FBFAF6',
    line: '#C5CAE0',
    edge: '#AEB6D6',
    shadow: '#5F679B',
  },
  mirrorPlane: '#7A4BD1',
  islet: {
    shallows: 'rgba(255, 255, 255, 0.3)',
    foam: '#FFFFFF',
    wetSand: '#F0C878',
    sand: '#FFE3A3',
    grassEdge: '#4FA83F',
    grass: '#86D455',
    grassTop: '#9BE066',
    plank: '#E9B06E',
    beam: '#A86B38',
  },
  looseParts: '#FF2D8A',
  tints: {
    blue: '#DDF1FB',
    violet: '#ECEAFB',
    yellow: '#FFF1D0',
    green: '#E0F6EC',
    orange: '#FFE9DB',
  },
};

export const gradients = {
  primary: ['#6462AC', '#0277B6'],
  accent: ['#FF8F45', '#EE6418'],
  editorSky: ['#CBE9FC', '#EAF2FD'],
  sea: ['#8ADAF7', '#35B4E6'],
  skyToSea: ['#BDE8FF', '#7FD4F5', '#35B4E6'],
};
