/** The editor's tabs, by part kind. `colorKind` selects the swatches under the tiles. */
export const CATEGORIES = {
  body: { icon: 'human-handsup', colorKind: 'skin' },
  head: { icon: 'emoticon-happy-outline', colorKind: 'skin' },
  hair: { icon: 'content-cut', colorKind: 'hair' },
  outfit: { icon: 'tshirt-crew', colorKind: 'outfit' },
  accessories: { icon: 'glasses' },
};
