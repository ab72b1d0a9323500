import { useRef } from 'react';
import { getSelectionBox } from '../../../../modeling/solid/editing/selectionBox';
import { colors } from '../../../../theme';
import { OutlinedBox } from '../../components/OutlinedBox';
import { useSelection } from '../useSelection';

/** A larger selection gets one box round all of it. */
const MAX_OUTLINE_COUNT = 24;
const CLEARANCE_MM = 0.15;

function Outline({ document, nodeIds }) {
  const groupRef = useRef(null);

  // OutlinedBox calls this on every frame, and takes its result in the group's frame.
  function updateBox() {
    const nodes = document
      .getSelectedNodes()
      .filter(({ id }) => nodeIds.includes(id));
    if (nodes.length === 0) {
      return null;
    }
    const { center, rotation, sizeMm } = getSelectionBox(nodes);
    groupRef.current.position.copy(center);
    groupRef.current.quaternion.copy(rotation);
    const max = sizeMm.map(size => size / 2 + CLEARANCE_MM);
    return { min: max.map(value => -value), max };
  }

  return (
    <group ref={groupRef} renderOrder={3}>
      <OutlinedBox
        name="selectionOutline"
        getBox={updateBox}
        fillColor={colors.card}
        fillOpacity={0.08}
        outlineColor={colors.text}
      />
    </group>
  );
}

export function SelectionOutline({ document }) {
  const { selectedIds } = useSelection(document);
  const idLists =
    selectedIds.length > MAX_OUTLINE_COUNT
      ? [selectedIds]
      : selectedIds.map(id => [id]);
  return idLists.map((nodeIds, index) => (
    <Outline key={index} document={document} nodeIds={nodeIds} />
  ));
}
