import { useScrollToTop } from '@react-navigation/native';
import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { GalleryList } from '../../components/gallery/GalleryList';
import { EmptyGallery } from './components/EmptyGallery';
import { FilterRow } from './components/FilterRow';
import { GalleryHeader } from './components/GalleryHeader';
import { GalleryTabs } from './components/GalleryTabs';
import { useGalleryFilters } from './hooks/useGalleryFilters';
import { useMountedLists } from './hooks/useMountedLists';

export function GalleryScreen({ navigation, route }) {
  const {
    filters,
    searchText,
    setSearchText,
    setTab,
    setTag,
    setModule,
    clearFilters,
  } = useGalleryFilters({ navigation, route });
  const lists = useMountedLists(filters);
  const visibleListRef = useRef(null);
  useScrollToTop(visibleListRef);

  function selectTab(tab) {
    if (tab === filters.tab) {
      visibleListRef.current?.scrollToTop();
    }
    setTab(tab);
  }

  return (
    <View testID="gallery-screen" style={styles.fill}>
      <GalleryHeader
        searchText={searchText}
        onChangeSearchText={setSearchText}
      />
      <GalleryTabs selectedTab={filters.tab} onSelect={selectTab} />
      <View style={styles.fill}>
        {lists.map(list => (
          <View
            key={list.key}
            aria-hidden={!list.isVisible}
            collapsable={false}
            style={[StyleSheet.absoluteFill, !list.isVisible && styles.hidden]}
          >
            <GalleryList
              ref={list.isVisible ? visibleListRef : null}
              filters={list.filters}
              isVisible={list.isVisible}
              header={
                <FilterRow
                  filters={list.filters}
                  onChangeModule={setModule}
                  onChangeTag={setTag}
                />
              }
              emptyState={
                <EmptyGallery
                  filters={list.filters}
                  onShowNew={() => setTab('new')}
                  onClearFilters={clearFilters}
                />
              }
            />
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  // `display: 'none'` would destroy the native scroll view, and its position with it.
  hidden: { opacity: 0, pointerEvents: 'none', zIndex: -1 },
});
