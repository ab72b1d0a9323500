import { StyleSheet, View } from 'react-native';
import { images } from '../../assets';
import { colors } from '../../theme';
import { strings } from '../../translations';
import { Button } from '../Button';
import { MessageState } from '../MessageState';

const text = strings.mazeRun;

/** @param {{ phase: 'interrupted' | 'expired' }} props */
export function RunStoppedState({ phase, onRestart, onQuit }) {
  return (
    <View style={styles.container}>
      <MessageState image={images.mazeRace} {...text.player[phase]}>
        <Button icon="replay" label={text.runAgain} onPress={onRestart} />
        <Button
          variant="secondary"
          label={text.player.leave}
          onPress={onQuit}
        />
      </MessageState>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, backgroundColor: colors.background },
});
