import { ShaperDocument } from '../../../modeling/solid/editing/ShaperDocument';
import { strings } from '../../../translations';
import { GuidePicture } from '../guide/GuidePicture';
import { GuideAnnotations } from './GuideAnnotations';
import { getMoveFrame, getResizeFrame, getTypingFrame } from './guideFrames';
import { ShaperNotices } from './overlay/ShaperNotices';
import { ShaperOverlay } from './overlay/ShaperOverlay';
import { ShaperScene } from './scene/ShaperScene';
import { CAMERA_LIMITS, getFramingBounds } from './shaperCamera';
import { ShaperToolbar } from './toolbar/ShaperToolbar';
import { useShaperTools } from './useShaperTools';

const guideText = strings.shaper.guide;

function createGuideStep(title, getFrame, Annotations) {
  return {
    title,
    picture: <GuidePicture getFrame={getFrame} Annotations={Annotations} />,
  };
}

/** @type {import('../editorModules').EditorModule} */
export const shaperModule = {
  createDocument: (scene, options) => new ShaperDocument(scene, options),
  cameraLimits: CAMERA_LIMITS,
  getFramingBounds,
  useTools: useShaperTools,
  SceneContent: ShaperScene,
  Toolbar: ShaperToolbar,
  Overlay: ShaperOverlay,
  Notices: ShaperNotices,
  guide: {
    settingName: 'hasSeenShaperGuide',
    steps: [
      createGuideStep(guideText.move, getMoveFrame),
      createGuideStep(guideText.resize, getResizeFrame, GuideAnnotations),
      createGuideStep(guideText.type, getTypingFrame, GuideAnnotations),
    ],
  },
};
