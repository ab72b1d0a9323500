import { useNavigation } from '@react-navigation/native';
import { Fragment, useEffect, useRef, useState } from 'react';
import { Image, Keyboard, StyleSheet, useWindowDimensions } from 'react-native';
import { images } from '../../assets';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useDesign } from '../../hooks/useDesign';
import { useIsAwaitingReply } from '../../hooks/useIsAwaitingReply';
import { useSetting } from '../../hooks/useSetting';
import { useShareActions } from '../../hooks/useShareActions';
import { hasVolume } from '../../services/designs/designRecord';
import { strings } from '../../translations';
import { Button } from '../Button';
import { Sheet } from '../Sheet';
import { SceneCapture } from '../thumbnails/SceneCapture';
import { CardPreview } from './CardPreview';
import { CommunityRules, RULES_SETTING } from './CommunityRules';
import { CoverPicker } from './CoverPicker';
import { listAudiences } from './listAudiences';
import { ShareForm, ShareFormFooter } from './ShareForm';
import { PublishResult, UnshareableReason } from './ShareOutcomes';
import { COVER_ANGLE_IDS, useCovers } from './useCovers';
import { useShareForm } from './useShareForm';

const text = strings.share;
const classText = strings.classroom.share;
const MIN_HEIGHT_FOR_RULES_PICTURE = 760;

function findBlockingStepId(design, audiences) {
  if (design?.status === 'removed') {
    return 'removed';
  }
  // A new design that is still empty has no record.
  if (!design || !hasVolume(design.boundsMm)) {
    return 'empty';
  }
  if (design.status === 'hidden' && !design.sharing.canUnhide) {
    return 'hiddenByTeacher';
  }
  if (audiences.length === 0) {
    return design.sharing.requiredClassId ? 'leftClass' : 'noClass';
  }
  return null;
}

/**
 * Publishes a design as it was last saved: the rules, the form and the result. It opens on mount,
 * and calls `onFinish` once it has hidden. It renders covers in a canvas behind its siblings, so
 * the parent must unmount its own canvas and show an opaque view. A parent that does so only
 * between `onCapturingChange(true)` and `(false)` passes `canCapture` once it has.
 */
