import { useFrame, useThree } from '@react-three/fiber';
import { useEffect, useLayoutEffect, useState } from 'react';
import { SolidParts } from '../../../../components/viewport/SolidParts';
import { colors } from '../../../../theme';
import { listEditorParts } from './listEditorParts';
import { createLoosePartMaterial } from './materials';
import { RotationRings } from './RotationRings';
import { SelectionOutline } from './SelectionOutline';
import { ShaperStage } from './ShaperStage';

/** Edits reach the screen without a React commit: each updates the stage and requests a frame. */
export function ShaperScene({ document, tools, looseParts }) {
  const { activeTool, cuts, isModelPresented } = tools;
  const invalidate = useThree(state => state.invalidate);
  const [stage] = useState(() => new ShaperStage());

  useLayoutEffect(() => {
    function updateStage() {
      stage.setParts(
        listEditorParts(document, cuts, {
          isSelectionVisible: !isModelPresented,
        }),
      );
      stage.fitWorkplane(document.getVisibleBounds());
      invalidate();
    }
    updateStage();
    // The scheduler passes on every change of the document's view.
    return cuts.subscribe(updateStage);
  }, [activeTool, cuts, document, invalidate, isModelPresented, stage]);

  useEffect(() => () => stage.dispose(), [stage]);

  useFrame(({ camera }) => stage.setCameraHeight(camera.position.y));

  return (
    <>
      <primitive object={stage.root} />
      {looseParts && (
        <SolidParts
          parts={looseParts.map(part => ({
            ...part,
            color: colors.looseParts,
          }))}
          createMaterial={createLoosePartMaterial}
        />
      )}
      {!isModelPresented && <SelectionOutline document={document} />}
      {!isModelPresented && activeTool.mode === 'rotate' && (
        <RotationRings tool={activeTool} />
      )}
    </>
  );
}
