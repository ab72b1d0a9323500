import { useContext } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import Modal from 'react-native-modal';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useCelebrationHold } from '../hooks/useCelebrationHold';
import { colors, durationsMs, radii, shadows, sizes, spacing } from '../theme';
import { strings } from '../translations';
import { AppText } from './AppText';
import { getModalHiddenProps } from './getModalHiddenProps';
import { IconButton } from './IconButton';
import { SheetSuppressionContext } from './SheetSuppressionContext';
import { ToastHost } from './ToastHost';

/**
 * A bottom sheet on a phone and a centred panel on a tablet. iOS presents one
 * modal at a time, so open a following sheet from `onHidden`. `footer` does not scroll.
 * A change of `contentKey` scrolls back to the top.
 */
export function Sheet({
  isVisible,
  title,
  onClose,
  onHidden,
  onLayout,
  backdropOpacity = 0.45,
  footer,
  contentKey,
  scrollRef,
  children,
}) {
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const isCentered = width >= sizes.tabletMinWidth;
  const shouldFade = useReducedMotion() || isCentered;
  const isSuppressed = useContext(SheetSuppressionContext);
  const isShown = isVisible && !isSuppressed;
  useCelebrationHold(isVisible);

  return (
    <Modal
      isVisible={isShown}
      onBackdropPress={onClose}
      onBackButtonPress={onClose}
      {...getModalHiddenProps(isSuppressed ? undefined : onHidden)}
      animationIn={shouldFade ? 'fadeIn' : 'slideInUp'}
      animationOut={shouldFade ? 'fadeOut' : 'slideOutDown'}
      animationInTiming={durationsMs.standard}
      animationOutTiming={durationsMs.standard}
      backdropColor={colors.backdrop}
      backdropOpacity={backdropOpacity}
      backdropTransitionOutTiming={1}
      deviceWidth={width}
      deviceHeight={height + insets.top + insets.bottom}
      statusBarTranslucent
      navigationBarTranslucent
      style={styles.modal}
    >
      <KeyboardAvoidingView
        behavior="padding"
        pointerEvents="box-none"
        style={[
          styles.container,
          isCentered && styles.centeredContainer,
          { paddingTop: insets.top + spacing.lg },
        ]}
      >
        <View
          onLayout={onLayout}
          style={[
            styles.sheet,
            isCentered ? styles.panel : { paddingBottom: insets.bottom },
          ]}
        >
          <View style={styles.header}>
            <AppText
              role="heading"
              variant="heading"
              numberOfLines={2}
              style={styles.title}
            >
              {title}
            </AppText>
            <IconButton
              isPlain
              icon="close"
              label={strings.common.close}
              color={colors.textSecondary}
              onPress={onClose}
            />
          </View>
          <ScrollView
            key={contentKey}
            ref={scrollRef}
            bounces={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
          {footer && <View style={styles.content}>{footer}</View>}
        </View>
      </KeyboardAvoidingView>
      {isShown && <ToastHost />}
    </Modal>
  );
}

const styles = StyleSheet.create({
  modal: { margin: 0 },
  container: { flex: 1, justifyContent: 'flex-end' },
  centeredContainer: { justifyContent: 'center', alignItems: 'center' },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.card,
    ...shadows.floating,
  },
  panel: { width: sizes.panelMaxWidth, borderRadius: radii.sheet },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: spacing.md,
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
  },
  title: { flex: 1 },
  content: { gap: spacing.md, padding: spacing.lg, paddingTop: spacing.xs },
});
