import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../../components/AppText';
import { ScreenHeader } from '../../components/ScreenHeader';
import { DesignViewer } from '../../components/viewport/DesignViewer';
import { colors, radii, spacing } from '../../theme';
import { strings } from '../../translations';

const text = strings.moderation;

/** A moderator's 3D view of a reported snapshot, which may no longer be in the gallery. */
export function ReportedDesignScreen({ navigation, route }) {
  const { design } = route.params;
  const insets = useSafeAreaInsets();

  return (
    <View style={styles.screen}>
      <ScreenHeader title={text.viewerTitle} onBack={navigation.goBack} />
      <View style={styles.viewer}>
        <DesignViewer
          scenePath={design.scenePath}
          thumbnailPath={design.thumbnailPath}
        />
      </View>
      <View style={styles.panel}>
        <ScrollView
          bounces={false}
          contentContainerStyle={[
            styles.text,
            { paddingBottom: insets.bottom + spacing.xl },
          ]}
        >
          <AppText variant="heading">{design.title}</AppText>
          {Boolean(design.description) && (
            <AppText>{design.description}</AppText>
          )}
          {design.tags.length > 0 && (
            <AppText variant="captionBold" color={colors.primary}>
              {text.tags(design.tags)}
            </AppText>
          )}
        </ScrollView>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.tints.violet },
  viewer: { flex: 1 },
  panel: {
    maxHeight: '35%',
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.card,
    overflow: 'hidden',
  },
  text: { gap: spacing.xs, padding: spacing.xl },
});
