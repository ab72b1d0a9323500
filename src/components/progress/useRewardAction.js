import { NavigationContainerRefContext } from '@react-navigation/native';
import { useContext } from 'react';
import { useEditorNavigation } from '../../hooks/useEditorNavigation';
import { useOpenHeroEditor } from '../../hooks/useOpenHeroEditor';
import { strings } from '../../translations';

const text = strings.progress.rewards;

export function hasRewardAction(reward) {
  return reward.type !== 'title';
}

/** Returns `{ label, icon, run }` that takes the user to an earned reward, or null if it has no destination. */
export function useRewardAction(reward) {
  const rootNavigation = useContext(NavigationContainerRefContext);
  const { startDesign } = useEditorNavigation();
  const openHeroEditor = useOpenHeroEditor();
  const isEditing = () => rootNavigation.getCurrentRoute().name === 'Editor';

  function tryTool() {
    const params = { initialToolId: reward.id };
    if (isEditing()) {
      // The open design stays open, with its edits and its undo history.
      rootNavigation.setParams(params);
    } else {
      startDesign(reward.module, params);
    }
  }

  // An open editor saves its design before it lets itself be popped.
  function openWorld() {
    rootNavigation.navigate('Tabs', { screen: 'World' }, { pop: true });
  }

  if (!reward || !hasRewardAction(reward)) {
    return null;
  }
  if (reward.type === 'accessory') {
    // The open design may be the hero itself, which must not get a second editor.
    return isEditing()
      ? null
      : { label: text.tryAccessory, icon: 'tshirt-crew', run: openHeroEditor };
  }
  // An open design of another module has no such tool.
  if (
    reward.type === 'tool' &&
    isEditing() &&
    rootNavigation.getCurrentRoute().params.module !== reward.module
  ) {
    return null;
  }
  return reward.type === 'tool'
    ? { label: text.tryTool, icon: 'hammer-wrench', run: tryTool }
    : { label: text.seeDecoration, icon: 'island', run: openWorld };
}
