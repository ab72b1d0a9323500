import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { CharacterPicture } from '../../../components/hero/CharacterPicture';
import { Icon } from '../../../components/Icon';
import { PressableScale } from '../../../components/PressableScale';
import { Sheet } from '../../../components/Sheet';
import { showToast } from '../../../components/toast';
import { DEFAULT_HEROES } from '../../../components/viewport/hero/defaultHeroes';
import { useHeroDesignId } from '../../../hooks/useHero';
import { useOpenHeroEditor } from '../../../hooks/useOpenHeroEditor';
import { useSession } from '../../../hooks/useSession';
import { useUserServices } from '../../../hooks/useUserServices';
import { colors, radii, spacing } from '../../../theme';
import { strings } from '../../../translations';

const text = strings.progress.profile;
const heroText = strings.character.hero;
const TILE_HEIGHT = 100;
const TINTS = Object.values(colors.tints);

/** Leads to the Character editor, and offers the default heroes in place of a designed one. */
export function HeroSheet({ isVisible, defaultHeroIndex, onClose }) {
  const services = useUserServices();
  const hasHeroDesign = useHeroDesignId() !== null;
  const selectedIndex = hasHeroDesign ? null : defaultHeroIndex;
  const openHeroEditor = useOpenHeroEditor();
  const shouldOpenEditor = useRef(false);
  const { updateProfile } = useSession();

  async function selectHero(index) {
    try {
      await updateProfile({ defaultHeroIndex: index });
      await services.heroChoice.discardChoice();
    } catch (error) {
      showToast({ type: 'error', message: error.userMessage });
    }
  }

  function requestEditor() {
    shouldOpenEditor.current = true;
    onClose();
  }

  function handleHidden() {
    if (shouldOpenEditor.current) {
      shouldOpenEditor.current = false;
      openHeroEditor();
    }
  }

  return (
    <Sheet
      isVisible={isVisible}
      title={text.chooseHero}
      onClose={onClose}
      onHidden={handleHidden}
    >
      <Button
        variant="xp"
        icon={hasHeroDesign ? 'pencil' : 'creation'}
        label={hasHeroDesign ? heroText.edit : heroText.make}
        onPress={requestEditor}
      />
      <AppText variant="bodyBold" color={colors.textSecondary} align="center">
        {heroText.readyMade}
      </AppText>
      <View role="radiogroup" aria-label={text.chooseHero} style={styles.tiles}>
        {DEFAULT_HEROES.map((character, index) => (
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
            <CharacterPicture
              character={character}
              crop="head"
              size={TILE_HEIGHT}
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
    alignItems: 'center',
    borderRadius: radii.card,
    overflow: 'hidden',
  },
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
