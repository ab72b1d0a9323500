import { StyleSheet, View } from 'react-native';
import { Skeleton } from '../../../components/Skeleton';
import { radii, sizes, spacing } from '../../../theme';
import { strings } from '../../../translations';
import { Column } from './DesignLayout';

function AvatarRowSkeleton({ lineStyle }) {
  return (
    <View style={styles.row}>
      <Skeleton style={styles.avatar} />
      <Skeleton style={lineStyle} />
    </View>
  );
}

export function DetailsSkeleton() {
  return (
    <Column
      role="progressbar"
      aria-label={strings.common.loading}
      style={styles.details}
    >
      <Skeleton style={styles.title} />
      <AvatarRowSkeleton lineStyle={styles.name} />
      <View style={styles.row}>
        <Skeleton style={styles.button} />
        <Skeleton style={styles.button} />
      </View>
      <AvatarRowSkeleton lineStyle={styles.bubble} />
      <AvatarRowSkeleton lineStyle={styles.bubble} />
    </Column>
  );
}

export function CommentsSkeleton() {
  return (
    <View
      role="progressbar"
      aria-label={strings.common.loading}
      style={styles.comments}
    >
      <AvatarRowSkeleton lineStyle={styles.bubble} />
    </View>
  );
}

const styles = StyleSheet.create({
  details: { gap: spacing.lg, paddingTop: spacing.xl },
  comments: { paddingVertical: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { width: '60%', height: 30 },
  avatar: { width: 40, height: 40, borderRadius: radii.pill },
  name: { width: '40%', height: 18 },
  button: { flex: 1, height: sizes.buttonHeight, borderRadius: radii.pill },
  bubble: { width: '60%', height: 54 },
});
