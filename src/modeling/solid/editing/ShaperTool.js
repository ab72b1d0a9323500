import { Vector3 } from 'three';
import { isNodeSubtractive } from '../nodeTransform';
import {
  createBodyDrag,
  FREE_STEPS,
  HANDLE_DRAG_FACTORIES,
  SNAPPED_STEPS,
} from './drags';
import { findHandle, listHandles } from './handles';
import { createRay, pickNodes } from './pickNode';
import { ScreenProjection } from './ScreenProjection';

const PICK_TOLERANCE_PT = 10;

/**
 * Turns strokes into selections and drags: idle, then pressed on a handle or a shape, then
 * dragging. A drag is previewed on the document, and becomes one undo step when it ends.
 */
export class ShaperTool {
  /**
   * @param {object} options
   * @param {import('./ShaperDocument').ShaperDocument} options.document
   * @param {import('../../camera/CameraController').CameraController} options.camera
   * @param {'move' | 'resize' | 'rotate' | 'multiSelect'} options.mode `multiSelect` has no handles.
   * @param {boolean} options.isSnapping
   * @param {import('./handles').HandleArea} options.handleArea
   * @param {(limitCode: string) => void} options.onLimitExceeded
   */
  constructor(options) {
    Object.assign(this, options);
    this.stroke = null;
  }

  listHandles() {
    const { mode, document, camera, handleArea } = this;
    return mode === 'multiSelect'
      ? []
      : listHandles(mode, document.getSelectedNodes(), camera, handleArea);
  }

  /** Returns the index of the handle that is being dragged, or null. */
  getActiveHandleIndex() {
    return this.stroke?.handle?.index ?? null;
  }

  hasTarget(ray, point) {
    return Boolean(findHandle(this.listHandles(), point) ?? this.pickNode(ray));
  }

  /** A selected hole wins over a nearer solid, since holes are usually inside one. */
  pickNode(ray) {
    const { document, camera } = this;
    const pointsPerMm = new ScreenProjection(camera).getPointsPerMm(
      new Vector3(...camera.pose.target),
    );
    const hits = pickNodes(
      document.nodes,
      createRay(ray),
      PICK_TOLERANCE_PT / pointsPerMm,
    );
    const isSelectedHole = ({ node }) =>
      document.selectedIds.includes(node.id) && isNodeSubtractive(node);
    return hits.find(isSelectedHole) ?? hits[0];
  }

  beginStroke(ray, point) {
    const handle = findHandle(this.listHandles(), point);
    this.stroke = {
      start: { ray: createRay(ray), point: { x: point.x, y: point.y } },
      handle,
      hit: handle ? null : this.pickNode(ray),
      initialNodes: this.document.nodes,
      initialSelectedIds: this.document.selectedIds,
      getDraggedNodes: null,
    };
  }

  beginDrag() {
    const { document, mode } = this;
    const { start, handle, hit } = this.stroke;
    if (hit && !document.selectedIds.includes(hit.node.id)) {
      this.selectNode(hit.node.id);
    }
    const dragStart = {
      nodes: document.getSelectedNodes(),
      start,
      steps: this.isSnapping ? SNAPPED_STEPS : FREE_STEPS,
    };
    return handle
      ? HANDLE_DRAG_FACTORIES[mode](dragStart, handle)
      : createBodyDrag(dragStart, hit.point);
  }

  moveStroke(ray, point) {
    if (!this.isStrokeCurrent()) {
      return;
    }
    this.stroke.getDraggedNodes ??= this.beginDrag();
    const nodes = this.stroke.getDraggedNodes({ ray: createRay(ray), point });
    if (nodes) {
      this.document.setPreview(nodes);
    }
  }

  endStroke() {
    const { document } = this;
    const { hit, getDraggedNodes } = this.stroke;
    const isCurrent = this.isStrokeCurrent();
    this.stroke = null;
    if (isCurrent && getDraggedNodes) {
      const limitCode = document.commitEdit({
        nodes: document.getVisibleNodes(),
      });
      if (limitCode) {
        this.onLimitExceeded(limitCode);
      }
    } else if (isCurrent && hit) {
      this.selectNode(hit.node.id);
    }
  }

  cancelStroke() {
    const { initialSelectedIds } = this.stroke;
    const isCurrent = this.isStrokeCurrent();
    this.stroke = null;
    if (isCurrent) {
      this.document.selectNodes(initialSelectedIds);
    }
  }

  handleBackgroundTap() {
    if (this.mode !== 'multiSelect') {
      this.document.selectNodes([]);
    }
  }

  selectNode(nodeId) {
    if (this.mode === 'multiSelect') {
      this.document.toggleSelection(nodeId);
    } else {
      this.document.selectNodes([nodeId]);
    }
  }

  /** Another finger may press Undo or Delete in mid-stroke, which abandons the stroke. */
  isStrokeCurrent() {
    return this.stroke.initialNodes === this.document.nodes;
  }
}
