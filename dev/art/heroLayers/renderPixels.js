import { OrthographicCamera, Scene, Vector3, WebGLRenderer } from 'three';
import { createSceneLights } from '../../../src/components/viewport/createSceneLights';

export const PIXELS_PER_UNIT = 140;
const SUPERSAMPLING = 3;
const MARGIN_PIXELS = 2;
const VIEW_DIRECTION = new Vector3(-0.18, 0.1, 1);

const renderer = new WebGLRenderer({ alpha: true });
// Without perspective, a head's picture fits every body by translation alone.
const camera = new OrthographicCamera(-1, 1, 1, -1, 1, 20);
camera.position.copy(VIEW_DIRECTION).setLength(10);
camera.lookAt(0, 0, 0);
camera.updateMatrixWorld();

/** Returns `[x, y]` in units, with y up. */
export function projectPoint(point) {
  const { x, y } = point.clone().applyMatrix4(camera.matrixWorldInverse);
  return [x, y];
}

/** Returns the pixels that `root` covers, with `left` and `top` measured from `origin`; or null. */
export function measureView(root, origin) {
  const [min, max] = [
    [Infinity, Infinity],
    [-Infinity, -Infinity],
  ];
  const vertex = new Vector3();
  root.updateMatrixWorld(true);
  root.traverse(({ geometry, matrixWorld }) => {
    const positions = geometry?.attributes.position;
    for (let index = 0; index < positions?.count; index++) {
      vertex.fromBufferAttribute(positions, index).applyMatrix4(matrixWorld);
      projectPoint(vertex).forEach((value, axis) => {
        const pixels = (value - origin[axis]) * PIXELS_PER_UNIT;
        min[axis] = Math.min(min[axis], Math.floor(pixels) - MARGIN_PIXELS);
        max[axis] = Math.max(max[axis], Math.ceil(pixels) + MARGIN_PIXELS);
      });
    }
  });
  const [width, height] = [max[0] - min[0], max[1] - min[1]];
  return width > 0
    ? { origin, left: min[0], top: max[1], width, height }
    : null;
}

/** Averages the samples of each pixel, and puts the top row first. */
function downsamplePixels(samples, width, height) {
  const pixels = new Float32Array(width * height * 4);
  const weight = 1 / (255 * SUPERSAMPLING ** 2);
  let sampleOffset = 0;
  for (let y = 0; y < height * SUPERSAMPLING; y++) {
    const rowOffset = (height - 1 - Math.floor(y / SUPERSAMPLING)) * width * 4;
    for (let x = 0; x < width * SUPERSAMPLING; x++) {
      const offset = rowOffset + Math.floor(x / SUPERSAMPLING) * 4;
      for (let component = 0; component < 4; component++) {
        pixels[offset + component] += samples[sampleOffset++] * weight;
      }
    }
  }
  return pixels;
}

/** Returns premultiplied RGBA in [0, 1] of `objects`, in a result of `measureView`. */
export function renderPixels(objects, { origin, left, top, width, height }) {
  camera.left = origin[0] + left / PIXELS_PER_UNIT;
  camera.right = camera.left + width / PIXELS_PER_UNIT;
  camera.top = origin[1] + top / PIXELS_PER_UNIT;
  camera.bottom = camera.top - height / PIXELS_PER_UNIT;
  camera.updateProjectionMatrix();

  const size = [width * SUPERSAMPLING, height * SUPERSAMPLING];
  const canvas = renderer.domElement;
  if (canvas.width !== size[0] || canvas.height !== size[1]) {
    renderer.setSize(...size);
  }
  renderer.render(new Scene().add(createSceneLights(), ...objects), camera);
  const gl = renderer.getContext();
  const samples = new Uint8Array(size[0] * size[1] * 4);
  gl.readPixels(0, 0, ...size, gl.RGBA, gl.UNSIGNED_BYTE, samples);
  return downsamplePixels(samples, width, height);
}
