import {
  Color,
  DataTexture,
  DoubleSide,
  LinearFilter,
  RedFormat,
  ShaderMaterial,
} from 'three';
import { GRID_SIZE } from '../../../modeling/voxel/gridLayout';
import { colors } from '../../../theme';
import { GRID_LINE_GLSL } from '../gridLineGlsl';

const VERTEX_SHADER = `
varying vec2 vCell;
void main() {
  vec4 scenePosition = modelMatrix * vec4(position, 1.0);
  vCell = scenePosition.xz;
  gl_Position = projectionMatrix * viewMatrix * scenePosition;
}`;

const FRAGMENT_SHADER = `
uniform vec3 surfaceColor;
uniform vec3 lineColor;
uniform vec3 shadowColor;
uniform sampler2D footprint;
varying vec2 vCell;

${GRID_LINE_GLSL}
float sampleFootprint(float x, float z) {
  return texture2D(footprint, (vCell + vec2(x, z)) / ${GRID_SIZE}.0).r;
}

void main() {
  float line = max(0.75 * getLineCoverage(1.0, 0.012), getLineCoverage(4.0, 0.035));
  float shadow = 0.25 * (sampleFootprint(-0.5, -0.1) + sampleFootprint(0.1, -0.1)
    + sampleFootprint(-0.5, 0.5) + sampleFootprint(0.1, 0.5));
  // From below only the lines are drawn, so that the model's underside shows.
  if (!gl_FrontFacing && line < 0.4) discard;
  vec3 color = mix(mix(surfaceColor, lineColor, line), shadowColor, 0.55 * shadow);
  gl_FragColor = vec4(gl_FrontFacing ? color : lineColor, 1.0);
  #include <colorspace_fragment>
}`;

/** The plate's grid lines, and a soft shadow from `uniforms.footprint`, one texel per column. */
export function createPlateMaterial() {
  const footprint = new DataTexture(
    new Uint8Array(GRID_SIZE ** 2),
    GRID_SIZE,
    GRID_SIZE,
    RedFormat,
  );
  footprint.magFilter = LinearFilter;
  footprint.minFilter = LinearFilter;
  return new ShaderMaterial({
    vertexShader: VERTEX_SHADER,
    fragmentShader: FRAGMENT_SHADER,
    uniforms: {
      surfaceColor: { value: new Color(colors.buildPlate.surface) },
      lineColor: { value: new Color(colors.buildPlate.line) },
      shadowColor: { value: new Color(colors.buildPlate.shadow) },
      footprint: { value: footprint },
    },
    side: DoubleSide,
    depthTest: false,
    depthWrite: false,
  });
}
