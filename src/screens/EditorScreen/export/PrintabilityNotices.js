import { StyleSheet, View } from 'react-native';
import { Notice } from '../../../components/Notice';
import { getPrintabilityWarnings } from '../../../modeling/export';
import { spacing } from '../../../theme';
import { strings } from '../../../translations';

const text = strings.exportSheet;

const WARNING_ICONS = {
  too_small: 'arrow-collapse-horizontal',
  too_large: 'arrow-expand-all',
  loose_parts: 'link-variant-off',
};

const SIZE_COMPARISONS = [
  { maxMm: 13, key: 'pea' },
  { maxMm: 36, key: 'coin' },
  { maxMm: 65, key: 'egg' },
  { maxMm: 115, key: 'apple' },
  { maxMm: 190, key: 'pencil' },
  { maxMm: Infinity, key: 'football' },
];

/** The warnings for a print of this size, or else a comparison with a familiar object. */
export function PrintabilityNotices({ sizeMm, connectedComponentCount }) {
  const warnings = getPrintabilityWarnings({ sizeMm, connectedComponentCount });
  if (warnings.length === 0) {
    const { key } = SIZE_COMPARISONS.find(
      ({ maxMm }) => Math.max(...sizeMm) <= maxMm,
    );
    return (
      <Notice
        tone="success"
        icon="check-circle"
        title={text.ready}
        message={text.comparisons[key]}
      />
    );
  }
  return (
    <View style={styles.list}>
      {warnings.map(warning => (
        <Notice
          key={warning}
          icon={WARNING_ICONS[warning]}
          {...text.warnings[warning]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
});
