import { StyleSheet, View } from 'react-native';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { colors, radii, spacing } from '../../theme';
import { strings } from '../../translations';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { PressableScale } from '../PressableScale';
import { SettingText } from './SettingText';

const text = strings.share.form;
const classText = strings.classroom.share;

function describeAudience({ classId, className }, publicMessage) {
  return classId
    ? { icon: 'school', title: className, message: classText.audienceMessage }
    : {
        icon: 'earth',
        title: text.audienceTitle,
        message: publicMessage,
      };
}

/** Who will see a design or a maze: a radio group, or a statement if there is no choice. */
export function AudienceField({
  audiences,
  selectedAudience,
  onSelect,
  getPublicMessage = text.audienceMessage,
}) {
  const publicMessage = getPublicMessage(useCurrentUser()?.displayName);

  function renderOption(audience) {
    const isSelected = audience.classId === selectedAudience.classId;
    const description = describeAudience(audience, publicMessage);
    const color = isSelected ? colors.success : colors.textSecondary;
    return (
      <PressableScale
        key={audience.classId ?? 'public'}
        role="radio"
        label={description.title}
        accessibilityHint={description.message}
        aria-checked={isSelected}
        pressedScale={0.98}
        onPress={() => onSelect(audience)}
        style={[styles.row, isSelected ? styles.selected : styles.unselected]}
      >
        <SettingText {...description} color={color} />
        <Icon
          name={isSelected ? 'check-circle' : 'circle-outline'}
          color={color}
        />
      </PressableScale>
    );
  }

  return (
    <View style={styles.field}>
      <AppText variant="bodyBold">{text.audienceLabel}</AppText>
      {audiences.length > 1 ? (
        <View
          role="radiogroup"
          aria-label={text.audienceLabel}
          style={styles.options}
        >
          {audiences.map(renderOption)}
        </View>
      ) : (
        <View accessible style={styles.row}>
          <SettingText
            {...describeAudience(selectedAudience, publicMessage)}
            color={colors.success}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
  options: { gap: spacing.sm },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md - 2,
    borderWidth: 2,
    borderColor: colors.tints.green,
    borderRadius: radii.control,
    backgroundColor: colors.tints.green,
  },
  selected: { borderColor: colors.success },
  unselected: { borderColor: colors.border, backgroundColor: colors.card },
});