export function ShareSheet({
  designId,
  canCapture = true,
  onCapturingChange,
  onFinish,
}) {
  const navigation = useNavigation();
  const { height } = useWindowDimensions();
  const user = useCurrentUser();
  const design = useDesign(designId);
  const actions = useShareActions();
  const [hasAcceptedRules, setHasAcceptedRules] = useSetting(RULES_SETTING);
  const [isVisible, setIsVisible] = useState(true);
  const [isReviewingRules, setIsReviewingRules] = useState(false);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const [isUpdate] = useState(Boolean(design?.sharing.hasSharedVersion));
  const [initialAngleId] = useState(
    () => actions.getFormState(designId).coverAngleId ?? COVER_ANGLE_IDS[0],
  );
  const [angleId, setAngleId] = useState(initialAngleId);
  const scrollRef = useRef(null);
  const nextRouteRef = useRef(null);

  const audiences = user
    ? listAudiences(user, design?.sharing.requiredClassId)
    : [];
  const blockingStepId = findBlockingStepId(design, audiences);
  const covers = useCovers(design, initialAngleId, !blockingStepId);
  useEffect(() => {
    onCapturingChange?.(covers.isCapturing);
    return () => onCapturingChange?.(false);
  }, [covers.isCapturing, onCapturingChange]);

  const { form, audience, submitForm, isSubmitting, submitError } =
    useShareForm({
      designId,
      design,
      audiences,
      getCover: async () => ({
        angleId,
        pngBytes: await covers.waitForCover(angleId),
      }),
      onQueued: () => setHasSubmitted(true),
    });
  const isQueued = hasSubmitted && design?.sharing.state === 'waiting';
  const isAwaitingReply = useIsAwaitingReply(isQueued);

  function getStepId() {
    if (blockingStepId) {
      return blockingStepId;
    }
    if (!hasAcceptedRules || isReviewingRules) {
      return 'rules';
    }
    if (
      !hasSubmitted ||
      isSubmitting ||
      isAwaitingReply ||
      design.sharing.failure
    ) {
      return 'form';
    }
    return isQueued ? 'queued' : 'success';
  }

  const closeSheet = () => setIsVisible(false);

  function acceptRules() {
    setHasAcceptedRules(true);
    setIsReviewingRules(false);
  }

  // iOS cannot push a screen while it presents a modal, so the sheet closes first.
  function closeAndNavigate(name, params) {
    nextRouteRef.current = { name, params };
    closeSheet();
  }

  function handleHidden() {
    if (nextRouteRef.current) {
      const { name, params } = nextRouteRef.current;
      // Closes the editor, because the detail can lead to a second editor of the same design.
      navigation.navigate('Tabs', undefined, { pop: true });
      navigation.navigate(name, params);
    }
    onFinish();
  }

  const renderCard = style => (
    <CardPreview
      control={form.control}
      design={design}
      coverUri={covers.urisByAngleId[angleId]}
      style={style}
    />
  );

  const getBlockingStep = (
    { title, message, action },
    image,
    onPress = closeSheet,
  ) => ({
    title,
    content: <UnshareableReason image={image} message={message} />,
    footer: <Button label={action} onPress={onPress} />,
  });

  const isClassOnly = Boolean(audience?.classId);
  const publishedTitle = isClassOnly
    ? classText.successTitle
    : text.success.title;

  const stepBuilders = {
    empty: () => getBlockingStep(text.empty, images.emptyWorkshop),
    removed: () => getBlockingStep(text.removed, images.communityRules),
    hiddenByTeacher: () =>
      getBlockingStep(classText.hiddenByTeacher, images.classmates),
    leftClass: () => getBlockingStep(classText.leftClass, images.classmates),
    noClass: () =>
      getBlockingStep(classText.noClass, images.askGrownUp, () =>
        closeAndNavigate('Account'),
      ),
    rules: () => ({
      title: text.rules.title,
      content: (
        <>
          {height >= MIN_HEIGHT_FOR_RULES_PICTURE && (
            <Image
              source={images.communityRules}
              resizeMode="contain"
              style={styles.rulesPicture}
            />
          )}
          <CommunityRules />
        </>
      ),
      footer: (
        <Button
          icon={hasAcceptedRules ? 'arrow-left' : 'hand-heart'}
          label={hasAcceptedRules ? text.rules.back : text.rules.accept}
          onPress={acceptRules}
        />
      ),
    }),
    form: () => ({
      title: isUpdate ? text.form.updateTitle : text.form.title,
      content: (
        <ShareForm
          form={form}
          audiences={audiences}
          audience={audience}
          scrollRef={scrollRef}
          isUpdate={isUpdate}
          onShowRules={() => setIsReviewingRules(true)}
        >
          {renderCard(styles.preview)}
          <CoverPicker
            urisByAngleId={covers.urisByAngleId}
            selectedAngleId={angleId}
            onSelect={setAngleId}
          />
        </ShareForm>
      ),
      footer: (
        <ShareFormFooter
          audience={audience}
          isUpdate={isUpdate}
          isSending={isSubmitting || isAwaitingReply}
          submitError={submitError}
          onSubmit={submitForm}
        />
      ),
    }),
    queued: () => ({
      title: text.queued.title,
      content: <PublishResult isQueued>{renderCard()}</PublishResult>,
      footer: (
        <Button icon="check" label={text.success.done} onPress={closeSheet} />
      ),
    }),
    success: () => ({
      title: isUpdate ? text.success.updateTitle : publishedTitle,
      content: (
        <PublishResult isClassOnly={isClassOnly}>{renderCard()}</PublishResult>
      ),
      footer: (
        <>
          <Button
            icon="image-multiple"
            label={text.success.view}
            onPress={() => closeAndNavigate('SharedDesign', { designId })}
          />
          <Button
            variant="secondary"
            label={text.success.done}
            onPress={closeSheet}
          />
        </>
      ),
    }),
  };

  const stepId = getStepId();
  const { title, content, footer } = stepBuilders[stepId]();
  useAnnouncement(title);
  useEffect(() => {
    if (stepId !== 'form') {
      Keyboard.dismiss();
    }
  }, [stepId]);

  return (
    <>
      {canCapture && covers.captureProps && (
        <SceneCapture {...covers.captureProps} />
      )}
      <Sheet
        isVisible={isVisible}
        title={title}
        contentKey={stepId}
        scrollRef={scrollRef}
        footer={<Fragment key={stepId}>{footer}</Fragment>}
        onClose={closeSheet}
        onHidden={handleHidden}
      >
        {content}
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  preview: { width: '50%' },
  rulesPicture: { width: 190, height: 190, alignSelf: 'center' },
});
