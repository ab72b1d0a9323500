import { useSyncExternalStore } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { EditorControls } from '../../../components/editor/EditorControls';
import { ToolbarPanel } from '../../../components/editor/ToolbarPanel';
import { ToolTile } from '../../../components/editor/ToolTile';
import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { PressableScale } from '../../../components/PressableScale';
import { ZoomControls } from '../../../components/viewport/ZoomControls';
import { TOOL_IDS } from '../../../maze/editing/MazeTool';
import { colors, radii, sizes, spacing } from '../../../theme';
import { strings } from '../../../translations';

const text = strings.mazeBuilder;
const MAX_LABEL_SCALE = 1.1;
// In a shorter window the actions join the row of controls, so that the board keeps its width.
const MIN_HEIGHT_FOR_ACTION_ROW = 720;
const TOGGLE_ZOOM_SCALE = 2.5;

const ACTIONS = [
  {
    id: 'generate',
    icon: 'auto-fix',
    label: text.generate,
    tint: colors.tints.yellow,
    color: colors.accentText,
  },
  {
    id: 'size',
    icon: 'resize',
    label: text.size.action,
    tint: colors.tints.green,
    color: colors.success,
  },
  {
    id: 'theme',
    icon: 'palette',
    label: text.theme.action,
    tint: colors.tints.violet,
    color: colors.modules.shaper,
  },
];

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

function ZoomToggle({ camera }) {
  const isZoomedIn = useSyncExternalStore(camera.subscribe, camera.isZoomedIn);
  const { frame, zoomIn } = strings.editor.camera;
  return isZoomedIn ? (
    <IconButton
      icon="fit-to-screen"
      label={frame}
      onPress={() => camera.frameBoard()}
    />
  ) : (
    <IconButton
      icon="magnify-plus-outline"
      label={zoomIn}
      onPress={() => camera.zoomBy(TOGGLE_ZOOM_SCALE)}
    />
  );
}

/** Everything under the board. `onAction` receives an id of `ACTIONS`. */
export function BuilderToolbar({
  document,
  camera,
  toolId,
  onSelectTool,
  onAction,
}) {
  const isCompact = useWindowDimensions().height < MIN_HEIGHT_FOR_ACTION_ROW;
  return (
    <>
      <EditorControls
        document={document}
        actions={
          <View style={styles.controls}>
            {isCompact ? (
              <>
                {ACTIONS.map(({ id, tint, ...action }) => (
                  <IconButton
                    key={id}
                    {...action}
                    onPress={() => onAction(id)}
                    style={{ backgroundColor: tint }}
                  />
                ))}
                <ZoomToggle camera={camera} />
              </>
            ) : (
              <ZoomControls
                camera={camera}
                onFrame={() => camera.frameBoard()}
              />
            )}
          </View>
        }
      />
      <ToolbarPanel>
        {!isCompact && (
          <View style={styles.row}>
            {ACTIONS.map(({ id, ...action }) => (
              <ActionButton key={id} {...action} onPress={() => onAction(id)} />
            ))}
          </View>
        )}
        <View
          role="radiogroup"
          aria-label={text.tools.group}
          style={styles.row}
        >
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
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm, paddingHorizontal: spacing.md },
  controls: { flexDirection: 'row', gap: spacing.xs, marginLeft: 'auto' },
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
