import { useNavigation } from '@react-navigation/native';
import { useEffect, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../../../components/Button';
import { EditorNotices } from '../../../components/editor/EditorNotices';
import { EditorTitle } from '../../../components/editor/EditorTitle';
import { HintBubble } from '../../../components/editor/HintBubble';
import { LeaveGuard } from '../../../components/editor/LeaveGuard';
import { useHint } from '../../../components/editor/useHint';
import { Gradient } from '../../../components/Gradient';
import { IconButton } from '../../../components/IconButton';
import { MazePlayer } from '../../../components/mazePlayer';
import { useOwnMaze } from '../../../hooks/useMazes';
import { useNamedSheets } from '../../../hooks/useNamedSheets';
import { BoardCamera } from '../../../maze/editing/BoardCamera';
import { MazeDocument } from '../../../maze/editing/MazeDocument';
import { MazeTool } from '../../../maze/editing/MazeTool';
import { generateMaze } from '../../../maze/generator';
import { MAX_COIN_COUNT } from '../../../maze/grid';
import { colors, gradients, spacing } from '../../../theme';
import { strings } from '../../../translations';
import { PublishSheet } from '../publish/PublishSheet';
import { usePublishFlow } from '../publish/usePublishFlow';
import { useMazeSaver } from '../useMazeSaver';
import { Board } from './Board';
import { BuilderToolbar, TOOL_ICONS } from './BuilderToolbar';
import { SizeSheet } from './SizeSheet';
import { ThemeSheet } from './ThemeSheet';

const text = strings.mazeBuilder;
const SAVE_FAILURE_TEXT = {
  ...strings.editor.saveFailure,
  ...text.saveFailure,
};
const REFUSAL_MESSAGES = {
  coinLimit: text.hints.coinLimit(MAX_COIN_COUNT),
  coinOnWall: text.hints.coinOnWall,
};
// From this side length, the cells of the framed board are narrower than a fingertip.
const MIN_SIDE_LENGTH_FOR_ZOOM_HINT = 16;

export function MazeBuilder({ initialMaze: { id, title, layout }, isNew }) {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const [document] = useState(() => new MazeDocument(layout));
  const [camera] = useState(() => new BoardCamera());
  const saver = useMazeSaver({ id, title, isNew }, document);
  const isSynced = useOwnMaze(id)?.syncState === 'synced';
  const [toolId, setToolId] = useState('wall');
  const [hint, showHint] = useHint();
  const sheets = useNamedSheets();
  const publishFlow = usePublishFlow({ mazeId: id, saver, onHint: showHint });
  const tool = useMemo(
    () =>
      new MazeTool(document, toolId, reason =>
        showHint({ icon: TOOL_ICONS.coin, message: REFUSAL_MESSAGES[reason] }),
      ),
    [document, showHint, toolId],
  );

  useEffect(() => {
    if (isNew) {
      showHint({ icon: 'gesture', message: text.hints.wall });
    }
  }, [isNew, showHint]);

  function selectTool(newToolId) {
    setToolId(newToolId);
    showHint({ icon: TOOL_ICONS[newToolId], message: text.hints[newToolId] });
  }

  function generateLayout() {
    document.commitLayout(generateMaze(document.layout));
    showHint({ icon: 'auto-fix', message: text.hints.generated });
  }

  function applySize(resized) {
    document.commitLayout(resized);
    sheets.closeSheet();
    if (
      Math.max(resized.width, resized.height) >= MIN_SIDE_LENGTH_FOR_ZOOM_HINT
    ) {
      showHint({ icon: 'gesture-spread', message: text.hints.zoom });
    }
  }

  if (publishFlow.isRunning) {
    return (
      <MazePlayer
        layout={document.layout}
        onFinish={publishFlow.finishRun}
        onQuit={publishFlow.quitRun}
      />
    );
  }
  return (
    <Gradient
      colors={gradients.editorSky}
      direction="vertical"
      style={[
        styles.screen,
        {
          paddingTop: insets.top + spacing.sm,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
      ]}
    >
      <View style={styles.header}>
        <IconButton
          icon="arrow-left"
          label={strings.common.back}
          onPress={navigation.goBack}
        />
        <EditorTitle
          saver={saver}
          isSynced={isSynced}
          statusLabels={text.saveStatus}
          renameLabels={text.rename}
        />
        <IconButton
          icon="play"
          label={text.tryMaze}
          color={colors.success}
          onPress={publishFlow.tryMaze}
        />
        <Button
          isCompact
          label={text.publish.action}
          onPress={publishFlow.startPublishing}
        />
      </View>
      <View style={styles.screen}>
        <Board document={document} camera={camera} tool={tool} />
        <View pointerEvents="box-none" style={styles.messages}>
          {hint && <HintBubble {...hint} />}
          <EditorNotices
            saver={saver}
            failureMessage={text.saveFailure.notice}
          />
        </View>
      </View>
      <BuilderToolbar
        document={document}
        camera={camera}
        toolId={toolId}
        onSelectTool={selectTool}
        onAction={actionId =>
          actionId === 'generate'
            ? generateLayout()
            : sheets.openSheet(actionId)
        }
      />
      <SizeSheet
        {...sheets.getSheetProps('size')}
        document={document}
        onApply={applySize}
      />
      <ThemeSheet {...sheets.getSheetProps('theme')} document={document} />
      {publishFlow.isSheetOpen && (
        <PublishSheet
          mazeId={id}
          layout={document.layout}
          onStartRun={publishFlow.startRun}
          onFinish={publishFlow.closeSheet}
        />
      )}
      <LeaveGuard saver={saver} text={SAVE_FAILURE_TEXT} />
    </Gradient>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
  },
  messages: {
    position: 'absolute',
    right: spacing.md,
    bottom: spacing.sm,
    left: spacing.md,
    gap: spacing.sm,
  },
});
