import {
  BufferGeometry,
  Color,
  Float32BufferAttribute,
  Mesh,
  MeshBasicMaterial,
} from 'three';

/** [fraction of the radius, fraction of the opacity], from the centre outward. */
const FALLOFF = [
  [0, 1],
  [0.68, 0.85],
  [1, 0],
];

/** For geometry with RGBA vertex colours that lies just above an opaque surface. */
export const overlayMaterial = new MeshBasicMaterial({
  vertexColors: true,
  transparent: true,
  depthWrite: false,
});

/**
 * Merges horizontal soft-edged ellipses, used for shadows and tints, into one mesh.
 * @param {{ position: number[], radius: number, depthRadius?: number, color?: string, opacity?: number }[]} discs
 */
export function createSoftDiscs(discs, { detail = 1 } = {}) {
  const segmentCount = Math.round(14 * detail);
  const positions = [];
  const colors = [];
  const indices = [];

  discs.forEach(disc => {
    const { position, radius, depthRadius = radius } = disc;
    const { color = '#1F2340', opacity = 0.2 } = disc;
    const { r, g, b } = new Color(color);
    FALLOFF.forEach(([extent, alpha], ring) => {
      const ringStart = positions.length / 3;
      for (let step = 0; step < segmentCount; step++) {
        const angle = (step / segmentCount) * 2 * Math.PI;
        positions.push(
          position[0] + Math.sin(angle) * radius * extent,
          position[1],
          position[2] + Math.cos(angle) * depthRadius * extent,
        );
        colors.push(r, g, b, opacity * alpha);
        const outer = ringStart + step;
        const outerNext = ringStart + ((step + 1) % segmentCount);
        if (ring > 0) {
          indices.push(outer - segmentCount, outer, outerNext);
        }
        if (ring > 1) {
          indices.push(
            outer - segmentCount,
            outerNext,
            outerNext - segmentCount,
          );
        }
      }
    });
  });

  const geometry = new BufferGeometry()
    .setAttribute('position', new Float32BufferAttribute(positions, 3))
    .setAttribute('color', new Float32BufferAttribute(colors, 4))
    .setIndex(indices);
  return new Mesh(geometry, overlayMaterial);
}
