import { useMemo } from 'react';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { listOpenDirections } from '../../maze/run/RunSimulation';
import { SwipeInput } from '../../maze/run/touchInputs';
import { strings } from '../../translations';
import { TouchSurface } from '../viewport/TouchSurface';
import { useRunState } from './useRunState';

const text = strings.mazeRun.player;

/** Turns swipes into moves. Its label says where the hero has halted, and which ways are open. */
export function SwipeSurface({ controller, isRelative }) {
  const cell = useRunState(controller, 'restingCell');
  const { layout } = controller.simulation;
  const description =
    cell &&
    text.position(cell.y + 1, cell.x + 1, listOpenDirections(layout, cell));
  const input = useMemo(
    () =>
      new SwipeInput(control =>
        controller.swipeControl(control, { isRelative }),
      ),
    [controller, isRelative],
  );
  useAnnouncement(description);

  return (
    <TouchSurface
      accessible
      arbiter={input}
      role="img"
      aria-label={description ?? text.running}
      testID="maze-surface"
    />
  );
}
