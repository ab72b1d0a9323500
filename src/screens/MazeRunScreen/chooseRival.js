/**
 * Returns what a run races against: an open challenge's run and target, or else the user's best run,
 * or else only the maze's best time.
 */
export function chooseRival(maze, challenge) {
  if (isChallengeOpen(challenge)) {
    return {
      mazeChallengeId: challenge.id,
      targetMs: challenge.targetMs,
      replay: { moves: challenge.senderRun.moves, maker: challenge.friend },
    };
  }
  return {
    targetMs: maze.myBestRun?.timeMs ?? maze.bestMs,
    replay: maze.myBestRun && { moves: maze.myBestRun.moves },
  };
}

export const isChallengeOpen = challenge =>
  Boolean(challenge?.isIncoming) && challenge.status !== 'beaten';
