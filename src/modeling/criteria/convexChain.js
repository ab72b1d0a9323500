/** Positive when (x, z) lies to the left of the line from `start` to `end`. */
export function getCrossProduct(start, end, x, z) {
  return (end.x - start.x) * (z - start.z) - (end.z - start.z) * (x - start.x);
}

/** One half of Andrew's monotone chain: keeps the points at which the path turns left. */
export function buildConvexChain(points) {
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
