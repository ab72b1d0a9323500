import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { ToolTile } from '../../../components/editor/ToolTile';
import { IconButton } from '../../../components/IconButton';
import { MazePicture } from '../../../components/maze/MazePicture';
import { Sheet } from '../../../components/Sheet';
import { MAZE_THEMES } from '../../../config/mazeThemes';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { countContent, resizeLayout } from '../../../maze/editing/layoutEdits';
import { MAX_SIDE_LENGTH, MIN_SIDE_LENGTH } from '../../../maze/grid';
import { colors, radii, spacing } from '../../../theme';
import { strings } from '../../../translations';

const text = strings.mazeBuilder.size;
const PRESETS = [
  { id: 'small', sideLength: MIN_SIDE_LENGTH, icon: 'square-outline' },
  { id: 'medium', sideLength: 9, icon: 'grid-large' },
  { id: 'large', sideLength: 15, icon: 'grid' },
  { id: 'huge', sideLength: MAX_SIDE_LENGTH, icon: 'view-comfy' },
];
const PICTURE_HEIGHT_FRACTION = 0.22;

function SideStepper({ labels, value, onChange }) {
  return (
    <View style={styles.stepper}>
      <IconButton
        icon="minus"
        label={labels.decrease}
        isDisabled={value <= MIN_SIDE_LENGTH}
        onPress={() => onChange(value - 1)}
      />
      <View accessible style={styles.value}>
        <AppText variant="heading">{value}</AppText>
        <AppText
          variant="caption"
          color={colors.textSecondary}
          numberOfLines={1}
        >
          {labels.label}
        </AppText>
      </View>
      <IconButton
        icon="plus"
        label={labels.increase}
        isDisabled={value >= MAX_SIDE_LENGTH}
        onPress={() => onChange(value + 1)}
      />
    </View>
  );
}

/** Every step previews a resize of the same `layout`, so shrinking and growing again loses nothing. */
function SizeForm({ document, onApply }) {
  const [layout] = useState(document.layout);
  const [size, setSize] = useState({
    width: layout.width,
    height: layout.height,
  });
  const pictureSize = useWindowDimensions().height * PICTURE_HEIGHT_FRACTION;
  const resized = resizeLayout(layout, size);
  const isCropped = countContent(resized) < countContent(layout);
  const caption = isCropped ? text.cropped : text.intact;
  useAnnouncement(isCropped ? caption : null);

  return (
    <>
      <View
        style={[
          styles.stage,
          { backgroundColor: MAZE_THEMES[layout.theme].tint },
        ]}
      >
        <MazePicture layout={resized} size={pictureSize} />
        <AppText
          variant="captionBold"
          color={isCropped ? colors.warningText : colors.success}
          align="center"
        >
          {caption}
        </AppText>
      </View>
      <View role="radiogroup" aria-label={text.title} style={styles.row}>
        {PRESETS.map(({ id, sideLength, icon }) => (
          <ToolTile
            key={id}
            icon={icon}
            label={text.presets[id]}
            isActive={size.width === sideLength && size.height === sideLength}
            onPress={() => setSize({ width: sideLength, height: sideLength })}
          />
        ))}
      </View>
      <View style={styles.row}>
        {['width', 'height'].map(axis => (
          <SideStepper
            key={axis}
            labels={text[axis]}
            value={size[axis]}
            onChange={value => setSize({ ...size, [axis]: value })}
          />
        ))}
      </View>
      <Button
        icon="check"
        label={text.submit}
        onPress={() => onApply(resized)}
      />
    </>
  );
}

export function SizeSheet({ document, onApply, ...sheetProps }) {
  return (
    <Sheet title={text.title} {...sheetProps}>
      <SizeForm document={document} onApply={onApply} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  stage: {
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.card,
  },
  row: { flexDirection: 'row', gap: spacing.sm },
  stepper: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.inset,
  },
  value: { flex: 1, alignItems: 'center' },
});
