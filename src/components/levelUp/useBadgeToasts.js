import { useEffect } from 'react';
import { useBadges } from '../../hooks/useBadges';
import { useSetting } from '../../hooks/useSetting';
import { strings } from '../../translations';
import { filterKnownBadges } from '../progress/knownBadges';

const text = strings.progress.toasts;

function createBadgeToast([firstId, ...otherIds]) {
  const { name } = strings.rewards.badges[firstId];
  const message =
    otherIds.length === 0
      ? text.badgeEarned(name)
      : text.badgesEarned(name, otherIds.length);
  return { type: 'xp', icon: 'medal', message };
}

/** Announces each new badge once. The first list that a device receives is not news. */
export function useBadgeToasts(enqueueToast) {
  const { badges } = useBadges();
  const [announcedIds, setAnnouncedIds] = useSetting('announcedBadgeIds');

  useEffect(() => {
    const knownBadges = filterKnownBadges(badges);
    if (knownBadges.length === 0) {
      return;
    }
    const earnedIds = knownBadges
      .filter(badge => badge.awardedAt)
      .map(badge => badge.id);
    if (!announcedIds) {
      setAnnouncedIds(earnedIds);
      return;
    }
    const newIds = earnedIds.filter(id => !announcedIds.includes(id));
    if (newIds.length > 0) {
      setAnnouncedIds([...announcedIds, ...newIds]);
      enqueueToast(createBadgeToast(newIds));
    }
  }, [badges, announcedIds, setAnnouncedIds, enqueueToast]);
}
