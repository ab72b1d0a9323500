import { chooseRival } from '../chooseRival';

const myBestRun = { timeMs: 9000, moves: [['up', 9000]] };
const challenge = {
  id: 'challenge-1',
  isIncoming: true,
  status: 'played',
  targetMs: 30_000,
  friend: { id: 'friend-1' },
  senderRun: { moves: [['up', 25_000]] },
};

test("an open challenge races the sender's run", () => {
  expect(chooseRival({ myBestRun }, challenge)).toEqual({
    mazeChallengeId: 'challenge-1',
    targetMs: 30_000,
    replay: { moves: challenge.senderRun.moves, maker: challenge.friend },
  });
});

test.each([{ status: 'beaten' }, { isIncoming: false }])(
  "a challenge with %j races the user's best run",
  fields => {
    expect(chooseRival({ myBestRun }, { ...challenge, ...fields })).toEqual({
      targetMs: 9000,
      replay: { moves: myBestRun.moves },
    });
  },
);

test("a first run has only the maze's best time", () => {
  expect(chooseRival({ myBestRun: null, bestMs: 5000 })).toEqual({
    targetMs: 5000,
    replay: null,
  });
});
