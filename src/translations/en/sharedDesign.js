const countOf = (count, noun, plural = `${noun}s`) =>
  `${count} ${count === 1 ? noun : plural}`;

export const sharedDesign = {
  options: 'Report or block',
  moderatorOptions: 'Moderate',
  optionsTitle: 'Is something wrong?',
  featured: 'Featured',
  remix: 'Remix',
  remixOff: "This design isn't open for remixing.",
  remixOf: 'Remix of',
  original: (title, name) => `${title ?? 'A design'} by ${name}`,
  remixes: count => countOf(count, 'remix', 'remixes'),
  challenge: 'Made for the challenge',
  openOwn: 'Open mine',
  tag: tag => `#${tag}`,
  findTag: tag => `Find designs tagged ${tag}`,
  offline: 'Likes, comments and remixing will be back when you are online.',
  networkFailure: "That didn't go through. Check the internet and try again.",
  /** `date` and `now` are dayjs objects. */
  age(date, now) {
    const [minutes, hours, days] = ['minute', 'hour', 'day'].map(unit =>
      now.diff(date, unit),
    );
    if (days >= 7) {
      return date.format(date.isSame(now, 'year') ? 'D MMM' : 'D MMM YYYY');
    }
    if (hours >= 1) {
      return `${days >= 1 ? countOf(days, 'day') : countOf(hours, 'hour')} ago`;
    }
    return minutes >= 1 ? `${countOf(minutes, 'minute')} ago` : 'Just now';
  },
  unavailable: {
    title: "This design isn't here any more",
    message: 'There are lots of other designs to explore in the gallery.',
    action: 'Explore the gallery',
  },
  loadFailure: {
    title: "This design didn't load",
    message: 'Something went wrong on our side. Please try again.',
    offlineMessage: 'Connect to the internet to see it.',
  },
  viewer: {
    label: '3D view. Drag to turn, pinch to zoom.',
    hint: 'Drag to turn',
    loading: 'Loading 3D',
    offline: 'The 3D view needs the internet.',
    failed: "The 3D view didn't load.",
    damaged: "This design can't be shown in 3D.",
    needsUpdate: 'Update Shapeshore to see this design in 3D.',
  },
  comments: {
    title: 'Comments',
    count: count => countOf(count, 'comment'),
    empty: 'No comments yet. Be the first to say something kind!',
    emptyReadOnly: 'No comments yet.',
    loadFailed: "The comments didn't load.",
    loadMore: 'Older comments',
    makerBadge: 'Designer',
    options: name => `Options for ${name}'s comment`,
    optionsTitle: 'This comment',
    write: 'Write',
    rulesTitle: 'Before you write',
    writeLabel: 'Write a comment',
    sendPreset: body => `Say “${body}”`,
    presets: {
      great_colours: 'Great colours!',
      clever_idea: 'Clever idea!',
      love_it: 'I love it!',
      great_detail: 'So much detail!',
      how_made: 'How did you make that?',
      want_print: 'I want to print this!',
    },
    fieldLabel: 'Your comment',
    placeholder: 'What do you like about it?',
    lengthHint: (length, maxLength) => `${length} / ${maxLength}`,
    emptyBody: 'Write something first.',
    tooLong: maxLength => `Keep your comment to ${maxLength} letters or fewer.`,
    send: 'Send',
    sent: 'Comment sent',
    delete: 'Delete comment',
    deleted: 'Comment deleted',
    confirmDelete: {
      title: 'Delete this comment?',
      message: 'Nobody will be able to read it any more.',
      confirm: 'Delete',
      cancel: 'Keep it',
    },
  },
  moderation: {
    feature: 'Add to Featured',
    unfeature: 'Take out of Featured',
    featured: 'Added to Featured',
    unfeatured: 'Taken out of Featured',
    remove: { design: 'Remove design', comment: 'Remove comment' },
    removed: { design: 'Design removed', comment: 'Comment removed' },
    confirmRemove: {
      design: {
        title: 'Remove this design?',
        message:
          'It disappears for everyone and its maker is told. It can never be shared again.',
        confirm: 'Remove',
        cancel: 'Keep it',
      },
      comment: {
        title: 'Remove this comment?',
        message: "It disappears for everyone. This can't be undone.",
        confirm: 'Remove',
        cancel: 'Keep it',
      },
    },
  },
  report: {
    open: { design: 'Report design', comment: 'Report comment' },
    title: "What's wrong?",
    message: "Pick one. They won't know it was you who told us.",
    reasons: {
      unkind: "It's unkind",
      rude: "It's rude",
      personal_info: 'It has private details',
      scary: "It's scary",
      copied: "It's copied",
      other: 'Something else',
    },
    submit: 'Send report',
    thanksTitle: 'Thank you for telling us',
    thanksMessage:
      "You did the right thing. You won't see it again, and a grown-up at Shapeshore will check it.",
    thanksAdvice: 'If it upset you, talk to a grown-up you trust.',
    done: 'Done',
  },
  block: {
    open: name => `Block ${name}`,
    title: name => `Block ${name}?`,
    effects: {
      hidden: "You won't see each other's designs or comments.",
      private: "We won't tell them.",
      reversible: 'You can change your mind in Settings.',
    },
    confirm: 'Block',
    blocked: name => `${name} is blocked`,
  },
  blockedMakers: {
    title: 'Blocked makers',
    loadMore: 'Show more',
    introduction: "You and these makers can't see each other's work.",
    unblock: 'Unblock',
    unblockLabel: name => `Unblock ${name}`,
    unblocked: name => `${name} is unblocked`,
    offline: 'You can unblock makers when you are online.',
    empty: {
      title: 'Nobody is blocked',
      message:
        'If someone bothers you, you can block them from their design, comment or profile.',
    },
    loadFailureTitle: "The list didn't load",
  },
};
