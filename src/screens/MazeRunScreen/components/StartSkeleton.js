import { StyleSheet, View } from 'react-native';
import { Skeleton } from '../../../components/Skeleton';
import { radii } from '../../../theme';
import { strings } from '../../../translations';
import { MazePage } from './MazePage';

export function StartSkeleton() {
  const header = (
    <View accessible role="progressbar" aria-label={strings.common.loading}>
      <Skeleton style={styles.picture} />
    </View>
  );
  return (
    <MazePage header={header}>
      <Skeleton style={styles.title} />
      <Skeleton style={styles.author} />
      <Skeleton style={styles.stats} />
      <Skeleton style={styles.leaderboard} />
    </MazePage>
  );
}

const styles = StyleSheet.create({
  picture: { height: 290, borderRadius: 0 },
  title: { width: '65%', height: 32 },
  author: { width: '45%', height: 40 },
  stats: { height: 64, borderRadius: radii.card },
  leaderboard: { height: 200, borderRadius: radii.card },
});
