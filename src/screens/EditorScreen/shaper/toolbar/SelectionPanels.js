import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../../components/AppText';
import { Button } from '../../../../components/Button';
import { colors } from '../../../../theme';
import { strings } from '../../../../translations';
import { ToolButton } from '../../components/ToolButton';
import { useSelection } from '../useSelection';
import { ShapeList } from './ShapeList';
import { ToolRow } from './ToolRow';

const text = strings.shaper;

/** Stands in for a panel that needs a selection, and offers the step that is missing. */
export function NoSelectionPanel({ document, tools }) {
  const isEmpty = useSelection(document).nodes.length === 0;
  return (
    <ToolRow style={styles.centeredRow}>
      <AppText
        variant="bodyBold"
        color={colors.textSecondary}
        align="center"
        maxFontSizeMultiplier={1.1}
        style={isEmpty ? styles.wideMessage : styles.message}
      >
        {isEmpty ? text.emptyPanel : text.pickOne}
      </AppText>
      {isEmpty ? (
        <Button
          isCompact
          icon="shape-plus"
          label={text.addFirst}
          onPress={() => tools.setPanelId('add')}
        />
      ) : (
        <ShapeList document={document} />
      )}
    </ToolRow>
  );
}

export function MultiSelectPanel({ document, tools }) {
  const { nodes, selectedIds } = useSelection(document);
  const isEverythingSelected = selectedIds.length === nodes.length;

  function groupSelection() {
    if (selectedIds.length > 1) {
      tools.actions.groupSelection();
      tools.setPanelId('tools');
    } else {
      tools.onHint({ icon: 'gesture-tap', message: text.hints.needsTwo });
    }
  }

  return (
    <ToolRow>
      <View style={styles.button}>
        <ToolButton
          isToggle
          icon="check-all"
          label={text.actions.selectAll}
          isActive={isEverythingSelected}
          onPress={() =>
            document.selectNodes(
              isEverythingSelected ? [] : nodes.map(({ id }) => id),
            )
          }
        />
      </View>
      <ShapeList isMultiSelecting document={document} />
      <View style={styles.button}>
        <ToolButton
          icon="group"
          label={text.actions.group}
          onPress={groupSelection}
        />
      </View>
    </ToolRow>
  );
}

const styles = StyleSheet.create({
  centeredRow: { alignItems: 'center' },
  message: { width: 62 },
  wideMessage: { flex: 1 },
  button: { width: 52, flexDirection: 'row' },
});
