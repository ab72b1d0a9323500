import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { TOOL_BUTTON_HEIGHT } from '../../../../components/editor/ToolTile';
import { getToolMinLevel } from '../../../../config/toolUnlocks';
import { useCurrentUser } from '../../../../hooks/useCurrentUser';
import { strings } from '../../../../translations';
import { ToolButton } from '../../components/ToolButton';
import { useSelection } from '../useSelection';
import { AddPanel } from './AddPanel';
import { AlignSheet, FlipSheet } from './ArrangeSheets';
import { ColorPanel } from './ColorPanel';
import { MeasurementPanel } from './MeasurementPanel';
import { MeasurementSheet } from './MeasurementSheet';
import { MultiSelectPanel, NoSelectionPanel } from './SelectionPanels';
import { TextSheet } from './TextSheet';
import { ToolRow } from './ToolRow';
import { ToolsPanel } from './ToolsPanel';

const text = strings.shaper;

const TABS = {
  add: { icon: 'shape-plus', Panel: AddPanel },
  move: { icon: 'cursor-move', Panel: MeasurementPanel, needsSelection: true },
  resize: { icon: 'resize', Panel: MeasurementPanel, needsSelection: true },
  rotate: {
    icon: 'rotate-right',
    Panel: MeasurementPanel,
    needsSelection: true,
  },
  color: { icon: 'palette', Panel: ColorPanel, needsSelection: true },
  tools: { icon: 'toolbox', Panel: ToolsPanel },
};

function selectPanel(panelId, hasSelection) {
  if (panelId === 'multiSelect') {
    return MultiSelectPanel;
  }
  const { Panel, needsSelection } = TABS[panelId];
  return needsSelection && !hasSelection ? NoSelectionPanel : Panel;
}

/** A row of tabs under the chosen tab's panel. Every panel has the same height. */
export function ShaperToolbar({ document, tools, initialToolId, onHint }) {
  const { panelId, setPanelId } = tools;
  const hasSelection = useSelection(document).selectedIds.length > 0;
  const Panel = selectPanel(panelId, hasSelection);
  const level = useCurrentUser()?.level ?? 1;
  const shouldIntroduceHoles =
    initialToolId === 'subtract' && level >= getToolMinLevel('subtract');

  useEffect(() => {
    if (shouldIntroduceHoles) {
      setPanelId(document.isEmpty() ? 'add' : 'tools');
      onHint({ icon: 'circle-double', message: text.hints.trySubtract });
    }
  }, [document, onHint, setPanelId, shouldIntroduceHoles]);

  return (
    <>
      <View style={styles.panel}>
        <Panel document={document} tools={tools} />
        <MeasurementSheet tools={tools} />
        <TextSheet tools={tools} />
        <AlignSheet tools={tools} />
        <FlipSheet tools={tools} />
      </View>
      <ToolRow role="radiogroup">
        {Object.entries(TABS).map(([tabId, { icon }]) => (
          <ToolButton
            key={tabId}
            icon={icon}
            label={text.panels[tabId]}
            isActive={tabId === panelId}
            onPress={() => setPanelId(tabId)}
          />
        ))}
      </ToolRow>
    </>
  );
}

const styles = StyleSheet.create({
  panel: { height: TOOL_BUTTON_HEIGHT, justifyContent: 'center' },
});
