import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { TileGrid } from '../../../components/classAccounts/TileGrid';
import { HeroAvatar } from '../../../components/HeroAvatar';
import { Icon } from '../../../components/Icon';
import { PressableScale } from '../../../components/PressableScale';
import { colors, radii, shadows, sizes, spacing } from '../../../theme';
import { strings } from '../../../translations';

const text = strings.classAccounts.start;
const MAX_ACCOUNT_COUNT_FOR_LARGE_TILES = 3;

function Tile({ title, children, ...pressableProps }) {
  return (
    <PressableScale style={styles.tile} {...pressableProps}>
      {children}
      <AppText variant="subheading" align="center">
        {title}
      </AppText>
    </PressableScale>
  );
}

/** A tile for each of `accounts`, and one for a child who is not among them. */
export function AccountGrid({
  accounts,
  isEditing,
  onSelect,
  onSelectUnlisted,
}) {
  const isTablet = useWindowDimensions().width >= sizes.tabletMinWidth;
  const isLarge = accounts.length <= MAX_ACCOUNT_COUNT_FOR_LARGE_TILES;
  const smallTileColumnCount = isTablet ? 4 : 3;
  const size = isLarge || isTablet ? 104 : 76;

  return (
    <TileGrid columnCount={isLarge ? 2 : smallTileColumnCount}>
      {accounts.map(account => (
        <Tile
          key={account.id}
          title={account.displayName}
          label={(isEditing ? text.remove : text.signInAs)(account.displayName)}
          onPress={() => onSelect(account)}
        >
          <HeroAvatar maker={account} size={size} />
          {isEditing && (
            <View style={[styles.disc, styles.removalBadge]}>
              <Icon name="minus-thick" size={18} color={colors.textInverse} />
            </View>
          )}
        </Tile>
      ))}
      <Tile
        title={text.notListed}
        label={text.notListed}
        onPress={onSelectUnlisted}
      >
        <View style={[styles.disc, { width: size, height: size }]}>
          <Icon
            name="card-account-details"
            size={size / 2}
            color={colors.primary}
          />
        </View>
      </Tile>
    </TileGrid>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.card,
    backgroundColor: colors.card,
    ...shadows.card,
  },
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.tints.blue,
  },
  removalBadge: {
    position: 'absolute',
    top: spacing.sm,
    right: spacing.sm,
    width: 28,
    height: 28,
    backgroundColor: colors.danger,
  },
});
