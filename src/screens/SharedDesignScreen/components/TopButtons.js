import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../../../components/IconButton';
import { spacing } from '../../../theme';
import { strings } from '../../../translations';
import { useSidePanelWidth } from './DesignLayout';

const text = strings.sharedDesign;

export function TopButtons({ permissions, onOpenOptions }) {
  const navigation = useNavigation();
  const top = useSafeAreaInsets().top + spacing.sm;
  const right = useSidePanelWidth() + spacing.lg;
  const { canModerate, canReport } = permissions ?? {};

  return (
    <>
      <IconButton
        icon="arrow-left"
        label={strings.common.back}
        onPress={() => navigation.goBack()}
        style={[styles.backButton, { top }]}
      />
      {(canModerate || canReport) && (
        <IconButton
          icon={canModerate ? 'shield-star-outline' : 'flag-outline'}
          label={canModerate ? text.moderatorOptions : text.options}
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
