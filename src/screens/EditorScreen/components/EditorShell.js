import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { EditorControls } from '../../../components/editor/EditorControls';
import { EditorNotices } from '../../../components/editor/EditorNotices';
import { HintBubble } from '../../../components/editor/HintBubble';
import { LeaveGuard } from '../../../components/editor/LeaveGuard';
import { ToolbarPanel } from '../../../components/editor/ToolbarPanel';
import { useDesignSaver } from '../../../components/editor/useDesignSaver';
import { useEditorArbiter } from '../../../components/editor/useEditorArbiter';
import { useHint } from '../../../components/editor/useHint';
import { Gradient } from '../../../components/Gradient';
import { ShareSheet } from '../../../components/share/ShareSheet';
import { CameraRig } from '../../../components/viewport/CameraRig';
import { TouchSurface } from '../../../components/viewport/TouchSurface';
import { ViewCube } from '../../../components/viewport/ViewCube';
import { Viewport } from '../../../components/viewport/Viewport';
import { useCelebrationHold } from '../../../hooks/useCelebrationHold';
import { useDesignLibrary } from '../../../hooks/useDesignLibrary';
import { useSetting } from '../../../hooks/useSetting';
import { usePlatform } from '../../../platform/PlatformContext';
import { gradients, spacing } from '../../../theme';
import { strings } from '../../../translations';
import { getCardLayout } from '../challenge/cardLayout';
import { ChallengeOverlay } from '../challenge/ChallengeOverlay';
import { ExportSheet } from '../export/ExportSheet';
import { getMaxUndoSteps } from '../getMaxUndoSteps';
import { EditorGuide } from '../guide/EditorGuide';
import { useEditorCamera } from '../hooks/useEditorCamera';
import { EditorHeader } from './EditorHeader';
import { StatusChips } from './StatusChips';

/**
 * Everything that the editors share, around one open design.
 *
 * @param {object} props
 * @param {import('../editorModules').EditorModule} props.editorModule
 * @param {{ id: string, module: string, title: string, isNew: boolean, challengeId: string | null }} props.design
 */
