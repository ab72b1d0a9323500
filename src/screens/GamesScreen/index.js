import { ScreenHeader } from '../../components/ScreenHeader';
import { strings } from '../../translations';

export function GamesScreen() {
  return <ScreenHeader title={strings.world.zones.games} />;
}
