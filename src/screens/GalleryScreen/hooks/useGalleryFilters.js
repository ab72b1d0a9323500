import { useEffect, useState } from 'react';
import { useDebouncedText } from '../../../hooks/useDebouncedText';

/** New lists every public design, so a search of the public gallery starts there if it can. */
function getInitialSearchTab(browseTab, tabIds) {
  return browseTab !== 'class' && tabIds.includes('new') ? 'new' : browseTab;
}

const normalizeSearchText = text => text.trim().replace(/^#+/, '').trim();

/**
 * The Gallery's tab, search text, tag and module. A search has a tab of its own, so ending it
 * returns to the tab that was being browsed. Another screen sets the tag or the tab through `route.params`.
 */
export function useGalleryFilters({ navigation, route, tabIds }) {
  const [browseTab, setBrowseTab] = useState('featured');
  const [searchTab, setSearchTab] = useState(null);
  const [searchText, setSearchText] = useState('');
  const [tag, setTag] = useState(null);
  const [module, setModule] = useState(null);
  const requestedTag = route.params?.tag;
  const requestedTab = route.params?.tab;
  const pendingQuery = normalizeSearchText(searchText);
  const q = useDebouncedText(pendingQuery);
  const hasSearchInput = Boolean(pendingQuery || tag);
  const isSearching = Boolean(q || tag);

  useEffect(() => {
    if (requestedTag) {
      setTag(requestedTag);
      setSearchText('');
      setModule(null);
      setSearchTab(null);
      navigation.setParams({ tag: undefined });
    }
  }, [navigation, requestedTag]);

  useEffect(() => {
    if (requestedTab) {
      setBrowseTab(requestedTab);
      setSearchText('');
      setTag(null);
      navigation.setParams({ tab: undefined });
    }
  }, [navigation, requestedTab]);

  useEffect(() => {
    if (!hasSearchInput) {
      setSearchTab(null);
    }
  }, [hasSearchInput]);

  function clearFilters() {
    setSearchText('');
    setTag(null);
    setModule(null);
  }

  return {
    filters: {
      tab: isSearching
        ? searchTab ?? getInitialSearchTab(browseTab, tabIds)
        : browseTab,
      q,
      tag,
      module,
    },
    searchText,
    setSearchText,
    setTab: hasSearchInput ? setSearchTab : setBrowseTab,
    setTag,
    setModule,
    clearFilters,
  };
}
