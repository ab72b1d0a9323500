import { useOpenHeroEditor } from '../../../hooks/useOpenHeroEditor';
import { strings } from '../../../translations';
import { ZoneButton } from './ZoneButton';

const { invitation } = strings.character.hero;

/** Replaces the Hero zone's button until the user has set a hero. */
export function HeroInvitation({ bounds }) {
  const openHeroEditor = useOpenHeroEditor();
  return (
    <ZoneButton
      isHighlighted
      name={invitation}
      label={invitation}
      icon="creation"
      bounds={bounds}
      onPress={openHeroEditor}
    />
  );
}
