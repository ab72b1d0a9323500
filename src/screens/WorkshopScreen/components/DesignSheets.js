import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { RenameSheet } from '../../../components/RenameSheet';
import { showToast } from '../../../components/toast';
import { useDesignLibrary } from '../../../hooks/useDesignLibrary';
import { strings } from '../../../translations';
import { createCopyTitle } from '../createCopyTitle';
import { useSheetSequence } from '../hooks/useSheetSequence';
import { DesignOptionsSheet } from './DesignOptionsSheet';
import { DesignSummary } from './DesignSummary';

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
export function DesignSheets({ design, onOpen, onFinish }) {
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

  return (
    <>
      <DesignOptionsSheet
        {...getSheetProps('options')}
        design={design}
        onOpen={() => finishWith(() => onOpen(design))}
        onRename={() => showSheet('rename')}
        onDuplicate={() => finishWith(duplicateDesign)}
        onDelete={() => showSheet('delete')}
      />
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
      </ConfirmSheet>
    </>
  );
}
