import { StyleSheet, View } from 'react-native';
import { GALLERY_TABS } from '../../../api/gallery';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { PressableScale } from '../../../components/PressableScale';
import { colors, radii, sizes, spacing } from '../../../theme';
import { strings } from '../../../translations';

const ICON_NAMES = { featured: 'star', new: 'creation', popular: 'fire' };

export function GalleryTabs({ selectedTab, onSelect }) {
  return (
    <View style={styles.bar}>
      <View role="tablist" style={styles.tabs}>
        {GALLERY_TABS.map(tab => {
          const isSelected = tab === selectedTab;
          const label = strings.gallery.tabs[tab];
          return (
            <PressableScale
              key={tab}
              role="tab"
              label={label}
              aria-selected={isSelected}
              onPress={() => onSelect(tab)}
              style={styles.tab}
            >
              <Icon
                name={ICON_NAMES[tab]}
                size={18}
                color={isSelected ? colors.accent : colors.textSecondary}
              />
              <AppText
                variant="bodyBold"
                color={isSelected ? colors.accentText : colors.textSecondary}
                numberOfLines={1}
                adjustsFontSizeToFit
                style={styles.label}
              >
                {label}
              </AppText>
              {isSelected && <View style={styles.underline} />}
            </PressableScale>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    alignItems: 'center',
    paddingHorizontal: spacing.lg,
    borderBottomWidth: 2,
    borderBottomColor: colors.border,
  },
  tabs: {
    width: '100%',
    maxWidth: sizes.panelMaxWidth,
    flexDirection: 'row',
    marginBottom: -2,
  },
  tab: {
    flex: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
  label: { flexShrink: 1 },
  underline: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    left: 0,
    height: 3,
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
});
