import { useEffect, useState } from 'react';

export const SEARCH_DEBOUNCE_MS = 300;

// New lists every design, so a search starts there whichever tab was open.
const INITIAL_SEARCH_TAB = 'new';

const normalizeSearchText = text => text.trim().replace(/^#+/, '').trim();

/** `value` once it has stopped changing. An empty value takes effect at once. */
function useDebouncedText(value) {
  const [debouncedValue, setDebouncedValue] = useState(value);
  useEffect(() => {
    const delayMs = value ? SEARCH_DEBOUNCE_MS : 0;
    const timer = setTimeout(() => setDebouncedValue(value), delayMs);
    return () => clearTimeout(timer);
  }, [value]);
  return value ? debouncedValue : '';
}

/**
 * The Gallery's tab, search text, tag and module. A search has a tab of its own, so ending it
 * returns to the tab that was being browsed. Another screen sets the tag through `route.params`.
 */
export function useGalleryFilters({ navigation, route }) {
  const [browseTab, setBrowseTab] = useState('featured');
  const [searchTab, setSearchTab] = useState(INITIAL_SEARCH_TAB);
  const [searchText, setSearchText] = useState('');
  const [tag, setTag] = useState(null);
  const [module, setModule] = useState(null);
  const requestedTag = route.params?.tag;
  const pendingQuery = normalizeSearchText(searchText);
  const q = useDebouncedText(pendingQuery);
  const hasSearchInput = Boolean(pendingQuery || tag);
  const isSearching = Boolean(q || tag);

  useEffect(() => {
    if (requestedTag) {
      setTag(requestedTag);
      setSearchText('');
      setModule(null);
      setSearchTab(INITIAL_SEARCH_TAB);
      navigation.setParams({ tag: undefined });
    }
  }, [navigation, requestedTag]);

  useEffect(() => {
    if (!hasSearchInput) {
      setSearchTab(INITIAL_SEARCH_TAB);
    }
  }, [hasSearchInput]);

  function clearFilters() {
    setSearchText('');
    setTag(null);
    setModule(null);
  }

  return {
    filters: { tab: isSearching ? searchTab : browseTab, q, tag, module },
    searchText,
    setSearchText,
    setTab: hasSearchInput ? setSearchTab : setBrowseTab,
    setTag,
    setModule,
    clearFilters,
  };
}
