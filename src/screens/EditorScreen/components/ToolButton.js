import { ToolTile } from '../../../components/editor/ToolTile';
import { getToolMinLevel } from '../../../config/toolUnlocks';
import { useCurrentUser } from '../../../hooks/useCurrentUser';
import { strings } from '../../../translations';
import { useUnlockHint } from '../hooks/useUnlockHint';

/**
 * A ToolTile that, below the tool's unlock level, shows a padlock and gives `onHint` that level,
 * the XP still needed and a way to the challenges.
 */
export function ToolButton({ toolId, onHint, ...tileProps }) {
  const minLevel = getToolMinLevel(toolId);
  const level = useCurrentUser()?.level ?? 1;
  const getUnlockHint = useUnlockHint();

  return level < minLevel ? (
    <ToolTile
      isLocked
      icon="lock"
      label={strings.editor.lockedTool(tileProps.label, minLevel)}
      caption={strings.common.level(minLevel)}
      onPress={() => onHint(getUnlockHint(minLevel))}
    />
  ) : (
    <ToolTile {...tileProps} />
  );
}
