import { PixelRatio } from 'react-native';
import { Color, DoubleSide, MeshLambertMaterial, ShaderMaterial } from 'three';
import { createPartMaterial } from '../../../../components/viewport/PartMeshes';
import { colors } from '../../../../theme';
import { GRID_LINE_GLSL } from '../../gridLineGlsl';

const STRIPE_PERIOD_PT = 12;

// Every vertex lands on the workplane along the light, so the same shader draws shadows.
const FLOOR_VERTEX_SHADER = `
varying vec2 vCell;
void main() {
  vec4 scenePosition = modelMatrix * vec4(position, 1.0);
  vCell = scenePosition.xz + max(scenePosition.y, 0.0) * vec2(0.22, -0.06);
  gl_Position = projectionMatrix * viewMatrix * vec4(vCell.x, 0.0, vCell.y, 1.0);
}`;

const FLOOR_FRAGMENT_SHADER = `
uniform vec3 surfaceColor;
uniform vec3 lineColor;
uniform vec3 shadowColor;
uniform float shadowStrength;
uniform float opacity;
uniform vec4 extent;
varying vec2 vCell;
${GRID_LINE_GLSL}
void main() {
  float line = max(0.45 * getLineCoverage(1.0, 0.01), getLineCoverage(10.0, 0.08));
  if (any(lessThan(vCell, extent.xy)) || any(greaterThan(vCell, extent.zw))) discard;
  // From below only the lines are drawn, so that the model's underside shows.
  if (cameraPosition.y < 0.0 && line < 0.5) discard;
  vec3 color = mix(mix(surfaceColor, lineColor, line), shadowColor, shadowStrength);
  gl_FragColor = vec4(color, opacity);
  #include <colorspace_fragment>
}`;

/**
 * The workplane's grid, with lines at 1 mm and 10 mm.
 * @param {import('three').Vector4} extent min X, min Z, max X and max Z; read on every frame
 */
export function createFloorMaterial(extent, options = {}) {
  const { shadowStrength = 0, opacity = 1 } = options;
  const isTranslucent = opacity < 1;
  return new ShaderMaterial({
    vertexShader: FLOOR_VERTEX_SHADER,
    fragmentShader: FLOOR_FRAGMENT_SHADER,
    uniforms: {
      surfaceColor: { value: new Color(colors.buildPlate.surface) },
      lineColor: { value: new Color(colors.buildPlate.line) },
      shadowColor: { value: new Color(colors.buildPlate.shadow) },
      shadowStrength: { value: shadowStrength },
      opacity: { value: opacity },
      extent: { value: extent },
    },
    side: DoubleSide,
    forceSinglePass: true,
    transparent: isTranslucent,
    depthTest: isTranslucent,
    depthWrite: false,
    polygonOffset: true,
    polygonOffsetFactor: 1,
    polygonOffsetUnits: 2,
  });
}

/** Grey and striped, so that a hole differs from a solid by more than its colour. */
export function createHoleMaterial({ opacity, depthTest }) {
  const material = new MeshLambertMaterial({
    color: colors.buildPlate.shadow,
    transparent: true,
    opacity,
    depthTest,
    depthWrite: false,
    polygonOffset: true,
    polygonOffsetFactor: -1,
    polygonOffsetUnits: -2,
  });
  const periodPx = (STRIPE_PERIOD_PT * PixelRatio.get()).toFixed(1);
  material.onBeforeCompile = shader => {
    shader.fragmentShader = shader.fragmentShader.replace(
      '#include <color_fragment>',
      `float stripe = step(0.5, fract((gl_FragCoord.x - gl_FragCoord.y) / ${periodPx}));
      diffuseColor.rgb = mix(diffuseColor.rgb, vec3(1.0), 0.8 * stripe);`,
    );
  };
  return material;
}

/** Draws in front of the coplanar faces of the model. */
export function createLoosePartMaterial(color) {
  return Object.assign(createPartMaterial(color), {
    polygonOffset: true,
    polygonOffsetFactor: -1,
    polygonOffsetUnits: -4,
  });
}
