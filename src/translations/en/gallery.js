const THOUSAND = 1000;

const countLikes = count => (count === 1 ? '1 like' : `${count} likes`);

export const gallery = {
  title: 'Gallery',
  search: 'Search titles and tags',
  clearSearch: 'Clear search',
  tabs: {
    featured: 'Featured',
    new: 'New',
    popular: 'Popular',
    class: 'Class',
  },
  filters: 'Filters',
  moduleFilter: moduleName => `Only ${moduleName} designs`,
  tag: tag => `#${tag}`,
  newDesigns: 'New designs',
  openDesign: (title, makerName) => `Open ${title} by ${makerName}`,
  openMaker: makerName => `See designs by ${makerName}`,
  like: (title, count) => `Like ${title}, ${countLikes(count)}`,
  unlike: (title, count) => `Unlike ${title}, ${countLikes(count)}`,
  shortCount(count) {
    if (count < THOUSAND) {
      return `${count}`;
    }
    const scale = count < 10 * THOUSAND ? 10 : 1;
    return `${Math.floor((count * scale) / THOUSAND) / scale}k`;
  },
  offlineMessage: 'Likes will be back soon.',
  refreshFailed: "We couldn't look for new designs. Try again in a moment.",
  nextPageFailed: "We couldn't load more designs.",
  nextPageOffline: 'Connect to the internet to see more.',
  empty: {
    featured: {
      title: 'No featured designs yet',
      message: 'Have a look at what makers have just shared.',
    },
    new: {
      title: 'Be the first to share',
      message: 'Share a design from your Workshop and it will appear here.',
    },
    popular: {
      title: 'No favourites yet this week',
      message: 'Find a design you love and tap its heart.',
    },
    class: {
      title: 'Nothing from your class yet',
      message: 'Be the first! Share a design from your Workshop.',
    },
  },
  showClass: 'See my class',
  showNew: 'See new designs',
  openWorkshop: 'Go to Workshop',
  noResults: {
    title: 'Nothing found',
    message: 'Try a different word, or make it yourself!',
    tabMessage: tabName =>
      `Nothing in ${tabName} matches. It could be somewhere else in the Gallery.`,
    searchEverything: 'Search all designs',
    clear: 'Show everything',
  },
  error: {
    title: "These designs didn't load",
    message: 'Something went wrong on our side. Try again in a moment.',
  },
  offline: {
    title: "You're offline",
    message: 'Connect to the internet to see these designs.',
  },
  maker: {
    title: 'Maker',
    sharedDesigns: 'Shared designs',
    sharedCount: count => `${count} shared`,
    openGallery: 'Go to Gallery',
    blockMaker: makerName => `Block ${makerName}`,
    emptyTitle: 'Nothing shared yet',
    empty: 'Come back soon to see what they make.',
    ownEmpty: 'Share a design from your Workshop and it will appear here.',
    notFound: {
      title: "We can't find this maker",
      message: 'There are lots more designs to see in the Gallery.',
    },
  },
  ownDesigns: 'My shared designs',
  seeAllOwnDesigns: 'See all my shared designs',
  seeAll: 'See all',
  otherAnswers: 'How others answered',
};
