import { StyleSheet } from 'react-native';
import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { useHeroDesignId } from '../../../hooks/useHero';
import { useUserServices } from '../../../hooks/useUserServices';
import { colors } from '../../../theme';
import { strings } from '../../../translations';

const text = strings.character;

/** "Surprise me" and "Set as my hero", beside undo and redo. */
export function CharacterActions({ tools, saver, onHint }) {
  const services = useUserServices();
  const isHero = useHeroDesignId() === saver.design.id;

  async function setHero() {
    const showFailure = (message = text.hero.setFailed) =>
      onHint({ icon: 'alert-circle', message });
    if (!(await saver.saveOnRequest())) {
      showFailure();
      return;
    }
    try {
      await services.heroChoice.setHero(saver.design.id);
      onHint({
        icon: 'star',
        message: text.hero.wasSet,
        detail: text.hero.followsSaves,
      });
    } catch (error) {
      showFailure(error.userMessage);
    }
  }

  return (
    <>
      <IconButton
        icon="dice-multiple"
        label={text.surprise}
        color={colors.modules.shaper}
        onPress={tools.randomize}
        style={styles.surpriseButton}
      />
      <Button
        isCompact
        variant={isHero ? 'secondary' : 'xp'}
        icon={isHero ? 'check-bold' : undefined}
        label={isHero ? text.hero.current : text.hero.set}
        onPress={setHero}
        style={styles.heroButton}
      />
    </>
  );
}

const styles = StyleSheet.create({
  surpriseButton: { marginLeft: 'auto' },
  heroButton: { flexShrink: 1 },
});
