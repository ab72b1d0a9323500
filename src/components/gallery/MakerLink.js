import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { colors, sizes, spacing } from '../../theme';
import { strings } from '../../translations';
import { AppText } from '../AppText';
import { HeroAvatar } from '../HeroAvatar';
import { PressableScale } from '../PressableScale';

/** A maker's hero and name, which open their page. An anonymous maker has no id and no page. */
export function MakerLink({ maker, caption, avatarSize = 40, style }) {
  const navigation = useNavigation();
  const content = (
    <>
      <HeroAvatar maker={maker} size={avatarSize} />
      <View style={styles.details}>
        <AppText variant="bodyBold" numberOfLines={1}>
          {maker.displayName}
        </AppText>
        {caption ? (
          <AppText variant="caption" color={colors.textSecondary}>
            {caption}
          </AppText>
        ) : null}
      </View>
    </>
  );

  if (!maker.id) {
    return <View style={[styles.row, style]}>{content}</View>;
  }
  return (
    <PressableScale
      label={strings.gallery.openMaker(maker.displayName)}
      pressedScale={0.97}
      onPress={() => navigation.navigate('Maker', { makerId: maker.id })}
      style={[styles.row, style]}
    >
      {content}
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  details: { flexShrink: 1 },
});
