import { StyleSheet } from 'react-native';
import { AppText } from '../../../../components/AppText';
import { TOOL_BUTTON_HEIGHT } from '../../../../components/editor/ToolTile';
import { PressableScale } from '../../../../components/PressableScale';
import { MEASUREMENTS } from '../../../../modeling/solid/editing/measurements';
import { canStretchNodes } from '../../../../modeling/solid/editing/selectionBox';
import { colors, radii } from '../../../../theme';
import { strings } from '../../../../translations';
import { ToolButton } from '../../components/ToolButton';
import { AXIS_COLORS, DISPLAYED_AXES } from '../axes';
import { useSelectionValues } from '../useSelection';
import { ToolRow } from './ToolRow';

const text = strings.shaper;

/** The selection's position, size or angle, which a tap lets the user type, and the snap switch. */
export function MeasurementPanel({ document, tools }) {
  const { panelId: mode, isSnapping, setIsSnapping, sheets, onHint } = tools;
  const values = useSelectionValues(document, mode);

  function openMeasurementSheet(focusedAxis) {
    const nodes = document.getSelectedNodes();
    sheets.openSheet('measurements', {
      mode,
      focusedAxis,
      initialValues: MEASUREMENTS[mode].getValues(nodes),
      canStretch: canStretchNodes(nodes),
    });
  }

  function toggleSnapping() {
    setIsSnapping(!isSnapping);
    onHint({
      icon: 'magnet',
      message: isSnapping ? text.hints.snapOff : text.hints.snapOn,
    });
  }

  return (
    <ToolRow>
      {DISPLAYED_AXES.map(axis => {
        const label = text.measurements[mode].labels[axis];
        const value = text.measurements.value(mode, values?.[axis]);
        return (
          <PressableScale
            key={axis}
            label={text.measurements.edit(label, value)}
            onPress={() => openMeasurementSheet(axis)}
            style={styles.field}
          >
            <AppText
              variant="captionBold"
              color={AXIS_COLORS[axis]}
              maxFontSizeMultiplier={1.1}
            >
              {label}
            </AppText>
            <AppText
              variant="subheading"
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={1.1}
            >
              {value}
            </AppText>
          </PressableScale>
        );
      })}
      <ToolButton
        isToggle
        icon={isSnapping ? 'magnet-on' : 'magnet'}
        label={text.actions.snap}
        isActive={isSnapping}
        onPress={toggleSnapping}
      />
    </ToolRow>
  );
}

const styles = StyleSheet.create({
  field: {
    flex: 1.75,
    height: TOOL_BUTTON_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colors.secondaryEdge,
    borderRadius: radii.control,
  },
});
