import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../../../components/IconButton';
import { colors, shadows, sizes } from '../../../../theme';
import { strings } from '../../../../translations';
import { useSelection } from '../useSelection';

const text = strings.shaper;

/** The most frequent actions on the selection, one tap away from every panel. */
export function ActionRail({ document, tools }) {
  const { nodes, selectedNodes } = useSelection(document);
  const { actions, panelId, setPanelId, sheets, onHint } = tools;
  const isMultiSelecting = panelId === 'multiSelect';
  const [firstNode] = selectedNodes;

  function toggleMultiSelect() {
    setPanelId(isMultiSelecting ? 'move' : 'multiSelect');
    if (!isMultiSelecting) {
      onHint({ icon: 'gesture-tap', message: text.hints.multiSelect });
    }
  }

  return (
    <View style={[styles.rail, tools.railStyle]}>
      {nodes.length > 1 && (
        <IconButton
          isPlain
          role="switch"
          aria-checked={isMultiSelecting}
          icon="checkbox-multiple-marked-outline"
          label={text.actions.multiSelect}
          color={isMultiSelecting ? colors.textInverse : colors.text}
          onPress={toggleMultiSelect}
          style={isMultiSelecting && styles.activeButton}
        />
      )}
      {selectedNodes.length === 1 && firstNode.type === 'text' && (
        <IconButton
          isPlain
          icon="format-text"
          label={text.actions.editText}
          onPress={() => sheets.openSheet('text', { words: firstNode.text })}
        />
      )}
      {firstNode && (
        <>
          <IconButton
            isPlain
            icon="content-duplicate"
            label={text.actions.duplicate}
            onPress={actions.duplicateSelection}
          />
          <IconButton
            isPlain
            icon="trash-can-outline"
            label={text.actions.delete}
            color={colors.danger}
            onPress={actions.deleteSelection}
          />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  rail: {
    position: 'absolute',
    borderRadius: sizes.touchTarget / 2,
    backgroundColor: colors.card,
    ...shadows.card,
  },
  activeButton: { backgroundColor: colors.primary },
});
