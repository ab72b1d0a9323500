/** Applies a column-major affine matrix, and keeps the winding outward if it mirrors. */
export function transformSurface({ positions, indices }, elements) {
  const [xx, xy, xz, , yx, yy, yz, , zx, zy, zz, , tx, ty, tz] = elements;
  const transformed = new Float64Array(positions.length);
  for (let index = 0; index < positions.length; index += 3) {
    const x = positions[index];
    const y = positions[index + 1];
    const z = positions[index + 2];
    transformed[index] = xx * x + yx * y + zx * z + tx;
    transformed[index + 1] = xy * x + yy * y + zy * z + ty;
    transformed[index + 2] = xz * x + yz * y + zz * z + tz;
  }
  const determinant =
    xx * (yy * zz - yz * zy) -
    yx * (xy * zz - xz * zy) +
    zx * (xy * yz - xz * yy);
  return {
    positions: transformed,
    indices: determinant < 0 ? indices.slice().reverse() : indices,
  };
}

export function concatenateSurfaces(surfaces) {
  if (surfaces.length === 1) {
    return surfaces[0];
  }
  const sumLengths = field =>
    surfaces.reduce((sum, surface) => sum + surface[field].length, 0);
  const positions = new Float64Array(sumLengths('positions'));
  const indices = new Uint32Array(sumLengths('indices'));
  let vertexCount = 0;
  let indexCount = 0;
  for (const surface of surfaces) {
    positions.set(surface.positions, vertexCount * 3);
    for (let index = 0; index < surface.indices.length; index++) {
      indices[indexCount++] = surface.indices[index] + vertexCount;
    }
    vertexCount += surface.positions.length / 3;
  }
  return { positions, indices };
}
