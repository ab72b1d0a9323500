import { useMazeNavigation } from '../../hooks/useMazeNavigation';
import { useMazeLibrary, useOwnMaze } from '../../hooks/useMazes';
import { colors } from '../../theme';
import { strings } from '../../translations';
import { AppText } from '../AppText';
import { ConfirmSheet } from '../ConfirmSheet';
import { createCopyTitle } from '../library/createCopyTitle';
import { Notice } from '../Notice';
import { OptionsSheet } from '../OptionsSheet';
import { RenameSheet } from '../RenameSheet';
import { runWithToast } from '../runWithToast';
import { MazeSummary } from './MazeSummary';

const text = strings.mazeBuilder.list;

const OPTION_STYLES = {
  play: { icon: 'play', tone: 'info' },
  edit: { icon: 'wall', tone: 'info' },
  editCopy: { icon: 'pencil-box-multiple-outline', tone: 'info' },
  rename: { icon: 'pencil', tone: 'feature' },
  duplicate: { icon: 'content-copy', tone: 'safety' },
  hide: { icon: 'eye-off-outline', tone: 'safety' },
  unhide: { icon: 'eye-outline', tone: 'safety' },
  cancel: { icon: 'close', tone: 'safety' },
  delete: { icon: 'trash-can-outline', tone: 'danger' },
};

function listOptionIds({ sharing, isEditable, isPublishPending }) {
  if (isEditable) {
    return ['edit', 'rename', 'duplicate', 'delete'];
  }
  if (sharing.state === 'shared') {
    return ['play', 'editCopy', 'hide', 'delete'];
  }
  if (sharing.state === 'waiting') {
    return ['editCopy', isPublishPending ? 'cancel' : 'hide', 'delete'];
  }
  return ['editCopy', ...(sharing.canUnhide ? ['unhide'] : []), 'delete'];
}

function describeState({ state, classId, canUnhide }) {
  if (state === 'shared' && classId) {
    return text.descriptions.sharedWithClass;
  }
  return state === 'hidden' && !canUnhide
    ? text.descriptions.hiddenByTeacher
    : text.descriptions[state];
}

function Details({
  maze: { layout, title, status, playCount, ratingAverage },
  children,
}) {
  const facts = [
    strings.mazeBuilder.dimensions(layout.width, layout.height),
    status !== 'draft' && text.plays(playCount),
    ratingAverage !== null && text.rating(ratingAverage),
  ];
  return (
    <MazeSummary layout={layout}>
      <AppText variant="subheading" numberOfLines={2}>
        {title}
      </AppText>
      <AppText variant="captionBold" color={colors.textSecondary}>
        {facts.filter(Boolean).join(' · ')}
      </AppText>
      {children}
    </MazeSummary>
  );
}

/** The options of `sheets.subject`, and the sheets that follow from them. */
export function OwnMazeSheets({ sheets }) {
  const { subject, getSheetProps, closeSheet, replaceSheet } = sheets;
  // The status can change while a sheet is open, and the maze can be deleted.
  const maze = useOwnMaze(subject.id) ?? subject;
  const library = useMazeLibrary();
  const { openMaze, editCopy } = useMazeNavigation();
  const { id, title, sharing } = maze;
  const failureMessage = maze.failureMessage ?? sharing.failure?.userMessage;

  const closeAndRun = (successMessage, runAction) => () =>
    closeSheet(() => runWithToast(successMessage, runAction));
  const handlers = {
    play: () => closeSheet(() => openMaze(maze)),
    edit: () => closeSheet(() => openMaze(maze)),
    editCopy: () => closeSheet(() => editCopy(maze)),
    rename: () => replaceSheet('rename'),
    duplicate: closeAndRun(strings.workshop.duplicated, () =>
      library.duplicateMaze(id, createCopyTitle(title)),
    ),
    hide: closeAndRun(text.hideRequested, () => library.hideMaze(id)),
    unhide: closeAndRun(text.unhideRequested, () => library.unhideMaze(id)),
    cancel: closeAndRun(text.cancelled, () => library.hideMaze(id)),
    delete: () => replaceSheet('delete'),
  };

  // The builder shows a refused publish. Any other refusal has been read by now.
  function closeOptions() {
    if (sharing.failure && !maze.isEditable) {
      Promise.allSettled([library.dismissFailure(id)]);
    }
    closeSheet();
  }

  return (
    <>
      <OptionsSheet
        {...getSheetProps('options')}
        title={strings.workshop.optionsTitle}
        options={listOptionIds(maze).map(optionId => ({
          ...OPTION_STYLES[optionId],
          label: text.actions[optionId],
          onPress: handlers[optionId],
        }))}
        onClose={closeOptions}
      >
        <Details maze={maze}>
          <AppText variant="caption">{describeState(sharing)}</AppText>
        </Details>
        {failureMessage && (
          <Notice tone="error" icon="alert-circle" message={failureMessage} />
        )}
      </OptionsSheet>
      <RenameSheet
        {...getSheetProps('rename')}
        title={title}
        labels={strings.mazeBuilder.rename}
        onRename={newTitle => library.renameMaze(id, newTitle)}
      />
      <ConfirmSheet
        {...getSheetProps('delete')}
        text={text.confirmDelete}
        confirmIcon="trash-can-outline"
        onConfirm={() =>
          runWithToast(text.deleted, () => library.deleteMaze(id))
        }
      >
        <Details maze={maze} />
        {maze.status !== 'draft' && (
          <Notice icon="timer-outline" message={text.confirmDelete.published} />
        )}
      </ConfirmSheet>
    </>
  );
}
