import { useLayoutEffect } from 'react';
import { StyleSheet } from 'react-native';
import { Gradient } from '../../components/Gradient';
import { useDesign } from '../../hooks/useDesign';
import { gradients } from '../../theme';
import { EditorShell } from './components/EditorShell';
import { EditorSkeleton } from './components/EditorSkeleton';
import { OpenFailure } from './components/OpenFailure';
import { EDITOR_MODULES } from './editorModules';
import { useOpenDesign } from './hooks/useOpenDesign';

function EditorContent({ params }) {
  const { opened, error, retry } = useOpenDesign(params);
  const storedChallengeId = useDesign(params.designId)?.challengeId;
  if (error) {
    return <OpenFailure errorCode={error.code} onRetry={retry} />;
  }
  if (!opened) {
    return <EditorSkeleton />;
  }
  const { scene, title, wasRecovered } = opened;
  return (
    <EditorShell
      editorModule={EDITOR_MODULES[scene.module]}
      design={{
        id: params.designId,
        module: scene.module,
        title,
        isNew: params.isNew,
        challengeId: params.challengeId ?? storedChallengeId ?? null,
      }}
      scene={scene}
      wasRecovered={wasRecovered}
      initialToolId={params.initialToolId}
    />
  );
}

/**
 * Route params: `{ designId, module, isNew }`, `title` for a new design, and optionally
 * `challengeId` and `initialToolId`. A change of `initialToolId` selects that tool.
 */
export function EditorScreen({ navigation, route }) {
  // From iOS 26 a swipe anywhere goes back by default, which would take every stroke to the right.
  useLayoutEffect(
    () => navigation.setOptions({ fullScreenGestureEnabled: false }),
    [navigation],
  );

  return (
    <Gradient
      colors={gradients.editorSky}
      direction="vertical"
      style={styles.screen}
    >
      <EditorContent key={route.params.designId} params={route.params} />
    </Gradient>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1, overflow: 'hidden' } });
