import { useNavigation } from '@react-navigation/native';
import { v4 as createUuid } from 'uuid';
import { showToast } from '../components/toast';
import { strings } from '../translations';
import { useDesignLibrary } from './useDesignLibrary';
import { useDesigns } from './useDesigns';

/** The first of "My design 1", "My design 2", … that no design has as its title. */
function findUnusedTitle(designs) {
  const titles = new Set(designs.map(design => design.title));
  let number = 1;
  while (titles.has(strings.workshop.defaultTitle(number))) {
    number += 1;
  }
  return strings.workshop.defaultTitle(number);
}

/** Opens the editor above the Workshop, so that closing it shows the saved design. */
export function useEditorNavigation() {
  const navigation = useNavigation();
  const library = useDesignLibrary();
  const { designs } = useDesigns();

  function openEditor(params) {
    navigation.navigate('Workshop');
    navigation.navigate('Editor', params);
  }

  function startDesign(module) {
    try {
      library.assertCanCreateDesign();
    } catch (error) {
      showToast({ type: 'error', message: error.userMessage });
      return;
    }
    const title = findUnusedTitle(designs);
    openEditor({ designId: createUuid(), module, isNew: true, title });
  }

  function openDesign(design) {
    openEditor({ designId: design.id, module: design.module, isNew: false });
  }

  return { startDesign, openDesign };
}
