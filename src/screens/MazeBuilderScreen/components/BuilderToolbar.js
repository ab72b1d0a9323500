import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { ToolbarPanel } from '../../../components/editor/ToolbarPanel';
import { ToolTile } from '../../../components/editor/ToolTile';
import { Icon } from '../../../components/Icon';
import { PressableScale } from '../../../components/PressableScale';
import { TOOL_IDS } from '../../../maze/editing/MazeTool';
import { colors, radii, sizes, spacing } from '../../../theme';
import { strings } from '../../../translations';

const text = strings.mazeBuilder;
const MAX_LABEL_SCALE = 1.1;

export const TOOL_ICONS = {
  wall: 'wall',
  erase: 'eraser',
  start: 'emoticon-happy',
  exit: 'flag',
  coin: 'circle-multiple',
};

function ActionButton({ icon, label, tint, color, onPress }) {
  return (
    <PressableScale
      label={label}
      onPress={onPress}
      style={[styles.action, { backgroundColor: tint }]}
    >
      <Icon name={icon} color={color} />
      <AppText
        variant="bodyBold"
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_LABEL_SCALE}
      >
        {label}
      </AppText>
    </PressableScale>
  );
}

export function BuilderToolbar({
  toolId,
  onSelectTool,
  onGenerate,
  onOpenSheet,
}) {
  return (
    <ToolbarPanel>
      <View style={styles.row}>
        <ActionButton
          icon="auto-fix"
          label={text.generate}
          tint={colors.tints.yellow}
          color={colors.accentText}
          onPress={onGenerate}
        />
        <ActionButton
          icon="resize"
          label={text.size.action}
          tint={colors.tints.green}
          color={colors.success}
          onPress={() => onOpenSheet('size')}
        />
        <ActionButton
          icon="palette"
          label={text.theme.action}
          tint={colors.tints.violet}
          color={colors.modules.shaper}
          onPress={() => onOpenSheet('theme')}
        />
      </View>
      <View role="radiogroup" aria-label={text.tools.group} style={styles.row}>
        {TOOL_IDS.map(id => (
          <ToolTile
            key={id}
            icon={TOOL_ICONS[id]}
            label={text.tools[id]}
            isActive={id === toolId}
            onPress={() => onSelectTool(id)}
          />
        ))}
      </View>
    </ToolbarPanel>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm, paddingHorizontal: spacing.md },
  action: {
    flexGrow: 1,
    height: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    borderRadius: radii.control,
  },
});
