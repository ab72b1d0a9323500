import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';

/** Lays `children` out in `columnCount` columns of equal width. Other props go to the container. */
export function TileGrid({ columnCount, children, ...viewProps }) {
  const width = `${Math.floor(1000 / columnCount) / 10}%`;
  return (
    <View style={styles.grid} {...viewProps}>
      {Children.map(children, tile => (
        <View style={[styles.cell, { width }]}>{tile}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { padding: spacing.xs },
});
