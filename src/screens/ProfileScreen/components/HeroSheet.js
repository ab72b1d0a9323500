import { Image, StyleSheet, View } from 'react-native';
import { images } from '../../../assets';
import { Button } from '../../../components/Button';
import { Icon } from '../../../components/Icon';
import { PressableScale } from '../../../components/PressableScale';
import { Sheet } from '../../../components/Sheet';
import { showToast } from '../../../components/toast';
import { useSession } from '../../../hooks/useSession';
import { colors, radii, spacing } from '../../../theme';
import { strings } from '../../../translations';

const text = strings.progress.profile;
const TINTS = Object.values(colors.tints);

export function HeroSheet({ isVisible, selectedIndex, onClose }) {
  const { updateProfile } = useSession();

  async function selectHero(defaultHeroIndex) {
    try {
      await updateProfile({ defaultHeroIndex });
    } catch (error) {
      showToast({ type: 'error', message: error.userMessage });
    }
  }

  return (
    <Sheet isVisible={isVisible} title={text.chooseHero} onClose={onClose}>
      <View role="radiogroup" aria-label={text.chooseHero} style={styles.tiles}>
        {images.heroPortraits.map((portrait, index) => (
          <PressableScale
            key={index}
            role="radio"
            label={text.hero(index + 1)}
            aria-checked={index === selectedIndex}
            onPress={() => selectHero(index)}
            style={[
              styles.tile,
              { backgroundColor: TINTS[index % TINTS.length] },
            ]}
          >
            <Image
              source={portrait}
              resizeMode="contain"
              style={styles.portrait}
            />
            {index === selectedIndex && (
              <View style={styles.selection}>
                <View style={styles.checkBadge}>
                  <Icon
                    name="check-bold"
                    size={16}
                    color={colors.textInverse}
                  />
                </View>
              </View>
            )}
          </PressableScale>
        ))}
      </View>
      <Button label={text.done} icon="check-bold" onPress={onClose} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: {
    flexGrow: 1,
    flexBasis: '30%',
    height: 108,
    borderRadius: radii.card,
    overflow: 'hidden',
  },
  portrait: { width: '100%', height: '100%' },
  checkBadge: {
    padding: spacing.xs,
    borderTopRightRadius: radii.control,
    borderBottomLeftRadius: radii.control,
    backgroundColor: colors.primary,
  },
  selection: {
    position: 'absolute',
    inset: 0,
    alignItems: 'flex-end',
    borderWidth: 3,
    borderColor: colors.primary,
    borderRadius: radii.card,
  },
});
