import { blockerModule } from './blocker/blockerModule';
import { characterModule } from './character/characterModule';
import { shaperModule } from './shaper/shaperModule';

/**
 * What a design module gives to the editor shell.
 *
 * @typedef {object} EditorModule
 * @property {(scene: object, options: { maxUndoSteps: number }) => object} createDocument
 *   Returns a DesignDocument.
 * @property {{ sceneBounds: object, minDistance: number, maxDistance: number }} cameraLimits
 * @property {(document: object) => object} getFramingBounds The box that the camera frames.
 * @property {(document: object, context: object) => { activeTool: object }} useTools
 *   Holds the tool selection. Its result reaches `SceneContent` and `Toolbar` as `tools`.
 *   `context` holds `camera`, `saver`, `workArea`, `isModelPresented`, `frameModel`,
 *   `frameBounds` and `onHint`. The size chip measures the result's optional `boundsSource`,
 *   which has `subscribe` and `getBounds`, in place of the document.
 * @property {import('react').ComponentType} SceneContent Takes `document`, `tools`, `looseParts`.
 * @property {import('react').ComponentType} Toolbar Takes `document`, `tools`, `initialToolId`, `onHint`.
 * @property {import('react').ComponentType} [Actions]
 *   Replaces the guide and zoom buttons. Takes `tools`, `saver`, `onHint`.
 * @property {import('react').ComponentType} [Overlay] Fills the work area. Takes `document`, `tools`.
 * @property {import('react').ComponentType} [Notices] Sits above the size chip. Takes `tools`.
 * @property {boolean} [hasSizeChip] True by default.
 * @property {boolean} [shouldAvoidViewCube] Frames the model below or beside the view cube.
 * @property {{ settingName: string, steps: object[] }} [guide]
 */

/** @type {Record<string, EditorModule>} */
export const EDITOR_MODULES = {
  blocker: blockerModule,
  shaper: shaperModule,
  character: characterModule,
};
