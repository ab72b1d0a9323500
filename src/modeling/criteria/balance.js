import { buildConvexChain, getCrossProduct } from './convexChain';

export function checkComponentCount(componentCount) {
  return componentCount === 1
    ? null
    : { type: 'disconnected', amount: componentCount };
}

export function checkConnected(_, analysis) {
  return checkComponentCount(analysis.getComponents().componentCount);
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
