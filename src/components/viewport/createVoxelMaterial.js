import { Color, MeshLambertMaterial } from 'three';

import { UPPER_END_FLAG } from '../../modeling/voxel/meshChunk';
import { PALETTE_SIZE } from '../../modeling/voxel/palette';

// `packedVertex` is the four bytes that meshChunk writes for a vertex.
const VERTEX_DECLARATIONS = `
attribute vec4 packedVertex;
uniform vec3 palette[${PALETTE_SIZE}];
varying vec3 vVoxelColor;
varying vec3 vCellPosition;
`;

const VERTEX_BODY = `
vec3 isUpperEnd = step(${UPPER_END_FLAG}.0, packedVertex.xyz);
vec3 gridPosition = packedVertex.xyz - ${UPPER_END_FLAG}.0 * isUpperEnd;
int packedBits = int(packedVertex.w + 0.5);
int normalAxis = (packedBits >> 4) & 3;

// Each quad grows by a fraction of a pixel in its plane, which closes the cracks at T-junctions.
vec3 isInPlane = vec3(notEqual(ivec3(normalAxis), ivec3(0, 1, 2)));
float viewDepth = abs((modelViewMatrix * vec4(gridPosition, 1.0)).z);
float growth = 0.00007 * viewDepth / length(modelViewMatrix[0].xyz);
vec3 transformed = gridPosition + isInPlane * (2.0 * isUpperEnd - 1.0) * growth;

// Light bounced from the floor keeps the sides near their palette colour.
float bounceLight = normalAxis == 1 ? 1.0 : 1.22;
float occlusionLevel = float(packedBits >> 6);
vVoxelColor = palette[packedBits & 15] * bounceLight * (1.0 - 0.22 * occlusionLevel);

// xy runs across the face; z is the centre of a layer, so that floor() is stable on the face.
vCellPosition = normalAxis == 0 ? gridPosition.yzx : normalAxis == 1 ? gridPosition.xzy : gridPosition;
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
diffuseColor.rgb *= vVoxelColor * (1.0 - 0.08 * chequer) * (1.0 - 0.16 * seam);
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
      shader.vertexShader.replace('#include <begin_vertex>', VERTEX_BODY);
    shader.fragmentShader =
      FRAGMENT_DECLARATIONS +
      shader.fragmentShader.replace('#include <color_fragment>', FRAGMENT_BODY);
  };
  return material;
}
