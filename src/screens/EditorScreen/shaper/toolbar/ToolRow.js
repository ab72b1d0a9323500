import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../../theme';

export const TOOL_GAP = 6;

export function ToolRow({ style, ...viewProps }) {
  return <View style={[styles.row, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: TOOL_GAP, paddingHorizontal: spacing.md },
});
