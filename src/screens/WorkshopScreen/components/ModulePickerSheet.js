import { Image, StyleSheet, View } from 'react-native';
import { images } from '../../../assets';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { PressableScale } from '../../../components/PressableScale';
import { Sheet } from '../../../components/Sheet';
import { colors, radii, spacing } from '../../../theme';
import { strings } from '../../../translations';

const text = strings.workshop.modulePicker;

const TILES = [
  { module: 'blocker', image: images.moduleBlocker, tint: colors.tints.blue },
  { module: 'shaper', image: images.moduleShaper, tint: colors.tints.violet },
  {
    module: 'character',
    image: images.moduleCharacter,
    tint: colors.tints.green,
  },
];

export function ModulePickerSheet({ onSelect, ...sheetProps }) {
  return (
    <Sheet title={text.title} {...sheetProps}>
      {TILES.map(({ module, image, tint }) => (
        <PressableScale
          key={module}
          label={strings.common.modules[module]}
          accessibilityHint={text.descriptions[module]}
          pressedScale={0.97}
          onPress={() => onSelect(module)}
          style={[styles.tile, { backgroundColor: tint }]}
        >
          <View style={styles.cornerCircle} />
          <Image source={image} resizeMode="contain" style={styles.picture} />
          <View style={styles.text}>
            <AppText variant="heading">
              {strings.common.modules[module]}
            </AppText>
            <AppText color={colors.textSecondary}>
              {text.descriptions[module]}
            </AppText>
          </View>
          <Icon name="chevron-right" size={28} color={colors.modules[module]} />
        </PressableScale>
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.sm,
    borderRadius: radii.card,
    overflow: 'hidden',
  },
  cornerCircle: {
    position: 'absolute',
    top: -50,
    right: -30,
    width: 110,
    height: 110,
    borderRadius: radii.pill,
    backgroundColor: colors.card,
    opacity: 0.5,
  },
  picture: { width: 100, height: 100 },
  text: { flex: 1 },
});
