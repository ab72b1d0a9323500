import { CharacterModel } from '../../../components/viewport/CharacterModel';
import { useCharacter } from './useCharacter';

export function CharacterScene({ document, tools }) {
  const character = useCharacter(document);
  return <CharacterModel character={character} isAnimated={tools.isAnimated} />;
}
