import { strings } from '../translations';
import { useDesign } from './useDesign';
import { useEditorNavigation } from './useEditorNavigation';
import { useHeroDesignId } from './useHero';

/** Returns a function that opens the hero's design, or a new character if there is none. */
export function useOpenHeroEditor() {
  const design = useDesign(useHeroDesignId());
  const { startDesign, openDesign } = useEditorNavigation();
  return () =>
    design
      ? openDesign(design)
      : startDesign('character', { title: strings.character.hero.title });
}
