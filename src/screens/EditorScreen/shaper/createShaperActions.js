import {
  alignNodes,
  dropNodes,
  flipNodes,
} from '../../../modeling/solid/editing/arrangement';
import { MEASUREMENTS } from '../../../modeling/solid/editing/measurements';
import {
  appendNodes,
  deleteSelection,
  duplicateSelection,
  groupSelection,
  setNodeColor,
  setNodeSubtractive,
  setNodeText,
  ungroupSelection,
} from '../../../modeling/solid/editing/nodeEdits';
import {
  createShapeNode,
  createTextNode,
  findTextPlate,
} from '../../../modeling/solid/editing/placement';
import * as limits from '../../../modeling/solid/limits';
import { strings } from '../../../translations';
import { getPaletteColor, SHAPE_COLORS } from './shapeCatalog';

const text = strings.shaper;

export function createLimitHint(limitCode) {
  return { icon: 'alert-circle', ...text.limits[limitCode](limits) };
}

function chooseTextColor(plate) {
  return plate?.color === SHAPE_COLORS.text
    ? getPaletteColor('navy')
    : SHAPE_COLORS.text;
}

/**
 * The edits that buttons make. Each is one undo step, or a hint that names the exceeded limit.
 * @param {() => void} options.revealSelection moves the camera if the selection is out of view
 */
export function createShaperActions({
  document,
  camera,
  revealSelection,
  onHint,
}) {
  function reportResult(limitCode, successHint) {
    const hint = limitCode ? createLimitHint(limitCode) : successHint;
    if (hint) {
      onHint(hint);
    }
  }

  function commitAndReveal(editState) {
    reportResult(document.commitEdit(editState));
    revealSelection();
  }

  function updateSelection(transformNodes, successHint) {
    reportResult(document.updateSelection(transformNodes), successHint);
  }

  function updateEachNode(transformNode, successHint) {
    updateSelection(nodes => nodes.map(transformNode), successHint);
  }

  function addNode(createNode, fields) {
    const { nodes } = document;
    const focusPoint = nodes.length > 0 ? camera.pose.target : [0, 0, 0];
    commitAndReveal(
      appendNodes(document, [createNode(fields, nodes, focusPoint)]),
    );
  }

  return {
    addShape: type =>
      addNode(createShapeNode, { type, color: SHAPE_COLORS[type] }),
    addText(words) {
      const plate = findTextPlate(document);
      const color = chooseTextColor(plate);
      addNode(createTextNode, { text: words, plate, color });
    },
    setText(words) {
      updateEachNode(node => setNodeText(node, words));
      revealSelection();
    },
    setMeasurements(mode, values) {
      updateSelection(nodes => MEASUREMENTS[mode].setValues(nodes, values));
      revealSelection();
    },
    setColor: color => updateEachNode(node => setNodeColor(node, color)),
    setSubtractive: isSubtractive =>
      updateEachNode(node => setNodeSubtractive(node, isSubtractive), {
        icon: 'circle-double',
        message: text.hints[isSubtractive ? 'subtractOn' : 'subtractOff'],
      }),
    flipSelection: axis => updateSelection(nodes => flipNodes(nodes, axis)),
    alignSelection: (axis, fraction) =>
      updateSelection(nodes => alignNodes(nodes, axis, fraction)),
    dropSelection: () =>
      updateSelection(dropNodes, {
        icon: 'arrow-collapse-down',
        message: text.hints.dropped,
      }),
    duplicateSelection: () => commitAndReveal(duplicateSelection(document)),
    deleteSelection: () =>
      reportResult(document.commitEdit(deleteSelection(document))),
    groupSelection: () =>
      reportResult(document.commitEdit(groupSelection(document)), {
        icon: 'group',
        message: text.hints.grouped,
      }),
    ungroupSelection: () =>
      reportResult(document.commitEdit(ungroupSelection(document))),
  };
}
