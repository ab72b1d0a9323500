import { doBoundsEnclose, mergeBounds } from '../../../modeling/solid/bounds';
import {
  createDisplayParts,
  measureDisplayParts,
} from '../../../modeling/solid/createDisplayParts';
import {
  getNodeBounds,
  getNodeMatrix,
  getSolidBounds,
  isNodeSubtractive,
  listPrimitives,
} from '../../../modeling/solid/nodeTransform';
import { runSteps } from '../../../services/runSteps';

/** Returns whether `nodes` hold, at any depth, a hole beside a solid. */
export function needsCut(nodes) {
  const primitives = listPrimitives(nodes);
  const holeCount = primitives.filter(entry => entry.isSubtractive).length;
  return holeCount > 0 && holeCount < primitives.length;
}

/** Returns whether the bounds of each solid in `nodes` lie inside those of a hole. */
function mayRemoveEverything(nodes) {
  const holeBounds = nodes.filter(isNodeSubtractive).map(getNodeBounds);
  return nodes.every(
    node =>
      isNodeSubtractive(node) ||
      holeBounds.some(bounds =>
        doBoundsEnclose(bounds, getSolidBounds([node])),
      ),
  );
}

/**
 * Cuts holes in the background, one list of sibling nodes at a time: the children of each
 * top-level group, and the whole design while the cut is shown or may leave nothing. A group is cut
 * in its own frame, so moving, turning or scaling it reuses the result. Nothing runs during a drag.
 */
export class CutScheduler {
  /** @param {() => Promise<unknown>} saveDesign awaited before each cut */
  constructor(document, saveDesign) {
    this.document = document;
    this.saveDesign = saveDesign;
    this.isSceneCutEnabled = false;
    /** By node list: `{ parts, bounds }`, `{ error }`, or `{}` if it needs no cut or was cancelled. */
    this.outcomes = new WeakMap();
    this.boundsByGroup = new WeakMap();
    this.job = null;
    this.listeners = new Set();
  }

  subscribe = listener => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  /** Follows the document until the returned function is called. */
  start() {
    const unsubscribe = this.document.subscribeToView(() => this.updateJob());
    this.updateJob();
    return () => {
      unsubscribe();
      this.stopJob();
    };
  }

  /** Enabling also retries the cuts that were cancelled or failed. */
  setSceneCutEnabled(isEnabled) {
    this.isSceneCutEnabled = isEnabled;
    if (isEnabled) {
      this.listTargets()
        .filter(nodes => !this.getParts(nodes))
        .forEach(nodes => this.outcomes.delete(nodes));
    }
    this.updateJob();
    this.notifyListeners();
  }

  /** Leaves every unfinished list uncut, with translucent holes, until it changes. */
  cancelCuts() {
    this.listTargets()
      .filter(nodes => !this.outcomes.has(nodes))
      .forEach(nodes => this.outcomes.set(nodes, {}));
    this.updateJob();
  }

  /** Returns the display parts of `nodes` in their own frame, or undefined if they are uncut. */
  getParts(nodes) {
    return this.outcomes.get(nodes)?.parts;
  }

  /** Returns a group's display parts in the scene's frame, or undefined for any uncut node. */
  getGroupParts(node) {
    const parts =
      node.type === 'group' &&
      !isNodeSubtractive(node) &&
      this.getParts(node.children);
    // A group whose holes remove everything counts as uncut, so that it can still be found.
    if (!parts?.length) {
      return undefined;
    }
    const groupMatrix = getNodeMatrix(node);
    return parts.map(part => ({
      ...part,
      matrix: part.matrix.clone().premultiply(groupMatrix),
    }));
  }

  /** Returns the bounds of the solids after every finished cut, or null if there is no solid. */
  getBounds() {
    const { nodes } = this.document;
    return (
      this.outcomes.get(nodes)?.bounds ??
      mergeBounds(nodes.map(node => this.measureNode(node)).filter(Boolean))
    );
  }

  measureNode(node) {
    const parts = !this.boundsByGroup.has(node) && this.getGroupParts(node);
    if (parts) {
      this.boundsByGroup.set(node, measureDisplayParts(parts));
    }
    return this.boundsByGroup.get(node) ?? getSolidBounds([node]);
  }

  /** @returns {number | null} null when idle */
  getProgress = () => this.job?.progress ?? null;

  /** @returns {'failed' | 'everythingRemoved' | null} */
  getProblem = () => {
    const outcomes = this.listTargets().map(nodes => this.outcomes.get(nodes));
    if (outcomes.some(outcome => outcome?.error)) {
      return 'failed';
    }
    return outcomes.some(outcome => outcome?.parts?.length === 0)
      ? 'everythingRemoved'
      : null;
  };

  listTargets() {
    const { nodes } = this.document;
    const groupTargets = nodes
      .filter(node => node.type === 'group' && !isNodeSubtractive(node))
      .map(group => group.children);
    return this.isSceneCutEnabled || mayRemoveEverything(nodes)
      ? [nodes, ...groupTargets]
      : groupTargets;
  }

  findPendingTarget() {
    return this.listTargets().find(nodes => {
      if (!this.outcomes.has(nodes) && !needsCut(nodes)) {
        this.outcomes.set(nodes, {});
      }
      return !this.outcomes.has(nodes);
    });
  }

  updateJob() {
    const nodes = this.document.previewNodes
      ? undefined
      : this.findPendingTarget();
    if (nodes !== this.job?.nodes) {
      this.stopJob();
      if (nodes) {
        this.job = { nodes, controller: new AbortController(), progress: 0 };
        this.runJob(this.job);
      }
    }
    this.notifyListeners();
  }

  stopJob() {
    this.job?.controller.abort();
    this.job = null;
  }

  async runJob(job) {
    const { nodes } = job;
    const { signal } = job.controller;
    const onProgress = progress => {
      job.progress = progress;
      this.notifyListeners();
    };
    let outcome;
    try {
      await this.saveDesign();
      const steps = createDisplayParts(nodes);
      const parts = await runSteps(steps, { signal, onProgress });
      outcome = { parts, bounds: parts && measureDisplayParts(parts) };
    } catch (error) {
      outcome = { error };
    }
    if (!signal.aborted) {
      this.outcomes.set(nodes, outcome);
      this.updateJob();
    }
  }

  notifyListeners() {
    this.listeners.forEach(listener => listener());
  }
}
