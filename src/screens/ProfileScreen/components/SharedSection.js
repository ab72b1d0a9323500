import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { GalleryStrip } from '../../../components/gallery/GalleryStrip';
import { Icon } from '../../../components/Icon';
import { PressableScale } from '../../../components/PressableScale';
import { colors, sizes, spacing } from '../../../theme';
import { strings } from '../../../translations';

const text = strings.gallery;

/** The user's newest shared designs, or nothing if there are none. */
export function SharedSection({ userId }) {
  const navigation = useNavigation();
  return (
    <GalleryStrip
      title={text.ownDesigns}
      filters={{ authorId: userId }}
      action={
        <PressableScale
          label={text.seeAllOwnDesigns}
          onPress={() => navigation.navigate('Maker', { makerId: userId })}
          style={styles.link}
        >
          <AppText variant="bodyBold" color={colors.primary}>
            {text.seeAll}
          </AppText>
          <Icon name="chevron-right" color={colors.primary} />
        </PressableScale>
      }
    />
  );
}

const styles = StyleSheet.create({
  link: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    marginBottom: -spacing.xs,
    paddingLeft: spacing.md,
  },
});
