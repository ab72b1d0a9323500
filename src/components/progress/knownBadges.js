import { strings } from '../../translations';

/** Leaves out badges that a newer server awards and this version has no name or picture for. */
export function filterKnownBadges(badges) {
  return badges.filter(({ id }) => id in strings.rewards.badges);
}
