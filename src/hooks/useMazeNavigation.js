import { useNavigation } from '@react-navigation/native';
import { v4 as createUuid } from 'uuid';
import { createCopyTitle } from '../components/library/createCopyTitle';
import { showToast } from '../components/toast';
import { useMazeLibrary } from './useMazes';

/** Opens the maze builder, or the run of one of the user's own published mazes. */
export function useMazeNavigation() {
  const navigation = useNavigation();
  const library = useMazeLibrary();

  const openBuilder = (mazeId, isNew) =>
    navigation.navigate('MazeBuilder', { mazeId, isNew });
  const showFailure = error =>
    showToast({ type: 'error', message: error.userMessage });

  function startMaze() {
    try {
      library.assertCanCreateMaze();
      openBuilder(createUuid(), true);
    } catch (error) {
      showFailure(error);
    }
  }

  /** A draft opens in the builder, and any other maze in its run. */
  function openMaze({ id, isEditable }) {
    if (isEditable) {
      openBuilder(id, false);
    } else {
      navigation.navigate('MazeRun', { mazeId: id });
    }
  }

  const editCopy = ({ id, title }) =>
    library
      .duplicateMaze(id, createCopyTitle(title))
      .then(copyId => openBuilder(copyId, false), showFailure);

  return { startMaze, openMaze, editCopy };
}
