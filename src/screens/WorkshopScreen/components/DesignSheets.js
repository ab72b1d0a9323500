import { useNavigation } from '@react-navigation/native';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { createCopyTitle } from '../../../components/library/createCopyTitle';
import { RenameSheet } from '../../../components/RenameSheet';
import { showToast } from '../../../components/toast';
import { useDesign } from '../../../hooks/useDesign';
import { useDesignLibrary } from '../../../hooks/useDesignLibrary';
import { useShareActions } from '../../../hooks/useShareActions';
import { useUserServices } from '../../../hooks/useUserServices';
import { strings } from '../../../translations';
import { useSheetSequence } from '../hooks/useSheetSequence';
import { DeletionNotices } from './DeletionNotices';
import { DesignOptionsSheet } from './DesignOptionsSheet';
import { DesignSummary } from './DesignSummary';
import { HeroOption } from './HeroOption';
import { SharingPanel } from './SharingPanel';

const text = strings.workshop;

async function reportOutcome(promise, successMessage) {
  try {
    await promise;
    showToast({ type: 'success', message: successMessage });
  } catch (error) {
    showToast({
      type: 'error',
      message: error.userMessage ?? text.actionFailed,
    });
  }
}

/** One design's options, and the sheets that follow from them. */
export function DesignSheets({
  design: selectedDesign,
  onOpen,
  onShare,
  onFinish,
}) {
  // The status can change while a sheet is open, and the design can go.
  const design = useDesign(selectedDesign.id) ?? selectedDesign;
  const navigation = useNavigation();
  const shareActions = useShareActions();
  const services = useUserServices();
  const library = useDesignLibrary();
  const { getSheetProps, showSheet, finishWith } = useSheetSequence(
    'options',
    onFinish,
  );

  const duplicateDesign = () =>
    reportOutcome(
      library.duplicateDesign(design.id, createCopyTitle(design.title)),
      text.duplicated,
    );
  const deleteDesign = () =>
    reportOutcome(library.deleteDesign(design.id), text.deleted);
  const hideDesign = () =>
    reportOutcome(
      shareActions.hideDesign(design.id),
      design.status === 'shared'
        ? text.sharing.hideRequested
        : text.sharing.cancelled,
    );
  const unhideDesign = () =>
    reportOutcome(
      shareActions.unhideDesign(design.id),
      text.sharing.unhideRequested,
    );
  const setHero = () =>
    reportOutcome(
      services.heroChoice.setHero(design.id),
      strings.character.hero.wasSet,
    );
  const viewDesign = () =>
    navigation.navigate('SharedDesign', { designId: design.id });

  return (
    <>
      <DesignOptionsSheet
        {...getSheetProps('options')}
        design={design}
        onOpen={() => finishWith(() => onOpen(design))}
        onRename={() => showSheet('rename')}
        onDuplicate={() => finishWith(duplicateDesign)}
        onDelete={() => showSheet('delete')}
      >
        <HeroOption design={design} onSetHero={() => finishWith(setHero)} />
        <SharingPanel
          design={design}
          onShare={() => finishWith(() => onShare(design.id))}
          onView={() => finishWith(viewDesign)}
          onHide={() => finishWith(hideDesign)}
          onDismissFailure={() =>
            Promise.allSettled([shareActions.dismissFailure(design.id)])
          }
          onUnhide={() => finishWith(unhideDesign)}
        />
      </DesignOptionsSheet>
      <RenameSheet
        {...getSheetProps('rename')}
        title={design.title}
        onRename={title => library.renameDesign(design.id, title)}
      />
      <ConfirmSheet
        {...getSheetProps('delete')}
        text={text.confirmDelete}
        confirmIcon="trash-can-outline"
        onConfirm={deleteDesign}
      >
        <DesignSummary design={design} />
        <DeletionNotices design={design} />
      </ConfirmSheet>
    </>
  );
}
