import { useMemo, useState } from 'react';
import { PALETTE_COLOR_NAMES } from '../../../modeling/voxel/palette';
import { createBlockerTool } from '../../../modeling/voxel/tools';
import { ObservableTool } from '../ObservableTool';

const INITIAL_COLOR_INDEX = PALETTE_COLOR_NAMES.indexOf('orange') + 1;

export function useBlockerTools(document) {
  const [toolId, setToolId] = useState('place');
  const [colorIndex, setColorIndex] = useState(INITIAL_COLOR_INDEX);
  const [isMirrored, setIsMirrored] = useState(false);
  const activeTool = useMemo(
    () =>
      new ObservableTool(
        createBlockerTool(toolId, document, { colorIndex, isMirrored }),
      ),
    [toolId, document, colorIndex, isMirrored],
  );

  /** Remove uses no colour, so choosing one returns to Place. */
  function selectColor(newColorIndex) {
    setColorIndex(newColorIndex);
    if (toolId === 'remove') {
      setToolId('place');
    }
  }

  return {
    activeTool,
    toolId,
    colorIndex,
    isMirrored,
    setToolId,
    selectColor,
    setIsMirrored,
  };
}
