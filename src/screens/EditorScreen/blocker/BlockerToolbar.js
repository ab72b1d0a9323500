import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../theme';
import { strings } from '../../../translations';
import { ToolButton } from '../components/ToolButton';
import { ColorPalette } from './ColorPalette';

const text = strings.editor.blocker;

const TOOL_ICONS = {
  place: 'cube',
  remove: 'eraser',
  paint: 'brush',
  fill: 'format-color-fill',
  mirror: 'flip-horizontal',
  boxFill: 'vector-square',
};

export function BlockerToolbar({ document, tools, onHint }) {
  const { activeTool } = tools;

  useEffect(
    () =>
      document.subscribe(() => {
        if (activeTool.tool.canExtrude()) {
          onHint({ icon: 'arrow-up-bold', message: text.extrudeHint });
        }
      }),
    [activeTool, document, onHint],
  );

  function selectTool(toolId) {
    tools.setToolId(toolId);
    onHint({ icon: TOOL_ICONS[toolId], message: text.hints[toolId] });
  }

  function toggleMirror() {
    tools.setIsMirrored(!tools.isMirrored);
    onHint({
      icon: TOOL_ICONS.mirror,
      message: tools.isMirrored ? text.mirrorOff : text.mirrorOn,
    });
  }

  return (
    <>
      <ColorPalette
        palette={document.palette}
        colorIndex={tools.colorIndex}
        onSelect={tools.selectColor}
      />
      <View style={styles.tools}>
        {Object.entries(TOOL_ICONS).map(([toolId, icon]) => {
          const isMirror = toolId === 'mirror';
          return (
            <ToolButton
              key={toolId}
              toolId={toolId}
              icon={icon}
              label={text.tools[toolId]}
              isToggle={isMirror}
              isActive={isMirror ? tools.isMirrored : toolId === tools.toolId}
              onPress={isMirror ? toggleMirror : () => selectTool(toolId)}
              onHint={onHint}
            />
          );
        })}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  tools: { flexDirection: 'row', gap: 6, paddingHorizontal: spacing.md },
});
