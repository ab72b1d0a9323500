import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../IconButton';
import { spacing } from '../../theme';
import { strings } from '../../translations';

const text = strings.sharedDesign;

/** The icon and label of the options button, or null if the viewer has no option. */
function describeOptions({ canModerate, hideClassId, canReport }) {
  if (canModerate) {
    return { icon: 'shield-star-outline', label: text.moderatorOptions };
  }
  if (hideClassId) {
    return { icon: 'school-outline', label: strings.teaching.hiding.options };
  }
  return canReport ? { icon: 'flag-outline', label: text.options } : null;
}

/** Back and options, over a shared design or a maze. `rightInset` is the width of a side panel. */
export function TopButtons({ permissions, rightInset = 0, onOpenOptions }) {
  const navigation = useNavigation();
  const top = useSafeAreaInsets().top + spacing.sm;
  const right = rightInset + spacing.lg;
  const optionsProps = describeOptions(permissions ?? {});

  return (
    <>
      <IconButton
        icon="arrow-left"
        label={strings.common.back}
        onPress={() => navigation.goBack()}
        style={[styles.backButton, { top }]}
      />
      {optionsProps && (
        <IconButton
          {...optionsProps}
          onPress={onOpenOptions}
          style={[styles.optionsButton, { top, right }]}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  backButton: { position: 'absolute', left: spacing.lg },
  optionsButton: { position: 'absolute' },
});
