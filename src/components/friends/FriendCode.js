import { StyleSheet, View } from 'react-native';
import { formatLoginCode } from '../../config/classCodes';
import { colors } from '../../theme';
import { strings } from '../../translations';
import { AppText } from '../AppText';

const text = strings.friends;

/** The user's own code in two groups, which a screen reader spells out. */
export function FriendCode({ code, isInverse = false }) {
  return (
    <View accessible aria-label={text.spellCode(code)}>
      <AppText
        variant="caption"
        color={isInverse ? colors.textInverse : colors.textSecondary}
      >
        {text.yourCode}
      </AppText>
      <AppText
        selectable
        testID="friend-code"
        variant="heading"
        color={isInverse ? colors.textInverse : colors.text}
        style={styles.code}
      >
        {formatLoginCode(code)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ code: { letterSpacing: 2 } });
