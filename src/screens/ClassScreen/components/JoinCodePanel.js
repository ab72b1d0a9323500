import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { PressableScale } from '../../../components/PressableScale';
import { HeaderPanel } from '../../../components/teaching/HeaderPanel';
import { colors, spacing } from '../../../theme';
import { strings } from '../../../translations';

const text = strings.teaching;

export function JoinCodePanel({ schoolClass, onOpenJoining, onProject }) {
  const { joinCode, isJoiningOpen, isArchived } = schoolClass;
  const caption = isJoiningOpen ? text.joinCode : text.joining.closedCode;

  if (isArchived) {
    return (
      <HeaderPanel>
        <Icon name="archive" color={colors.textInverse} />
        <AppText variant="bodyBold" color={colors.textInverse}>
          {text.settings.archivedNotice}
        </AppText>
      </HeaderPanel>
    );
  }
  return (
    <HeaderPanel>
      <PressableScale
        label={text.spellCode(caption, joinCode)}
        pressedScale={0.98}
        onPress={onOpenJoining}
        style={styles.codeButton}
      >
        <AppText variant="captionBold" color={colors.textInverse}>
          {caption}
        </AppText>
        <View style={styles.codeRow}>
          <AppText
            testID="join-code"
            variant="title"
            color={colors.textInverse}
            style={styles.code}
          >
            {joinCode}
          </AppText>
          <Icon
            name={isJoiningOpen ? 'chevron-down' : 'lock'}
            color={colors.textInverse}
          />
        </View>
      </PressableScale>
      <IconButton
        icon="presentation"
        label={text.joining.project}
        onPress={onProject}
      />
    </HeaderPanel>
  );
}

const styles = StyleSheet.create({
  codeButton: { flex: 1, paddingLeft: spacing.xs },
  codeRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  code: { letterSpacing: 5 },
});
