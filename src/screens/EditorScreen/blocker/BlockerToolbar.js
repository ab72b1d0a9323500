import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { getToolMinLevel } from '../../../config/toolUnlocks';
import { useCurrentUser } from '../../../hooks/useCurrentUser';
import { spacing } from '../../../theme';
import { strings } from '../../../translations';
import { ToolButton } from '../components/ToolButton';
import { ColorPalette } from '../components/ColorPalette';

const text = strings.editor.blocker;

const TOOL_ICONS = {
  place: 'cube',
  remove: 'eraser',
  paint: 'brush',
  fill: 'format-color-fill',
  mirror: 'flip-horizontal',
  boxFill: 'vector-square',
};

export function BlockerToolbar({ document, tools, initialToolId, onHint }) {
  const { activeTool, setIsMirrored, setToolId } = tools;
  const level = useCurrentUser()?.level ?? 1;
  const canUseInitialTool =
    initialToolId in TOOL_ICONS && level >= getToolMinLevel(initialToolId);

  useEffect(() => {
    if (!canUseInitialTool) {
      return;
    }
    const isMirror = initialToolId === 'mirror';
    if (isMirror) {
      setIsMirrored(true);
    } else {
      setToolId(initialToolId);
    }
    onHint({
      icon: TOOL_ICONS[initialToolId],
      message: isMirror ? text.mirrorOn : text.hints[initialToolId],
    });
  }, [canUseInitialTool, initialToolId, onHint, setIsMirrored, setToolId]);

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
    setToolId(toolId);
    onHint({ icon: TOOL_ICONS[toolId], message: text.hints[toolId] });
  }

  function toggleMirror() {
    setIsMirrored(!tools.isMirrored);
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
