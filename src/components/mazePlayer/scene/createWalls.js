import { Color } from 'three';
import { isOpen, listCells } from '../../../maze/grid';
import { buildMesh } from '../../viewport/shapes/ShapeBatch';
import { createInstances, setInstance } from './createInstances';
import { getNoise } from './themes/themeShapes';

/** One instanced mesh of every wall cell and the border around the grid. Cell (x, y) is at (x, 0, y). */
export function createWalls(layout, theme) {
  const wallCells = listCells({
    width: layout.width + 2,
    height: layout.height + 2,
  })
    .map(({ x, y }) => ({ x: x - 1, y: y - 1 }))
    .filter(cell => !isOpen(layout, cell));
  const walls = createInstances(buildMesh(theme.addWall), wallCells.length);
  const shade = new Color();
  wallCells.forEach(({ x, y }, index) => {
    const yaw = (Math.floor(getNoise(index) * 4) * Math.PI) / 2;
    setInstance(walls, index, { x, z: y, yaw });
    walls.setColorAt(index, shade.setScalar(0.92 + getNoise(-index) * 0.12));
  });
  walls.name = 'walls';
  return walls;
}
