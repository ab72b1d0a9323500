import { BufferAttribute, BufferGeometry, Color, Matrix3 } from 'three';

const colorCache = new Map();
const normalMatrix = new Matrix3();

function getLinearColor(hex) {
  if (!colorCache.has(hex)) {
    colorCache.set(hex, new Color(hex));
  }
  return colorCache.get(hex);
}

function getHeightRange(positions) {
  let minY = Infinity;
  let maxY = -Infinity;
  for (let offset = 1; offset < positions.length; offset += 3) {
    const y = positions[offset];
    minY = y < minY ? y : minY;
    maxY = y > maxY ? y : maxY;
  }
  return [minY, maxY];
}

// The matrix products are written out: Hermes has no JIT to inline Vector3's methods.
function writeVertices(output, start, { template, color, matrix }, sideGain) {
  const { positions, normals } = template;
  const { outputPositions, outputNormals, outputColors } = output;
  const m = matrix.elements;
  const n = normalMatrix.getNormalMatrix(matrix).elements;
  const isGradient = Array.isArray(color);
  const { r, g, b } = getLinearColor(isGradient ? color[0] : color);
  const top = getLinearColor(isGradient ? color[1] : color);
  const [deltaR, deltaG, deltaB] = [top.r - r, top.g - g, top.b - b];
  const [minY, maxY] = isGradient ? getHeightRange(positions) : [0, 1];

  for (let source = 0; source < positions.length; source += 3) {
    const target = start + source;
    const x = positions[source];
    const y = positions[source + 1];
    const z = positions[source + 2];
    outputPositions[target] = m[0] * x + m[4] * y + m[8] * z + m[12];
    outputPositions[target + 1] = m[1] * x + m[5] * y + m[9] * z + m[13];
    outputPositions[target + 2] = m[2] * x + m[6] * y + m[10] * z + m[14];

    const u = normals[source];
    const v = normals[source + 1];
    const w = normals[source + 2];
    const normalX = n[0] * u + n[3] * v + n[6] * w;
    const normalY = n[1] * u + n[4] * v + n[7] * w;
    const normalZ = n[2] * u + n[5] * v + n[8] * w;
    const length = Math.sqrt(
      normalX * normalX + normalY * normalY + normalZ * normalZ,
    );
    outputNormals[target] = normalX / length;
    outputNormals[target + 1] = normalY / length;
    outputNormals[target + 2] = normalZ / length;

    const blend = (y - minY) / (maxY - minY);
    const gain = 1 + sideGain * (1 - normalY / length);
    outputColors[target] = (r + deltaR * blend) * gain;
    outputColors[target + 1] = (g + deltaG * blend) * gain;
    outputColors[target + 2] = (b + deltaB * blend) * gain;
  }
}

/**
 * Merges `{ template, color, matrix }` shapes into one vertex-coloured geometry.
 * `sideGain` brightens faces that do not point up, as baked bounce light.
 */
export function mergeShapes(shapes, sideGain) {
  let floatCount = 0;
  let indexCount = 0;
  shapes.forEach(({ template }) => {
    floatCount += template.positions.length;
    indexCount += template.indices.length;
  });
  const output = {
    outputPositions: new Float32Array(floatCount),
    outputNormals: new Float32Array(floatCount),
    outputColors: new Float32Array(floatCount),
  };
  const IndexArray = floatCount / 3 < 65535 ? Uint16Array : Uint32Array;
  const outputIndices = new IndexArray(indexCount);

  let vertexStart = 0;
  let indexStart = 0;
  shapes.forEach(shape => {
    const { positions, indices } = shape.template;
    writeVertices(output, vertexStart * 3, shape, sideGain);
    for (let offset = 0; offset < indices.length; offset++) {
      outputIndices[indexStart + offset] = vertexStart + indices[offset];
    }
    vertexStart += positions.length / 3;
    indexStart += indices.length;
  });

  return new BufferGeometry()
    .setAttribute('position', new BufferAttribute(output.outputPositions, 3))
    .setAttribute('normal', new BufferAttribute(output.outputNormals, 3))
    .setAttribute('color', new BufferAttribute(output.outputColors, 3))
    .setIndex(new BufferAttribute(outputIndices, 1));
}
