import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { PressableScale } from '../../../components/PressableScale';
import { SettingsLabel } from '../../../components/settings/SettingsRow';
import { useTextSize } from '../../../hooks/useTextSize';
import { colors, radii, spacing, TEXT_SCALES } from '../../../theme';
import { strings } from '../../../translations';

const text = strings.settings.textSize;
const SAMPLE_FONT_SIZES = { normal: 18, large: 24, largest: 30 };

export function TextSizeSetting() {
  const [selectedSize, setSize] = useTextSize();
  return (
    <>
      <SettingsLabel icon="format-size" tone="violet" title={text.title} />
      <View role="radiogroup" aria-label={text.title} style={styles.options}>
        {Object.keys(TEXT_SCALES).map(size => {
          const isSelected = size === selectedSize;
          const color = isSelected ? colors.primaryEdge : colors.textSecondary;
          return (
            <PressableScale
              key={size}
              role="radio"
              label={text.names[size]}
              aria-checked={isSelected}
              onPress={() => setSize(size)}
              style={[styles.option, isSelected && styles.selectedOption]}
            >
              <AppText
                variant="title"
                color={color}
                allowFontScaling={false}
                style={{ fontSize: SAMPLE_FONT_SIZES[size] }}
              >
                {text.sample}
              </AppText>
              <AppText variant="captionBold" color={color}>
                {text.names[size]}
              </AppText>
            </PressableScale>
          );
        })}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: 'row', gap: spacing.sm, marginBottom: spacing.sm },
  option: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: spacing.sm,
    borderWidth: 2,
    borderColor: colors.secondaryEdge,
    borderRadius: radii.control,
  },
  selectedOption: {
    borderColor: colors.primary,
    backgroundColor: colors.tints.blue,
  },
});
