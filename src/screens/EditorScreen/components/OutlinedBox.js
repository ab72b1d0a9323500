import { useFrame } from '@react-three/fiber';
import { useRef, useState } from 'react';
import { PixelRatio } from 'react-native';
import { Color } from 'three';

const OUTLINE_WIDTH_PT = 2;
/** Keeps the box clear of the voxel faces that it encloses, in a 16-bit depth buffer too. */
const CLEARANCE = 0.04;

const VERTEX_SHADER = `
varying vec2 vFacePosition;
void main() {
  vFacePosition = uv;
  gl_Position = projectionMatrix * modelViewMatrix * vec4(position, 1.0);
}`;

// GL lines are one pixel wide on phones, so the outline is shaded on the faces.
const FRAGMENT_SHADER = `
uniform vec3 fillColor;
uniform vec3 outlineColor;
uniform float fillOpacity;
uniform float outlineWidthPx;
varying vec2 vFacePosition;
void main() {
  vec2 edgePx = min(vFacePosition, 1.0 - vFacePosition) / max(fwidth(vFacePosition), 1e-6);
  float outline = 1.0 - smoothstep(outlineWidthPx - 1.0, outlineWidthPx, min(edgePx.x, edgePx.y));
  gl_FragColor = mix(vec4(fillColor, fillOpacity), vec4(outlineColor, 1.0), outline);
  #include <colorspace_fragment>
}`;

function createMaterialParameters() {
  return {
    vertexShader: VERTEX_SHADER,
    fragmentShader: FRAGMENT_SHADER,
    uniforms: {
      fillColor: { value: new Color() },
      outlineColor: { value: new Color() },
      fillOpacity: { value: 0 },
      outlineWidthPx: { value: OUTLINE_WIDTH_PT * PixelRatio.get() },
    },
    transparent: true,
    depthWrite: false,
  };
}

/** A translucent box. `getBox` is read on every frame, and returns `{ min, max }` or nothing. */
export function OutlinedBox({
  name,
  getBox,
  fillColor,
  fillOpacity,
  outlineColor,
}) {
  const meshRef = useRef(null);
  const [materialParameters] = useState(createMaterialParameters);

  useFrame(() => {
    const box = getBox();
    const mesh = meshRef.current;
    mesh.visible = Boolean(box);
    if (box) {
      mesh.position.fromArray(
        box.min.map((min, axis) => (min + box.max[axis]) / 2),
      );
      mesh.scale.fromArray(
        box.min.map((min, axis) => box.max[axis] - min + 2 * CLEARANCE),
      );
    }
  });

  return (
    <mesh ref={meshRef} name={name}>
      <boxGeometry />
      <shaderMaterial
        args={[materialParameters]}
        uniforms-fillColor-value={fillColor}
        uniforms-outlineColor-value={outlineColor}
        uniforms-fillOpacity-value={fillOpacity}
      />
    </mesh>
  );
}
