import { StyleSheet, View } from 'react-native';
import { strings } from '../../translations';
import { Chip } from '../Chip';
import { useRunState } from './useRunState';

export function CoinCounter({ controller, totalCount }) {
  const coinCount = useRunState(controller, 'coinCount');
  return (
    <View
      accessible
      aria-label={strings.mazeRun.coinCount(coinCount, totalCount)}
      pointerEvents="none"
      style={styles.counter}
    >
      <Chip
        tone="xp"
        icon="star-circle"
        label={`${coinCount} / ${totalCount}`}
      />
    </View>
  );
}

const styles = StyleSheet.create({ counter: { alignSelf: 'flex-start' } });
