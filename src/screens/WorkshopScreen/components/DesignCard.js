import { StyleSheet, View } from 'react-native';
import { DesignThumbnail } from '../../../components/DesignThumbnail';
import { Icon } from '../../../components/Icon';
import { LibraryCard } from '../../../components/library/LibraryCard';
import { LibraryStatus } from '../../../components/library/LibraryStatus';
import { MODULE_ICONS } from '../../../config/moduleIcons';
import { useDesignLibrary } from '../../../hooks/useDesignLibrary';
import { colors, radii, spacing } from '../../../theme';
import { strings } from '../../../translations';

export function DesignCard({ design, onOpen, onShowOptions }) {
  const library = useDesignLibrary();
  return (
    <LibraryCard
      testID="design-card"
      title={design.title}
      picture={
        <>
          <DesignThumbnail design={design} />
          <View
            role="img"
            aria-label={strings.common.modules[design.module]}
            style={[
              styles.moduleBadge,
              { backgroundColor: colors.modules[design.module] },
            ]}
          >
            <Icon
              name={MODULE_ICONS[design.module]}
              size={18}
              color={colors.textInverse}
            />
          </View>
        </>
      }
      onOpen={() => onOpen(design)}
      onShowOptions={() => onShowOptions(design)}
    >
      <LibraryStatus
        item={design}
        onRetryUpload={library.retryUpload}
        onShowOptions={onShowOptions}
      />
    </LibraryCard>
  );
}

const styles = StyleSheet.create({
  moduleBadge: {
    position: 'absolute',
    top: spacing.sm,
    left: spacing.sm,
    padding: 6,
    borderRadius: radii.pill,
  },
});
