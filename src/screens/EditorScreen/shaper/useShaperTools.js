import { useEffect, useMemo, useState } from 'react';
import { useNamedSheets } from '../../../hooks/useNamedSheets';
import { ShaperTool } from '../../../modeling/solid/editing/ShaperTool';
import { getNodesBounds } from '../../../modeling/solid/nodeTransform';
import { createLimitHint, createShaperActions } from './createShaperActions';
import { CutScheduler } from './CutScheduler';
import { getOverlayLayout } from './overlay/overlayLayout';
import { areBoundsInView } from './shaperCamera';

const UNMEASURED_AREA = { x: 0, y: 0, width: 0, height: 0 };
/** Every other panel shows the move handles. */
const PANELS_WITH_OWN_MODE = ['resize', 'rotate', 'multiSelect'];

function useCutScheduler(document, saver, isSceneCutEnabled) {
  const [cuts] = useState(
    () => new CutScheduler(document, () => saver.save({ shouldUpload: false })),
  );
  useEffect(() => cuts.start(), [cuts]);
  useEffect(
    () => cuts.setSceneCutEnabled(isSceneCutEnabled),
    [cuts, isSceneCutEnabled],
  );
  return cuts;
}

export function useShaperTools(document, context) {
  const { camera, saver, isModelPresented, frameModel, onHint } = context;
  const workArea = context.workArea ?? UNMEASURED_AREA;
  const [panelId, setPanelId] = useState('add');
  const [isSnapping, setIsSnapping] = useState(true);
  const [isCutShown, setIsCutShown] = useState(false);
  const sheets = useNamedSheets();
  const cuts = useCutScheduler(document, saver, isCutShown || isModelPresented);
  const mode = PANELS_WITH_OWN_MODE.includes(panelId) ? panelId : 'move';
  const isChallenge = Boolean(saver.design.challengeId);
  const { railStyle, handleArea } = useMemo(
    () => getOverlayLayout(workArea, isChallenge),
    [isChallenge, workArea],
  );

  const activeTool = useMemo(
    () =>
      new ShaperTool({
        document,
        camera,
        mode,
        isSnapping,
        handleArea,
        onLimitExceeded: limitCode => onHint(createLimitHint(limitCode)),
      }),
    [camera, document, handleArea, isSnapping, mode, onHint],
  );

  function revealSelection() {
    const bounds = getNodesBounds(document.getSelectedNodes());
    if (bounds && !areBoundsInView(camera, bounds, handleArea)) {
      frameModel();
    }
  }

  return {
    activeTool,
    actions: createShaperActions({ document, camera, revealSelection, onHint }),
    cuts,
    boundsSource: cuts,
    sheets,
    workArea,
    railStyle,
    isModelPresented,
    panelId,
    isSnapping,
    isCutShown,
    setPanelId,
    setIsSnapping,
    setIsCutShown,
    onHint,
  };
}
