import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useDispatch } from 'react-redux';
import { DeletionProgress } from '../../components/privacy/DeletionProgress';
import { deletionDismissed } from '../../state/accountDeletionSlice';
import { colors } from '../../theme';

/** Covers the signed-out screens after the signed-in account has been deleted. */
export function AccountDeletedScreen({ userId }) {
  const dispatch = useDispatch();
  return (
    <SafeAreaView style={styles.screen}>
      <DeletionProgress
        userId={userId}
        onClose={() => dispatch(deletionDismissed())}
      />
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: {
    position: 'absolute',
    inset: 0,
    backgroundColor: colors.background,
  },
});
