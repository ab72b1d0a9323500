import { useState } from 'react';
import { RefreshControl, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes, spacing } from '../../theme';
import { StaleDataNotice } from '../teaching/QueryFallback';

export const MAX_PAGE_WIDTH = 1000;

/** Scrolling content above a fixed `footer`. `onRefresh` adds pull to refresh and the offline notice. */
export function ScrollPage({ onRefresh, footer, children }) {
  const insets = useSafeAreaInsets();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshPage() {
    setIsRefreshing(true);
    await onRefresh();
    setIsRefreshing(false);
  }

  return (
    <View style={styles.page}>
      <ScrollView
        refreshControl={
          onRefresh && (
            <RefreshControl refreshing={isRefreshing} onRefresh={refreshPage} />
          )
        }
        contentContainerStyle={[
          styles.content,
          !footer && { paddingBottom: insets.bottom + spacing.lg },
        ]}
      >
        {onRefresh && <StaleDataNotice />}
        {children}
      </ScrollView>
      {footer && (
        <View
          style={[
            styles.footer,
            { paddingBottom: Math.max(insets.bottom, spacing.md) },
          ]}
        >
          {footer}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  content: {
    width: '100%',
    maxWidth: MAX_PAGE_WIDTH,
    alignSelf: 'center',
    gap: spacing.lg,
    padding: spacing.lg,
  },
  footer: {
    width: '100%',
    maxWidth: sizes.panelMaxWidth,
    alignSelf: 'center',
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
});
