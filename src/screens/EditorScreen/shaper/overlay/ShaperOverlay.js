import { ActionRail } from './ActionRail';
import { Handles } from './Handles';

export function ShaperOverlay({ document, tools }) {
  const { activeTool, workArea } = tools;
  return (
    <>
      {activeTool.mode !== 'multiSelect' && (
        <Handles tool={activeTool} workArea={workArea} />
      )}
      <ActionRail document={document} tools={tools} />
    </>
  );
}
