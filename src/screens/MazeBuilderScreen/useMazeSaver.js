import { useLayoutEffect, useState } from 'react';
import { useDesignSaver } from '../../components/editor/useDesignSaver';
import { useMazeLibrary } from '../../hooks/useMazes';

/** The editors' DesignSaver, writing `document` to the maze library. */
export function useMazeSaver({ id, title, isNew }, document) {
  const library = useMazeLibrary();
  const [adapter] = useState(() => ({
    saveDesign: (design, options) =>
      library.saveMaze(
        { id, title: design.title, layout: design.scene },
        options,
      ),
    closeDesign: library.closeMaze,
  }));
  useLayoutEffect(() => {
    library.openMaze(id);
  }, [id, library]);
  return useDesignSaver(adapter, { id, title, isNew }, document);
}