export function EditorShell({
  editorModule,
  design,
  scene,
  wasRecovered,
  initialToolId,
}) {
  const { SceneContent, Toolbar, Overlay, Notices, Actions, useTools, guide } =
    editorModule;
  const { hasSizeChip = true } = editorModule;
  const { device } = usePlatform();
  const insets = useSafeAreaInsets();
  const [document] = useState(() =>
    editorModule.createDocument(scene, {
      maxUndoSteps: getMaxUndoSteps(device.totalMemoryBytes),
    }),
  );
  const saver = useDesignSaver(useDesignLibrary(), design, document);
  const [hint, showHint] = useHint();
  const [hasSeenGuide, setHasSeenGuide] = useSetting(guide?.settingName);
  const [isGuideVisible, setIsGuideVisible] = useState(
    Boolean(guide) && !hasSeenGuide,
  );
  useCelebrationHold(isGuideVisible);

  const isChallenge = Boolean(saver.design.challengeId);
  const { framingInset } = getCardLayout(useWindowDimensions(), design.module);

  const [isExporting, setIsExporting] = useState(false);
  const [isHandingIn, setIsHandingIn] = useState(false);
  const [sheetHeight, setSheetHeight] = useState(0);
  const isModelPresented = isExporting || isHandingIn;
  const [looseParts, setLooseParts] = useState(null);
  const {
    camera,
    workArea,
    frameModel,
    frameBounds,
    onViewportLayout,
    onWorkAreaLayout,
  } = useEditorCamera(editorModule, document, {
    sheetHeight: isModelPresented ? sheetHeight : 0,
    topInset: isChallenge ? framingInset : 0,
  });
  const tools = useTools(document, {
    camera,
    saver,
    workArea,
    isModelPresented,
    frameModel,
    frameBounds,
    onHint: showHint,
  });
  const arbiter = useEditorArbiter(camera, tools.activeTool);

  const [isSharing, setIsSharing] = useState(false);
  const [isCapturingCovers, setIsCapturingCovers] = useState(false);

  // The analysis of a large solid can exhaust memory. A failed save does not prevent an export.
  async function openExportSheet() {
    await saver.save({ shouldUpload: false });
    setIsExporting(true);
  }

  async function openShareSheet() {
    if (await saver.saveOnRequest()) {
      setIsSharing(true);
    } else {
      showHint({ icon: 'alert-circle', message: strings.share.saveFailed });
    }
  }

  function closeGuide() {
    setHasSeenGuide(true);
    setIsGuideVisible(false);
  }

  return (
    <View
      testID="editor-viewport"
      onLayout={onViewportLayout}
      style={styles.screen}
    >
      {/* The share sheet renders its covers in the app's one canvas, under this sky. */}
      {isCapturingCovers ? (
        <Gradient
          colors={gradients.editorSky}
          direction="vertical"
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Viewport>
          <CameraRig camera={camera} />
          {/* Shows true colours in the Bottom view. */}
          <directionalLight position={[0, -1, 0]} intensity={1.6} />
          <SceneContent
            document={document}
            tools={tools}
            looseParts={looseParts}
          />
        </Viewport>
      )}
      <TouchSurface arbiter={arbiter} aria-label={strings.editor.workArea} />
      <View
        aria-hidden={isGuideVisible || isExporting || isSharing}
        pointerEvents="box-none"
        style={[
          styles.screen,
          isModelPresented && styles.hidden,
          {
            paddingTop: insets.top + spacing.sm,
            paddingLeft: insets.left,
            paddingRight: insets.right,
          },
        ]}
      >
        <EditorHeader
          saver={saver}
          onExport={openExportSheet}
          onShare={openShareSheet}
          onHint={showHint}
        />
        <View
          testID="editor-work-area"
          pointerEvents="box-none"
          onLayout={onWorkAreaLayout}
          style={styles.workArea}
        >
          {Overlay && <Overlay document={document} tools={tools} />}
          <ViewCube camera={camera} style={styles.viewCube} />
          {isChallenge && (
            <ChallengeOverlay
              saver={saver}
              arbiter={arbiter}
              isHandingIn={isHandingIn}
              onHandingInChange={setIsHandingIn}
              onSheetHeightChange={setSheetHeight}
              onHint={showHint}
            />
          )}
          <View pointerEvents="box-none" style={styles.messages}>
            {hint && <HintBubble {...hint} />}
            {Notices && <Notices tools={tools} />}
            <EditorNotices saver={saver} wasRecovered={wasRecovered} />
            <StatusChips
              document={document}
              boundsSource={tools.boundsSource}
              isChallenge={isChallenge}
              hasSize={hasSizeChip}
            />
          </View>
        </View>
        <EditorControls
          document={document}
          camera={camera}
          actions={
            Actions && <Actions tools={tools} saver={saver} onHint={showHint} />
          }
          onFrame={frameModel}
          onOpenGuide={() => setIsGuideVisible(true)}
        />
        <ToolbarPanel>
          <Toolbar
            document={document}
            tools={tools}
            initialToolId={initialToolId}
            onHint={showHint}
          />
        </ToolbarPanel>
      </View>
      {isGuideVisible && (
        <EditorGuide steps={guide.steps} onClose={closeGuide} />
      )}
      <ExportSheet
        isVisible={isExporting}
        document={document}
        title={saver.getTitle()}
        onClose={() => setIsExporting(false)}
        onLoosePartsChange={setLooseParts}
        onHeightChange={setSheetHeight}
      />
      {isSharing && (
        <ShareSheet
          designId={design.id}
          canCapture={isCapturingCovers}
          onCapturingChange={setIsCapturingCovers}
          onFinish={() => setIsSharing(false)}
        />
      )}
      <LeaveGuard saver={saver} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  hidden: { opacity: 0 },
  workArea: { flex: 1 },
  viewCube: { position: 'absolute', top: 0, right: -spacing.sm },
  messages: {
    position: 'absolute',
    right: spacing.md,
    bottom: spacing.sm,
    left: spacing.md,
    gap: spacing.sm,
  },
});
