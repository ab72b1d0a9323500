/** Adds a patch of water with a ring of foam around something afloat. */
export function addRipple(assembler, radius) {
  const depthRadius = radius * 0.62;
  assembler.addDecal({
    radius: radius * 1.25,
    depthRadius: depthRadius * 1.25,
    color: '#FFFFFF',
    opacity: 0.5,
    position: [0, -0.03, 0],
  });
  assembler.addDecal({ radius, depthRadius, color: '#4FC3F7', opacity: 0.9 });
}
