import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import { useHeroDesignId } from '../../../hooks/useHero';
import { strings } from '../../../translations';

const text = strings.character.hero;

/** Offers a character as the hero, or says that it is the hero already. */
export function HeroOption({ design, onSetHero }) {
  const heroDesignId = useHeroDesignId();
  if (design.module !== 'character' || design.status === 'removed') {
    return null;
  }
  return design.id === heroDesignId ? (
    <Notice tone="info" icon="star" message={text.isCurrent} />
  ) : (
    <Button variant="xp" icon="star" label={text.set} onPress={onSetHero} />
  );
}
