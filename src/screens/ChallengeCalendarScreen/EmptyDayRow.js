import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { PressableScale } from '../../components/PressableScale';
import { colors, radii, spacing } from '../../theme';
import { strings } from '../../translations';

const text = strings.admin.calendar;

export function EmptyDayRow({ caption, isPast, onPress }) {
  const title = isPast ? text.emptyPastDay : text.emptyDay;
  return (
    <PressableScale
      label={`${caption}, ${title}`}
      pressedScale={0.97}
      disabled={isPast}
      onPress={onPress}
      style={styles.row}
    >
      <View style={styles.iconArea}>
        <Icon
          name={isPast ? 'calendar-blank' : 'plus-circle'}
          size={36}
          color={isPast ? colors.secondaryEdge : colors.primary}
        />
      </View>
      <View style={styles.text}>
        <AppText variant="captionBold" color={colors.accentText}>
          {caption}
        </AppText>
        <AppText variant="subheading">{title}</AppText>
        {!isPast && (
          <AppText variant="caption" color={colors.textSecondary}>
            {text.emptyDayHint}
          </AppText>
        )}
      </View>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  row: {
    flexGrow: 1,
    minHeight: 84,
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: colors.secondaryEdge,
    borderRadius: radii.card,
  },
  iconArea: { width: 94, alignItems: 'center' },
  text: { flex: 1, padding: spacing.md },
});
