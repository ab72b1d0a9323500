import { NavigationContainerRefContext } from '@react-navigation/native';
import { useContext } from 'react';
import { useEditorNavigation } from '../../hooks/useEditorNavigation';
import { strings } from '../../translations';

const text = strings.progress.rewards;

export function hasRewardAction(reward) {
  return reward.type === 'decoration' || Boolean(reward.hasEditor);
}

/** Returns `{ label, icon, run }` that takes the user to an earned reward, or null if it has no destination. */
export function useRewardAction(reward) {
  const rootNavigation = useContext(NavigationContainerRefContext);
  const { startDesign } = useEditorNavigation();

  function tryTool() {
    const params = { initialToolId: reward.id };
    if (rootNavigation.getCurrentRoute().name === 'Editor') {
      // The open design stays open, with its edits and its undo history.
      rootNavigation.setParams(params);
    } else {
      startDesign('blocker', params);
    }
  }

  // An open editor saves its design before it lets itself be popped.
  function openWorld() {
    rootNavigation.navigate('Tabs', { screen: 'World' }, { pop: true });
  }

  if (!reward || !hasRewardAction(reward)) {
    return null;
  }
  return reward.type === 'tool'
    ? { label: text.tryTool, icon: 'hammer-wrench', run: tryTool }
    : { label: text.seeDecoration, icon: 'island', run: openWorld };
}
