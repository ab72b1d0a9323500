/** Groups count as nodes. */
export const MAX_NODE_COUNT = 500;
export const MAX_GROUP_DEPTH = 10;
/** Code points in one text node. */
export const MAX_TEXT_LENGTH = 40;

/** The ranges that the editor offers. */
export const MIN_SIZE_MM = 0.1;
export const MAX_SIZE_MM = 1000;
export const MAX_POSITION_MM = 1000;

/**
 * The ranges that a scene file may hold, after multiplying by the scale of every enclosing group.
 * They are wider than the editor's, because scaling a group scales its smallest child too.
 */
export const MIN_STORED_SIZE_MM = 0.001;
export const MAX_STORED_LENGTH_MM = 100000;

export function countNodes(nodes) {
  return nodes.reduce(
    (count, node) =>
      count + 1 + (node.type === 'group' ? countNodes(node.children) : 0),
    0,
  );
}

/** Returns 0 for primitives only, 1 for a group of primitives, and so on. */
export function measureGroupDepth(nodes) {
  return nodes.reduce(
    (depth, node) =>
      node.type === 'group'
        ? Math.max(depth, 1 + measureGroupDepth(node.children))
        : depth,
    0,
  );
}
