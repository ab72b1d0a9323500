import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Icon } from '../../../components/Icon';
import { Notice } from '../../../components/Notice';
import { PressableScale } from '../../../components/PressableScale';
import { Sheet } from '../../../components/Sheet';
import { colors, radii, spacing } from '../../../theme';
import { strings } from '../../../translations';
import { DesignSummary } from './DesignSummary';

const { actions, optionsTitle } = strings.workshop;

export function DesignOptionsSheet({
  design,
  onOpen,
  onRename,
  onDuplicate,
  onDelete,
  children,
  ...sheetProps
}) {
  return (
    <Sheet
      title={optionsTitle}
      footer={
        <Button label={actions.open} icon="cube-outline" onPress={onOpen} />
      }
      {...sheetProps}
    >
      <DesignSummary design={design} />
      {design.syncState === 'failed' && (
        <Notice
          tone="error"
          icon="cloud-alert"
          message={design.failureMessage}
        />
      )}
      {children}
      <View style={styles.tiles}>
        <OptionTile
          label={actions.rename}
          icon="pencil"
          tint={colors.tints.blue}
          color={colors.primary}
          onPress={onRename}
        />
        {design.status !== 'removed' && (
          <OptionTile
            label={actions.duplicate}
            icon="content-copy"
            tint={colors.tints.green}
            color={colors.success}
            onPress={onDuplicate}
          />
        )}
        <OptionTile
          label={actions.delete}
          icon="trash-can-outline"
          tint={colors.tints.orange}
          color={colors.danger}
          onPress={onDelete}
        />
      </View>
    </Sheet>
  );
}

function OptionTile({ label, icon, tint, color, onPress }) {
  return (
    <PressableScale
      label={label}
      onPress={onPress}
      style={[styles.tile, { backgroundColor: tint }]}
    >
      <Icon name={icon} size={28} color={color} />
      <AppText variant="bodyBold" numberOfLines={1}>
        {label}
      </AppText>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', gap: spacing.sm },
  tile: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
  },
});
