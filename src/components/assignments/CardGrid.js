import { Children } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { spacing } from '../../theme';
import { AppText } from '../AppText';
import { MAX_PAGE_WIDTH } from './ScrollPage';

const CELL_PADDING = spacing.md / 2;
const MIN_COLUMN_WIDTH = 350;

/** Lays `children` out in as many columns as a ScrollPage has room for, under an optional heading. */
export function CardGrid({ title, testID, children }) {
  const { width } = useWindowDimensions();
  const columnCount = Math.max(
    1,
    Math.floor(Math.min(width, MAX_PAGE_WIDTH) / MIN_COLUMN_WIDTH),
  );
  return (
    <View testID={testID} style={styles.section}>
      {title && (
        <AppText role="heading" variant="heading">
          {title}
        </AppText>
      )}
      <View style={styles.grid}>
        {Children.map(children, child => (
          <View style={[styles.cell, { width: `${100 / columnCount}%` }]}>
            {child}
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -CELL_PADDING },
  cell: { padding: CELL_PADDING },
});
