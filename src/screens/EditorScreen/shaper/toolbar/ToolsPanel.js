import { StyleSheet, View } from 'react-native';
import { isNodeSubtractive } from '../../../../modeling/solid/nodeTransform';
import { strings } from '../../../../translations';
import { ToolButton } from '../../components/ToolButton';
import { needsCut } from '../CutScheduler';
import { useSelection } from '../useSelection';
import { ToolRow } from './ToolRow';

const text = strings.shaper;

export function ToolsPanel({ document, tools }) {
  const { actions, sheets, isCutShown, setIsCutShown, onHint } = tools;
  const { nodes, selectedNodes } = useSelection(document);
  const isGroup =
    selectedNodes.length === 1 && selectedNodes[0].type === 'group';
  const isHole =
    selectedNodes.length > 0 && selectedNodes.every(isNodeSubtractive);

  /** Returns a handler that runs `action`, or helps to select `minCount` shapes first. */
  function requireSelection(minCount, action) {
    return () => {
      if (selectedNodes.length >= minCount) {
        action();
        return;
      }
      if (minCount > 1 && nodes.length >= minCount) {
        tools.setPanelId('multiSelect');
      }
      onHint({
        icon: 'gesture-tap',
        message: minCount > 1 ? text.hints.needsTwo : text.pickOne,
      });
    };
  }

  function toggleCut() {
    const hasCut = isCutShown || needsCut(nodes);
    if (hasCut) {
      setIsCutShown(!isCutShown);
    }
    const toggleHint = isCutShown ? 'showCutOff' : 'showCutOn';
    onHint({
      icon: 'content-cut',
      message: text.hints[hasCut ? toggleHint : 'noHoles'],
    });
  }

  return (
    <ToolRow>
      <ToolButton
        icon={isGroup ? 'ungroup' : 'group'}
        label={isGroup ? text.actions.ungroup : text.actions.group}
        onPress={
          isGroup
            ? actions.ungroupSelection
            : requireSelection(2, actions.groupSelection)
        }
      />
      <ToolButton
        icon="align-horizontal-center"
        label={text.actions.align}
        onPress={requireSelection(2, () => sheets.openSheet('align'))}
      />
      <ToolButton
        icon="flip-horizontal"
        label={text.actions.flip}
        onPress={requireSelection(1, () => sheets.openSheet('flip'))}
      />
      <ToolButton
        icon="arrow-collapse-down"
        label={text.actions.drop}
        onPress={requireSelection(1, actions.dropSelection)}
      />
      <ToolButton
        isToggle
        toolId="subtract"
        icon="circle-double"
        label={text.actions.subtract}
        isActive={isHole}
        onPress={requireSelection(1, () => actions.setSubtractive(!isHole))}
        onHint={onHint}
      />
      <View style={styles.wideButton}>
        <ToolButton
          isToggle
          icon="content-cut"
          label={text.actions.showCut}
          isActive={isCutShown}
          onPress={toggleCut}
        />
      </View>
    </ToolRow>
  );
}

const styles = StyleSheet.create({
  wideButton: { flex: 1, minWidth: 64, flexDirection: 'row' },
});
