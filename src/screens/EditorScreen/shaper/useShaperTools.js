import { useEffect, useMemo, useState } from 'react';
import { CUBE_AREA_SIZE } from '../../../components/viewport/viewCubeStyle';
import { useNamedSheets } from '../../../hooks/useNamedSheets';
import { HANDLE_RADIUS_PT } from '../../../modeling/solid/editing/handles';
import { ShaperTool } from '../../../modeling/solid/editing/ShaperTool';
import { getNodesBounds } from '../../../modeling/solid/nodeTransform';
import { createLimitHint, createShaperActions } from './createShaperActions';
import { CutScheduler } from './CutScheduler';
import { ACTION_RAIL_WIDTH } from './overlay/ActionRail';
import { areBoundsInView } from './shaperCamera';

const UNMEASURED_AREA = { x: 0, y: 0, width: Infinity, height: Infinity };
/** Every other panel shows the move handles. */
const PANELS_WITH_OWN_MODE = ['resize', 'rotate', 'multiSelect'];

function getHandleArea({ x, y, width, height }) {
  return {
    min: { x: x + HANDLE_RADIUS_PT, y: y + 2 * HANDLE_RADIUS_PT },
    max: {
      x: x + width - ACTION_RAIL_WIDTH - HANDLE_RADIUS_PT,
      y: y + height - HANDLE_RADIUS_PT,
    },
    corner: { x: x + width - CUBE_AREA_SIZE, y: y + CUBE_AREA_SIZE },
  };
}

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

  const activeTool = useMemo(
    () =>
      new ShaperTool({
        document,
        camera,
        mode,
        isSnapping,
        handleArea: getHandleArea(workArea),
        onLimitExceeded: limitCode => onHint(createLimitHint(limitCode)),
      }),
    [camera, document, isSnapping, mode, onHint, workArea],
  );

  function revealSelection() {
    const bounds = getNodesBounds(document.getSelectedNodes());
    if (bounds && !areBoundsInView(camera, bounds, activeTool.handleArea)) {
      frameModel();
    }
  }

  return {
    activeTool,
    actions: createShaperActions({ document, camera, revealSelection, onHint }),
    cuts,
    sheets,
    workArea,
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
