import { useLayoutEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { v4 as createUuid } from 'uuid';
import { TopButtons } from '../../components/gallery/TopButtons';
import { MazePlayer } from '../../components/mazePlayer';
import { useNamedSheets } from '../../hooks/useNamedSheets';
import { useUserServices } from '../../hooks/useUserServices';
import { colors } from '../../theme';
import { chooseRival } from './chooseRival';
import { MazeFailure } from './components/MazeFailure';
import { MazeSheets } from './components/MazeSheets';
import { RunResults } from './components/RunResults';
import { StartCard } from './components/StartCard';
import { StartSkeleton } from './components/StartSkeleton';
import { useMazeDetail } from './hooks/useMazeDetail';
import { useRunUpload } from './hooks/useRunUpload';

export function MazeRunScreen({ navigation, route }) {
  const { mazeId, mazeChallengeId } = route.params;
  return (
    <MazeRun
      key={`${mazeId}/${mazeChallengeId}`}
      navigation={navigation}
      mazeId={mazeId}
      mazeChallengeId={mazeChallengeId}
    />
  );
}

function MazeRun({ navigation, mazeId, mazeChallengeId }) {
  const services = useUserServices();
  const { maze, challenge, ...status } = useMazeDetail(mazeId, mazeChallengeId);
  const { upload, submitRun, retryUpload } = useRunUpload();
  const sheets = useNamedSheets();
  // A copy of the layout and the rival, so that a refetch cannot change a run in progress.
  const [race, setRace] = useState(null);
  const [finishedRun, setFinishedRun] = useState(null);
  const runIdRef = useRef(null);
  const isRacing = race !== null;

  // A swipe to the right is a move, not "go back".
  useLayoutEffect(
    () => navigation.setOptions({ gestureEnabled: !isRacing }),
    [navigation, isRacing],
  );

  function openPlayer() {
    setRace({ layout: maze.layout, ...chooseRival(maze, challenge) });
  }

  function startRun() {
    runIdRef.current = createUuid();
    services.mazeRuns.startRun(mazeId, runIdRef.current);
  }

  function storeRun(result) {
    const run = {
      ...result,
      runId: runIdRef.current,
      mazeId,
      mazeChallengeId: race.mazeChallengeId,
    };
    submitRun(run);
    setFinishedRun(run);
  }

  function renderContent() {
    if (!maze) {
      return status.isUnavailable || status.error ? (
        <MazeFailure {...status} />
      ) : (
        <StartSkeleton />
      );
    }
    const onSend = fields => sheets.openSheet('send', { maze, ...fields });
    return finishedRun ? (
      <RunResults
        maze={maze}
        run={finishedRun}
        challenge={
          upload.result?.mazeChallenge ??
          (finishedRun.mazeChallengeId && challenge)
        }
        upload={upload}
        onRetryUpload={retryUpload}
        onRun={openPlayer}
        onSend={onSend}
      />
    ) : (
      <StartCard
        maze={maze}
        challenge={challenge}
        onRun={openPlayer}
        onSend={onSend}
      />
    );
  }

  // The sheets outlive the maze, because iOS must not unmount a visible modal.
  return (
    <View style={styles.screen}>
      {isRacing ? (
        <MazePlayer
          layout={race.layout}
          replay={race.replay}
          targetMs={race.targetMs}
          onStart={startRun}
          onExitReached={storeRun}
          onFinish={() => setRace(null)}
          onQuit={() => setRace(null)}
        />
      ) : (
        <>
          {renderContent()}
          <TopButtons
            permissions={maze?.permissions}
            onOpenOptions={() => sheets.openSheet('options', { maze })}
          />
        </>
      )}
      {sheets.subject && <MazeSheets sheets={sheets} />}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
});
