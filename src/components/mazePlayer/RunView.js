import { useMemo, useState } from 'react';
import { StatusBar, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useHero } from '../../hooks/useHero';
import { useSetting } from '../../hooks/useSetting';
import { spacing } from '../../theme';
import { strings } from '../../translations';
import { Gradient } from '../Gradient';
import { IconButton } from '../IconButton';
import { Viewport } from '../viewport/Viewport';
import { CoinCounter } from './CoinCounter';
import { Countdown } from './Countdown';
import { DirectionPad, PAD_SIZE } from './DirectionPad';
import { RunScene } from './RunScene';
import { RunTimer } from './RunTimer';
import { createRunScene } from './scene/createRunScene';
import { SCENE_THEMES } from './scene/themes';
import { SwipeSurface } from './SwipeSurface';

const FIRST_PERSON_SETTING = 'isMazeFirstPerson';
const TOP_BAR_HEIGHT = 96;
const text = strings.mazeRun.player;

function useRunScene(controller, replay) {
  const user = useCurrentUser();
  const character = useHero(user);
  const replayCharacter = useHero(replay?.maker ?? user);
  const [scene] = useState(() =>
    createRunScene(controller, {
      character,
      replay: replay && { moves: replay.moves, character: replayCharacter },
    }),
  );
  return scene;
}

/** The 3D maze with its timer and controls. */
export function RunView({ controller, replay, targetMs, onQuitPress }) {
  const { layout } = controller.simulation;
  const { skyColors, statusBarStyle } = SCENE_THEMES[layout.theme];
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  const [isFirstPerson = false, setIsFirstPerson] =
    useSetting(FIRST_PERSON_SETTING);
  const scene = useRunScene(controller, replay);
  const padBottom = insets.bottom + spacing.lg;
  const coveredHeights = useMemo(
    () => ({ top: insets.top + TOP_BAR_HEIGHT, bottom: padBottom + PAD_SIZE }),
    [insets.top, padBottom],
  );

  return (
    <Gradient colors={skyColors} direction="vertical" style={styles.container}>
      <StatusBar barStyle={statusBarStyle} />
      <Viewport frameloop="always">
        <RunScene
          controller={controller}
          scene={scene}
          coveredHeights={coveredHeights}
          isFirstPerson={isFirstPerson}
          isMotionReduced={isMotionReduced}
        />
      </Viewport>
      <SwipeSurface controller={controller} isRelative={isFirstPerson} />
      <View
        pointerEvents="box-none"
        style={[styles.topBar, { marginTop: insets.top + spacing.sm }]}
      >
        <IconButton icon="close" label={text.quit} onPress={onQuitPress} />
        <RunTimer controller={controller} targetMs={targetMs} />
        <IconButton
          icon={isFirstPerson ? 'map' : 'eye'}
          label={isFirstPerson ? text.showTopDown : text.showFirstPerson}
          onPress={() => setIsFirstPerson(!isFirstPerson)}
        />
      </View>
      <View pointerEvents="none" style={styles.statusRow}>
        {layout.coins.length > 0 && (
          <CoinCounter
            controller={controller}
            totalCount={layout.coins.length}
          />
        )}
        <Countdown controller={controller} />
      </View>
      <View style={[styles.pad, { bottom: padBottom }]}>
        <DirectionPad controller={controller} isRelative={isFirstPerson} />
      </View>
    </Gradient>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  topBar: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    gap: spacing.sm,
    marginHorizontal: spacing.lg,
  },
  statusRow: { marginTop: spacing.sm, marginHorizontal: spacing.lg },
  pad: { position: 'absolute', right: spacing.lg },
});
