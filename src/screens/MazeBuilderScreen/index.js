import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { images } from '../../assets';
import { Button } from '../../components/Button';
import { findUnusedTitle } from '../../components/library/findUnusedTitle';
import { MessageState } from '../../components/MessageState';
import { useUserServices } from '../../hooks/useUserServices';
import { createBlankLayout } from '../../maze/editing/layoutEdits';
import { strings } from '../../translations';
import { MazeBuilder } from './components/MazeBuilder';

const text = strings.mazeBuilder;
// The cells of this grid are about 36 pt on the smallest phone.
const NEW_MAZE_OPTIONS = { width: 9, height: 9, theme: 'hedge' };

function readInitialMaze(mazes, { mazeId, isNew }) {
  return isNew
    ? {
        id: mazeId,
        title: findUnusedTitle(mazes.listSummaries(), text.defaultTitle),
        layout: createBlankLayout(NEW_MAZE_OPTIONS),
      }
    : mazes.getSummary(mazeId);
}

function MazeLoader({ params, onBack }) {
  const services = useUserServices();
  const [maze] = useState(() => readInitialMaze(services.mazes, params));

  return maze ? (
    <MazeBuilder initialMaze={maze} isNew={params.isNew} />
  ) : (
    <SafeAreaView style={styles.screen}>
      <MessageState image={images.contentGone} {...text.notFound}>
        <Button
          icon="arrow-left"
          label={strings.common.back}
          onPress={onBack}
        />
      </MessageState>
    </SafeAreaView>
  );
}

/** Route parameters: `mazeId` and `isNew`. */
export function MazeBuilderScreen({ route: { params }, navigation }) {
  return (
    <MazeLoader
      key={params.mazeId}
      params={params}
      onBack={navigation.goBack}
    />
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
