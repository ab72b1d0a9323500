import dayjs from 'dayjs';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { DesignThumbnail } from '../../../components/DesignThumbnail';
import { colors, radii, spacing } from '../../../theme';
import { strings } from '../../../translations';

/** A row that identifies the design that a sheet acts on. */
export function DesignSummary({ design }) {
  return (
    <View style={styles.row}>
      <DesignThumbnail design={design} style={styles.thumbnail} />
      <View style={styles.details}>
        <AppText variant="subheading" numberOfLines={2}>
          {design.title}
        </AppText>
        <AppText variant="caption" color={colors.textSecondary}>
          {strings.workshop.lastEdited(dayjs(design.updatedAt))}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  thumbnail: { width: 84, borderRadius: radii.control },
  details: { flex: 1, gap: 2 },
});
