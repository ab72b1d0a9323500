export function checkConnected(_, analysis) {
  const { componentCount } = analysis.getComponents();
  return componentCount === 1
    ? null
    : { type: 'disconnected', amount: componentCount };
}

/** Positive when (x, z) lies to the left of the line from `start` to `end`. */
function getCrossProduct(start, end, x, z) {
  return (end.x - start.x) * (z - start.z) - (end.z - start.z) * (x - start.x);
}

/** One half of Andrew's monotone chain: keeps the points at which the path turns left. */
function buildConvexChain(points) {
  const chain = [];
  points.forEach(point => {
    while (
      chain.length >= 2 &&
      getCrossProduct(
        chain[chain.length - 2],
        chain[chain.length - 1],
        point.x,
        point.z,
      ) <= 0
    ) {
      chain.pop();
    }
    chain.push(point);
  });
  return chain;
}

/** Returns the convex hull of the spans' corners, anticlockwise in the (x, z) plane. */
function buildFootprintHull(floorSpans) {
  const extentsByZ = new Map();
  const includeSpan = (z, minX, maxX) => {
    const extent = extentsByZ.get(z);
    if (extent) {
      extent.minX = Math.min(extent.minX, minX);
      extent.maxX = Math.max(extent.maxX, maxX);
    } else {
      extentsByZ.set(z, { z, minX, maxX });
    }
  };
  floorSpans.forEach(({ z, minX, maxX }) => {
    includeSpan(z, minX, maxX);
    includeSpan(z + 1, minX, maxX);
  });
  const extents = Array.from(extentsByZ.values()).sort((a, b) => a.z - b.z);
  const rightSide = extents.map(({ z, maxX }) => ({ x: maxX, z }));
  const leftSide = extents.map(({ z, minX }) => ({ x: minX, z })).reverse();
  return buildConvexChain(rightSide).concat(buildConvexChain(leftSide));
}

/** A centre of mass exactly on the hull's edge is unstable: the slightest push topples it. */
function isStaticallyStable({ voxelCount, sumX, sumZ, floorSpans }) {
  // Coordinates are multiplied by 2 * voxelCount, so that the test is exact integer arithmetic.
  const scale = 2 * voxelCount;
  const centerX = 2 * sumX + voxelCount;
  const centerZ = 2 * sumZ + voxelCount;
  const hull = buildFootprintHull(floorSpans).map(({ x, z }) => ({
    x: x * scale,
    z: z * scale,
  }));
  return hull.every(
    (start, index) =>
      getCrossProduct(
        start,
        hull[(index + 1) % hull.length],
        centerX,
        centerZ,
      ) > 0,
  );
}

export function checkStaticStability(_, analysis) {
  const { componentCount, groundedComponents } = analysis.getComponents();
  const floatingCount = componentCount - groundedComponents.length;
  if (floatingCount > 0) {
    return { type: 'floating', amount: floatingCount };
  }
  return groundedComponents.every(isStaticallyStable)
    ? null
    : { type: 'unbalanced' };
}
