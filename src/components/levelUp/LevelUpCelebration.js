import { useState } from 'react';
import { StatusBar, StyleSheet, useWindowDimensions, View } from 'react-native';
import Modal from 'react-native-modal';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { getRewardsBetween } from '../../config/levelRewards';
import { durationsMs } from '../../theme';
import { getModalHiddenProps } from '../getModalHiddenProps';
import { Gradient } from '../Gradient';
import { useModalExit } from '../progress/useModalExit';
import { CelebrationContent } from './CelebrationContent';

/** The full-screen level-up. It calls `onFinish` once it has faded out. */
export function LevelUpCelebration({ fromLevel, toLevel, onFinish }) {
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const [isVisible, setIsVisible] = useState(true);
  const closeCelebration = () => setIsVisible(false);
  const { closeThenRun, onHidden } = useModalExit(closeCelebration);

  function finishCelebration() {
    onHidden();
    onFinish();
  }

  return (
    <Modal
      isVisible={isVisible}
      hasBackdrop={false}
      onBackButtonPress={closeCelebration}
      {...getModalHiddenProps(finishCelebration)}
      animationIn="fadeIn"
      animationOut="fadeOut"
      animationInTiming={durationsMs.standard}
      animationOutTiming={durationsMs.fast}
      deviceWidth={width}
      deviceHeight={height + insets.top + insets.bottom}
      statusBarTranslucent
      navigationBarTranslucent
      style={styles.modal}
    >
      <View testID="level-up" style={styles.screen}>
        <StatusBar barStyle="light-content" />
        <Gradient direction="vertical" style={StyleSheet.absoluteFill} />
        <CelebrationContent
          level={toLevel}
          levelCount={toLevel - fromLevel}
          rewards={getRewardsBetween(fromLevel, toLevel)}
          onClose={closeCelebration}
          onAction={closeThenRun}
        />
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  modal: { margin: 0 },
  screen: { flex: 1 },
});
