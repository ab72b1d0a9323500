import {
  BufferGeometry,
  Color,
  Float32BufferAttribute,
  Mesh,
  MeshBasicMaterial,
} from 'three';
import { MAZE_THEMES } from '../../../config/mazeThemes';
import { isOpen, listCells } from '../../../maze/grid';

/** Vertex offsets across a tile, from its centre. */
const OFFSETS = [-0.5, -0.24, 0.24, 0.5];
const OCCLUDED_BRIGHTNESS = 0.68;

function isBesideWall(layout, { x, y }, offsetX, offsetY) {
  const stepX = Math.trunc(offsetX * 2);
  const stepY = Math.trunc(offsetY * 2);
  return [
    { x: x + stepX, y },
    { x, y: y + stepY },
    { x: x + stepX, y: y + stepY },
  ].some(cell => !isOpen(layout, cell));
}

/** Chequered tiles with ambient occlusion in their vertex colours, so no shadow is coplanar. */
export function createFloor(layout) {
  const { floor, floorLine } = MAZE_THEMES[layout.theme];
  const tileColors = [
    new Color(floor),
    new Color(floor).lerp(new Color(floorLine), 0.6),
  ];
  const rowLength = OFFSETS.length;
  const positions = [];
  const colors = [];
  const indices = [];

  listCells(layout)
    .filter(cell => isOpen(layout, cell))
    .forEach(cell => {
      const { r, g, b } = tileColors[(cell.x + cell.y) % 2];
      OFFSETS.forEach((offsetY, row) =>
        OFFSETS.forEach((offsetX, column) => {
          const vertex = positions.length / 3;
          const brightness = isBesideWall(layout, cell, offsetX, offsetY)
            ? OCCLUDED_BRIGHTNESS
            : 1;
          positions.push(cell.x + offsetX, 0, cell.y + offsetY);
          colors.push(r * brightness, g * brightness, b * brightness);
          if (row > 0 && column > 0) {
            const above = vertex - rowLength;
            indices.push(above - 1, vertex - 1, vertex);
            indices.push(above - 1, vertex, above);
          }
        }),
      );
    });

  const geometry = new BufferGeometry()
    .setAttribute('position', new Float32BufferAttribute(positions, 3))
    .setAttribute('color', new Float32BufferAttribute(colors, 3))
    .setIndex(indices);
  return new Mesh(geometry, new MeshBasicMaterial({ vertexColors: true }));
}
