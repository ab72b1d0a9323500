import { VoxelDocument } from '../../../modeling/voxel/VoxelDocument';
import { strings } from '../../../translations';
import { GuidePicture } from '../guide/GuidePicture';
import { CAMERA_LIMITS, getFramingBounds } from './blockerCamera';
import { BlockerScene } from './BlockerScene';
import { BlockerToolbar } from './BlockerToolbar';
import { getDragFrame, getOrbitFrame, getTapFrame } from './guideFrames';
import { useBlockerTools } from './useBlockerTools';

const guideText = strings.editor.blocker.guide;

/** @type {import('../editorModules').EditorModule} */
export const blockerModule = {
  createDocument: (scene, options) => new VoxelDocument(scene, options),
  cameraLimits: CAMERA_LIMITS,
  getFramingBounds,
  useTools: useBlockerTools,
  SceneContent: BlockerScene,
  Toolbar: BlockerToolbar,
  guide: {
    settingName: 'hasSeenEditorGuide',
    steps: [
      {
        title: guideText.tap,
        picture: <GuidePicture getFrame={getTapFrame} />,
      },
      {
        title: guideText.drag,
        picture: <GuidePicture getFrame={getDragFrame} />,
      },
      {
        title: guideText.orbit,
        picture: <GuidePicture getFrame={getOrbitFrame} />,
      },
    ],
  },
};
