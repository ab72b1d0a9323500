import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { Viewport } from '../../../components/viewport/Viewport';
import { useHero, useHeroDesignId } from '../../../hooks/useHero';
import { strings } from '../../../translations';
import { createHubCamera, projectZone } from '../scene/hubCamera';
import { ZONES } from '../zones';
import { HeroInvitation } from './HeroInvitation';
import { HubScene } from './HubScene';
import { ZoneButton } from './ZoneButton';

/** Front to back, so that a label's touch target lies over the landmark in front of it. */
const ROUTED_ZONES = Object.entries(ZONES)
  .filter(([, zone]) => zone.route)
  .reverse();

/** Draws the World over all of `viewport`, with the island and its buttons inside `frame`. */
export function Island({ user, viewport, frame }) {
  const { level } = user;
  const character = useHero(user);
  const hasHeroDesign = useHeroDesignId() !== null;
  const navigation = useNavigation();
  const isMotionReduced = useReducedMotion();
  const camera = useMemo(
    () => createHubCamera(viewport, frame, level),
    [viewport, frame, level],
  );

  return (
    <>
      <Viewport>
        <HubScene
          character={character}
          level={level}
          camera={camera}
          isAnimated={!isMotionReduced}
        />
      </Viewport>
      {ROUTED_ZONES.map(([zoneId, zone]) =>
        zoneId === 'hero' && !hasHeroDesign ? (
          <HeroInvitation
            key={zoneId}
            bounds={projectZone(camera, viewport, zone)}
          />
        ) : (
          <ZoneButton
            key={zoneId}
            name={strings.world.zones[zoneId]}
            icon={zone.icon}
            bounds={projectZone(camera, viewport, zone)}
            onPress={() => navigation.navigate(zone.route)}
          />
        ),
      )}
    </>
  );
}
