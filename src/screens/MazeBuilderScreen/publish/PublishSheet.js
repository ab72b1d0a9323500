import { useNavigation } from '@react-navigation/native';
import { useMemo, useRef, useState } from 'react';
import { images } from '../../../assets';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import {
  CommunityRules,
  RULES_SETTING,
} from '../../../components/share/CommunityRules';
import { listAudiences } from '../../../components/share/listAudiences';
import { UnshareableReason } from '../../../components/share/ShareOutcomes';
import { Sheet } from '../../../components/Sheet';
import { useCurrentUser } from '../../../hooks/useCurrentUser';
import { useIsAwaitingReply } from '../../../hooks/useIsAwaitingReply';
import { useOwnMaze } from '../../../hooks/useMazes';
import { useSetting } from '../../../hooks/useSetting';
import { analyzeLayout } from '../../../maze/editing/analyzeLayout';
import { strings } from '../../../translations';
import {
  LayoutCheck,
  PublishedCard,
  PublishFields,
  PublishFooter,
} from './PublishSteps';
import { usePublishForm } from './usePublishForm';

const text = strings.mazeBuilder.publish;
const noClassText = strings.classroom.share.noClass;

/**
 * Publishes the stored maze: the path, the test run, the rules, the form and the result. It opens
 * on mount. Once it has hidden it calls `onStartRun` or `onFinish`, and leaves the builder if the
 * maze has been published or queued.
 */
export function PublishSheet({ mazeId, layout, onStartRun, onFinish }) {
  const navigation = useNavigation();
  const user = useCurrentUser();
  const maze = useOwnMaze(mazeId);
  const [hasAcceptedRules, setHasAcceptedRules] = useSetting(RULES_SETTING);
  const [isVisible, setIsVisible] = useState(true);
  const nextStepRef = useRef(null);
  const analysis = useMemo(() => analyzeLayout(layout), [layout]);
  const audiences = user ? listAudiences(user) : [];
  const form = usePublishForm({ maze, audiences });
  const isAwaitingReply = useIsAwaitingReply(Boolean(maze?.isPublishPending));
  const isSubmitted = form.hasSubmitted && !maze?.sharing.failure;

  function getStepId() {
    if (!analysis.pathCells) {
      return 'noPath';
    }
    if (isSubmitted && !isAwaitingReply) {
      return maze.isPublishPending ? 'queued' : 'success';
    }
    if (audiences.length === 0) {
      return 'noClass';
    }
    if (!maze.testRun) {
      return 'testRun';
    }
    return hasAcceptedRules ? 'form' : 'rules';
  }

  // iOS cannot change the screen while it presents a modal, so `nextStep` waits until it has hidden.
  function closeSheet(nextStep = null) {
    nextStepRef.current = nextStep;
    setIsVisible(false);
  }

  function handleHidden() {
    onFinish();
    const defaultStep = isSubmitted ? navigation.goBack : null;
    (nextStepRef.current ?? defaultStep)?.();
  }

  const renderCheck = ({ message }) => (
    <LayoutCheck layout={layout} analysis={analysis} message={message} />
  );

  const stepBuilders = {
    noPath: () => ({
      title: text.noPath.title,
      content: renderCheck(text.noPath),
      footer: (
        <Button
          icon="eraser"
          label={text.noPath.action}
          onPress={() => closeSheet()}
        />
      ),
    }),
    noClass: () => ({
      title: noClassText.title,
      content: (
        <UnshareableReason
          image={images.askGrownUp}
          message={text.noClassMessage}
        />
      ),
      footer: (
        <Button
          label={noClassText.action}
          onPress={() => closeSheet(() => navigation.navigate('Account'))}
        />
      ),
    }),
    testRun: () => ({
      title: text.testRun.title,
      content: renderCheck(text.testRun),
      footer: (
        <Button
          icon="play"
          label={text.testRun.action}
          onPress={() => closeSheet(onStartRun)}
        />
      ),
    }),
    rules: () => ({
      title: strings.share.rules.title,
      content: <CommunityRules />,
      footer: (
        <Button
          icon="hand-heart"
          label={strings.share.rules.accept}
          onPress={() => setHasAcceptedRules(true)}
        />
      ),
    }),
    form: () => ({
      title: text.form.title,
      content: (
        <PublishFields
          form={form}
          layout={layout}
          timeMs={maze.testRun.timeMs}
          audiences={audiences}
        />
      ),
      footer: (
        <PublishFooter
          form={form}
          isSending={form.formState.isSubmitting || isAwaitingReply}
        />
      ),
    }),
    queued: () => ({
      title: text.queued.title,
      content: (
        <>
          <PublishedCard maze={maze} />
          <Notice icon="cloud-upload-outline" message={text.queued.message} />
        </>
      ),
      footer: (
        <Button
          icon="check"
          label={strings.share.success.done}
          onPress={() => closeSheet()}
        />
      ),
    }),
    success: () => ({
      title: text.success.title,
      content: (
        <>
          <PublishedCard maze={maze} />
          <AppText variant="subheading" align="center">
            {maze.sharing.classId
              ? text.success.classMessage
              : text.success.message}
          </AppText>
        </>
      ),
      footer: (
        <>
          <Button
            icon="play"
            label={text.success.play}
            onPress={() =>
              closeSheet(() => navigation.replace('MazeRun', { mazeId }))
            }
          />
          <Button
            variant="secondary"
            label={strings.share.success.done}
            onPress={() => closeSheet()}
          />
        </>
      ),
    }),
  };

  // The session has ended, and the screen is about to unmount.
  if (!user) {
    return null;
  }
  const stepId = getStepId();
  const { content, ...stepProps } = stepBuilders[stepId]();
  return (
    <Sheet
      {...stepProps}
      isVisible={isVisible}
      contentKey={stepId}
      onClose={() => closeSheet()}
      onHidden={handleHidden}
    >
      {content}
    </Sheet>
  );
}
