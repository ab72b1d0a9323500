import { useScrollToTop } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { listGalleryTabs } from '../../api/gallery';
import { JoinClassSheet } from '../../components/classAccounts/JoinClassSheet';
import { NoClassState } from '../../components/classAccounts/NoClassState';
import { GalleryList } from '../../components/gallery/GalleryList';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { listActiveClasses } from '../../services/classes/memberships';
import { EmptyGallery } from './components/EmptyGallery';
import { FilterRow } from './components/FilterRow';
import { GalleryHeader } from './components/GalleryHeader';
import { GalleryTabs } from './components/GalleryTabs';
import { useGalleryFilters } from './hooks/useGalleryFilters';
import { useMountedLists } from './hooks/useMountedLists';

export function GalleryScreen({ navigation, route }) {
  const user = useCurrentUser();
  const tabIds = listGalleryTabs(user);
  const classIds = listActiveClasses(user).map(({ id }) => id);
  const [isJoining, setIsJoining] = useState(false);
  const {
    filters,
    searchText,
    setSearchText,
    setTab,
    setTag,
    setModule,
    clearFilters,
  } = useGalleryFilters({ navigation, route, tabIds });
  const lists = useMountedLists(filters);
  const visibleListRef = useRef(null);
  useScrollToTop(visibleListRef);

  function selectTab(tab) {
    if (tab === filters.tab) {
      visibleListRef.current?.scrollToTop();
    }
    setTab(tab);
  }

  function renderList(list) {
    const isClassList = list.filters.tab === 'class';
    if (isClassList && classIds.length === 0) {
      return <NoClassState user={user} onJoin={() => setIsJoining(true)} />;
    }
    return (
      <GalleryList
        // A list keeps its cards, so a change of membership needs a new one.
        key={isClassList ? classIds.join() : null}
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
            tabIds={tabIds}
            onSelectTab={setTab}
            onClearFilters={clearFilters}
          />
        }
      />
    );
  }

  return (
    <View testID="gallery-screen" style={styles.fill}>
      <GalleryHeader
        searchText={searchText}
        onChangeSearchText={setSearchText}
      />
      <GalleryTabs
        tabIds={tabIds}
        selectedTab={filters.tab}
        onSelect={selectTab}
      />
      <View style={styles.fill}>
        {lists.map(list => (
          <View
            key={list.key}
            aria-hidden={!list.isVisible}
            collapsable={false}
            style={[StyleSheet.absoluteFill, !list.isVisible && styles.hidden]}
          >
            {renderList(list)}
          </View>
        ))}
      </View>
      <JoinClassSheet
        isVisible={isJoining}
        onClose={() => setIsJoining(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  // `display: 'none'` would destroy the native scroll view, and its position with it.
  hidden: { opacity: 0, pointerEvents: 'none', zIndex: -1 },
});
