import { Color, MeshLambertMaterial } from 'three';

import { PALETTE_SIZE } from '../../modeling/voxel/palette';

// `packedVertex` is the four bytes that meshChunk writes for a vertex.
const VERTEX_DECLARATIONS = `
attribute vec4 packedVertex;
uniform vec3 palette[${PALETTE_SIZE}];
varying vec3 vVoxelColor;
varying vec3 vCellPosition;
`;

const VERTEX_BODY = `
int packedBits = int(packedVertex.w + 0.5);
int normalAxis = (packedBits >> 4) & 3;
float occlusionLevel = float(packedBits >> 6);
vVoxelColor = palette[packedBits & 15] * (1.0 - 0.19 * occlusionLevel);
// xy runs across the face; z is the centre of a layer, so that floor() is stable on the face.
vCellPosition = normalAxis == 0 ? position.yzx : normalAxis == 1 ? position.xzy : position.xyz;
vCellPosition.z += 0.5;
`;

const FRAGMENT_DECLARATIONS = `
varying vec3 vVoxelColor;
varying vec3 vCellPosition;
`;

// A chequer and a thin seam. Both fade as cells shrink to a few pixels, where they would shimmer.
const FRAGMENT_BODY = `
vec2 cellsPerPixel = fwidth(vCellPosition.xy);
float cellSpan = max(cellsPerPixel.x, cellsPerPixel.y);
vec3 cell = floor(vCellPosition);
float chequer = mix(mod(cell.x + cell.y + cell.z, 2.0), 0.5, smoothstep(0.25, 0.6, cellSpan));
vec2 edgeDistance = 0.5 - abs(fract(vCellPosition.xy) - 0.5);
vec2 seams = 1.0 - smoothstep(vec2(0.0), 0.025 + cellsPerPixel, edgeDistance);
float seam = max(seams.x, seams.y) * (1.0 - smoothstep(0.04, 0.16, cellSpan));
diffuseColor.rgb *= vVoxelColor * (1.0 - 0.07 * chequer) * (1.0 - 0.16 * seam);
`;

/**
 * Creates the Lambert material for chunk meshes. Normals come from flat shading, and colours from
 * a uniform, which keeps a vertex at four bytes.
 * @param {string[]} palette sRGB hex colours
 * @param {string} [highlightColor] replaces every colour, and draws in front of coplanar faces
 */
export function createVoxelMaterial(palette, highlightColor) {
  const material = new MeshLambertMaterial({ flatShading: true });
  // Color converts from sRGB to the linear working space.
  const colors = palette.map(color => new Color(highlightColor ?? color));
  if (highlightColor) {
    material.emissive.set(highlightColor).multiplyScalar(0.3);
    // The offset is in depth-buffer steps, so it holds at 16 bits too.
    material.polygonOffset = true;
    material.polygonOffsetFactor = -1;
    material.polygonOffsetUnits = -4;
  }
  material.onBeforeCompile = shader => {
    shader.uniforms.palette = { value: colors };
    shader.vertexShader =
      VERTEX_DECLARATIONS +
      shader.vertexShader.replace('#include <color_vertex>', VERTEX_BODY);
    shader.fragmentShader =
      FRAGMENT_DECLARATIONS +
      shader.fragmentShader.replace('#include <color_fragment>', FRAGMENT_BODY);
  };
  return material;
}
