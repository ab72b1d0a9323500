const removalMessages = {
  design:
    'It disappears for everyone and its maker is told. It can never be shared again.',
  maze: 'It disappears for everyone and its maker is told. It can never be published again.',
  entry:
    'It leaves the competition and its maker is told. They can’t enter again this month.',
  comment: 'It disappears for everyone. This can’t be undone.',
};

export const moderation = {
  title: 'Reports',
  open: count => (count > 0 ? `Moderation, ${count} waiting` : 'Moderation'),
  waitingCount: count => `${count} waiting`,
  targets: {
    design: 'Design',
    comment: 'Comment',
    maze: 'Maze',
    entry: 'Entry',
  },
  reportCount: count => `${count} ${count === 1 ? 'report' : 'reports'}`,
  reasons: {
    unkind: 'Unkind',
    rude: 'Rude',
    personal_info: 'Private details',
    scary: 'Scary',
    copied: 'Copied',
    other: 'Something else',
  },
  reason: (name, count) => (count > 1 ? `${name} × ${count}` : name),
  tags: tags => tags.map(tag => `#${tag}`).join('  '),
  commentedOn: 'Written on',
  view: '3D',
  viewLabel: title => `See ${title} in 3D`,
  viewerTitle: 'As reported',
  dismiss: 'Dismiss',
  remove: 'Remove',
  confirmRemove: targetType => ({
    title: `Remove this ${targetType}?`,
    message: removalMessages[targetType],
    confirm: 'Yes, remove it',
    cancel: 'Not now',
  }),
  outcomes: {
    dismiss: 'Report dismissed',
    remove: 'Removed for everyone',
    alreadyDecided: 'That was already dealt with.',
    failed: 'That didn’t go through. Please try again.',
  },
  loadMore: 'Show more',
  offline: 'You can decide on reports when you’re back online.',
  empty: {
    title: 'All clear',
    message: 'Nothing is waiting. New reports appear here as they arrive.',
    action: 'Browse the gallery',
  },
  error: {
    title: 'We couldn’t load the reports',
    message: 'They are still waiting. Please try again.',
    offlineMessage: 'Connect to the internet to see them.',
  },
};
