import { CharacterDocument } from '../../../modeling/character/editing/CharacterDocument';
import { CharacterActions } from './CharacterActions';
import { CAMERA_LIMITS, getFramingBounds } from './characterCamera';
import { CharacterScene } from './CharacterScene';
import { CharacterToolbar } from './CharacterToolbar';
import { useCharacterTools } from './useCharacterTools';

/** @type {import('../editorModules').EditorModule} */
export const characterModule = {
  createDocument: (scene, options) => new CharacterDocument(scene, options),
  cameraLimits: CAMERA_LIMITS,
  getFramingBounds,
  useTools: useCharacterTools,
  SceneContent: CharacterScene,
  Toolbar: CharacterToolbar,
  hasSizeChip: false,
  shouldAvoidViewCube: true,
  Actions: CharacterActions,
};
