import { UnderlineTabs } from '../../../components/UnderlineTabs';
import { strings } from '../../../translations';

const ICON_NAMES = {
  featured: 'star',
  new: 'creation',
  popular: 'fire',
  class: 'school',
};

export function GalleryTabs({ tabIds, selectedTab, onSelect }) {
  const tabs = tabIds.map(id => ({
    id,
    label: strings.gallery.tabs[id],
    icon: ICON_NAMES[id],
  }));
  return (
    <UnderlineTabs tabs={tabs} selectedId={selectedTab} onSelect={onSelect} />
  );
}
