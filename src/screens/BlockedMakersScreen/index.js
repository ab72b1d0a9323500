import { StyleSheet, View } from 'react-native';
import { getBlockedMakersQuery } from '../../api/safety';
import { images } from '../../assets';
import { MessageState } from '../../components/MessageState';
import { PagedList } from '../../components/PagedList';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Skeleton } from '../../components/Skeleton';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { useUserServices } from '../../hooks/useUserServices';
import { colors, radii } from '../../theme';
import { strings } from '../../translations';
import { BlockedMakerRow } from './components/BlockedMakerRow';

const text = strings.sharedDesign.blockedMakers;

export function BlockedMakersScreen({ navigation }) {
  const makers = usePagedQuery(
    getBlockedMakersQuery(useUserServices()),
    'makers',
  );

  return (
    <View style={styles.screen}>
      <ScreenHeader title={text.title} onBack={navigation.goBack} />
      <PagedList
        list={makers}
        text={text}
        keyExtractor={maker => maker.id}
        // The key stops a recycled cell from showing another maker's request as its own.
        renderItem={({ item }) => (
          <BlockedMakerRow key={item.id} maker={item} />
        )}
        skeleton={
          <>
            <Skeleton style={styles.rowSkeleton} />
            <Skeleton style={styles.rowSkeleton} />
          </>
        }
        emptyState={
          <MessageState
            image={images.allClear}
            tint={colors.tints.green}
            {...text.empty}
          />
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  rowSkeleton: { height: 72, borderRadius: radii.card },
});
