import Slider from '@react-native-community/slider';
import { StyleSheet, View } from 'react-native';
import { FieldMessage } from '../../../components/FieldMessage';
import { Icon } from '../../../components/Icon';
import { TextField } from '../../../components/TextField';
import {
  findSliderIndex,
  MAX_SIZE_MM,
  MIN_SIZE_MM,
  SLIDER_SIZES_MM,
} from '../../../services/export/printSize';
import { colors, sizes, spacing } from '../../../theme';
import { strings } from '../../../translations';
import { BoundingSize } from './BoundingSize';

const text = strings.exportSheet;

const getSliderSizeMm = index => SLIDER_SIZES_MM[Math.round(index)];

/** The bounding size, with a text field and a slider that both set its longest side. */
export function SizeControls({ printSize, isDisabled }) {
  return (
    <View style={[styles.controls, isDisabled && styles.disabled]}>
      <View style={styles.sizeRow}>
        <BoundingSize sizeMm={printSize.sizeMm} />
        <TextField
          label={text.longestSide}
          suffix={text.unit}
          value={printSize.text}
          isInvalid={printSize.isTextRefused}
          readOnly={isDisabled}
          inputMode="decimal"
          returnKeyType="done"
          selectTextOnFocus
          onChangeText={printSize.setDraftText}
          onBlur={printSize.commitDraft}
          onSubmitEditing={printSize.commitDraft}
          style={styles.field}
        />
      </View>
      {printSize.isTextRefused && (
        <FieldMessage error={text.invalidSize(MIN_SIZE_MM, MAX_SIZE_MM)} />
      )}
      <View style={styles.sliderRow}>
        <Icon name="cube" size={16} color={colors.textSecondary} />
        <Slider
          aria-label={text.slider}
          aria-valuetext={text.sliderValue(printSize.longestSideMm)}
          value={findSliderIndex(printSize.sliderSizeMm)}
          maximumValue={SLIDER_SIZES_MM.length - 1}
          step={1}
          tapToSeek
          thumbSize={28}
          disabled={isDisabled}
          minimumTrackTintColor={colors.primary}
          maximumTrackTintColor={colors.secondaryEdge}
          thumbTintColor={colors.accent}
          onValueChange={index =>
            printSize.setDraftSize(getSliderSizeMm(index))
          }
          onSlidingComplete={index =>
            printSize.commitSize(getSliderSizeMm(index))
          }
          style={styles.slider}
        />
        <Icon name="cube" size={32} color={colors.textSecondary} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.sm },
  disabled: { opacity: 0.5 },
  sizeRow: { flexDirection: 'row', gap: spacing.md },
  field: { width: 120 },
  sliderRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  slider: { flex: 1, height: sizes.touchTarget },
});
