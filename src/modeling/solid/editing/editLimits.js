import { SceneError } from '../../SceneError';
import {
  countNodes,
  MAX_GROUP_DEPTH,
  MAX_NODE_COUNT,
  measureGroupDepth,
} from '../limits';
import { shaperSceneFormat } from '../shaperSceneFormat';

/**
 * Returns the limit that a design of `nodes` would exceed, so that every edit can be saved.
 * @returns {'too_many_nodes' | 'too_deep' | 'out_of_range' | null}
 */
export function findExceededLimit(nodes) {
  if (countNodes(nodes) > MAX_NODE_COUNT) {
    return 'too_many_nodes';
  }
  if (measureGroupDepth(nodes) > MAX_GROUP_DEPTH) {
    return 'too_deep';
  }
  try {
    shaperSceneFormat.validateFields({ nodes });
    return null;
  } catch (error) {
    if (error instanceof SceneError) {
      return 'out_of_range';
    }
    throw error;
  }
}
