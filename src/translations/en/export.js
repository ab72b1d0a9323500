export const exportSheet = {
  title: 'Export for printing',
  unit: 'mm',
  axes: { width: 'Width', height: 'Height', depth: 'Depth' },
  axisSize: (axis, size) => `${axis} ${size} mm`,
  longestSide: 'Longest side',
  slider: 'Print size',
  sliderValue: size => `${size} mm`,
  invalidSize: (min, max) => `Type a size from ${min} to ${max} mm, like 45.`,
  ready: 'Ready to print',
  comparisons: {
    pea: 'About as small as a pea.',
    coin: 'About as big as a coin.',
    egg: 'About as big as an egg.',
    apple: 'About as big as an apple.',
    pencil: 'About as long as a pencil.',
    football: 'About as big as a football.',
  },
  warnings: {
    too_small: {
      title: 'Very thin',
      message: 'One side is under 2 mm, so it may snap.',
    },
    too_large: {
      title: 'Very big',
      message: 'Anything over 250 mm may not fit in your printer.',
    },
    loose_parts: {
      title: 'Loose parts',
      message: "The bright pink parts aren't joined to the rest.",
    },
  },
  export: 'Export STL',
  analyzing: 'Checking your model…',
  exporting: 'Making your file…',
  shareAgain: 'Share again',
  shared: 'Your print file is ready!',
  emptyTitle: 'Nothing to print yet',
  emptyMessage: 'Build something first, then come back to print it.',
  keepBuilding: 'Keep building',
  errors: {
    holes_remove_everything:
      'Your holes cut everything away. Move them or make them smaller.',
    too_many_triangles:
      'This design has more than 1,000,000 triangles. Make it simpler, then try again.',
    write_failed:
      'This device may be full. Free up some space, then try again.',
    permission_denied:
      "Shapeshore isn't allowed to save there. Tap Share again and pick another place.",
    share_failed:
      "The file couldn't be shared. Tap Share again to have another go.",
    unknown:
      "The file couldn't be made. Your design is safe. Please try again.",
  },
};
