import Svg, { G, Path } from 'react-native-svg';
import {
  getCameraBasis,
  getCameraPosition,
  getDotProduct,
  projectPoint,
} from '../../../modeling/camera/orbitCamera';
import { FACE_ANGLES } from '../../../modeling/camera/viewCube';
import { DEFAULT_PALETTE } from '../../../modeling/voxel/palette';
import { colors } from '../../../theme';
import { GuideHand } from './GuideHand';
import { useLoopProgress } from './useLoopProgress';
import { PICTURE_SIZE, PLATE_SIDE } from './guideAnimation';

const LOOP_DURATION_MS = 3200;
const FACE_BASES = Object.values(FACE_ANGLES).map(getCameraBasis);
const FACE_CORNERS = [
  [-1, -1],
  [1, -1],
  [1, 1],
  [-1, 1],
];

function createPolygonPath(pose, points) {
  const coordinates = points
    .map(point => projectPoint(pose, PICTURE_SIZE, point))
    .map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`);
  return `M${coordinates.join('L')}Z`;
}

/** Outlines the plate's rows and columns, which together draw its grid. */
function createPlatePath(pose) {
  return Array.from({ length: PLATE_SIDE }, (_, index) => {
    const row = [
      [0, 0, index],
      [PLATE_SIDE, 0, index],
      [PLATE_SIDE, 0, index + 1],
      [0, 0, index + 1],
    ];
    const column = row.map(([x, y, z]) => [z, y, x]).reverse();
    return createPolygonPath(pose, row) + createPolygonPath(pose, column);
  }).join('');
}

/** Lists the faces that point at the camera, farthest first. */
function listVisibleFaces(pose, voxels) {
  const eye = getCameraPosition(pose);
  const cameraRight = getCameraBasis(pose).right;
  return voxels
    .filter(voxel => voxel.scale > 0)
    .flatMap(({ cell: [x, y, z], colorIndex, scale, size = [1, 1, 1] }) => {
      const halfSize = size.map(length => (length * scale) / 2);
      const center = [x + size[0] / 2, y + halfSize[1], z + size[2] / 2];
      const toEye = eye.map((value, axis) => value - center[axis]);
      return FACE_BASES.filter(
        face =>
          getDotProduct(face.backward, toEye) >
          Math.abs(getDotProduct(face.backward, halfSize)),
      ).map(({ right, up, backward }) => ({
        distance: Math.hypot(...toEye),
        color: DEFAULT_PALETTE[colorIndex - 1],
        shade:
          backward[1] > 0.5
            ? 0
            : 0.16 + 0.12 * getDotProduct(backward, cameraRight),
        path: createPolygonPath(
          pose,
          FACE_CORNERS.map(([u, v]) =>
            center.map(
              (value, axis) =>
                value +
                (backward[axis] + u * right[axis] + v * up[axis]) *
                  halfSize[axis],
            ),
          ),
        ),
      }));
    })
    .sort((first, second) => second.distance - first.distance);
}

/**
 * Loops `getFrame` in SVG, since the editor already holds the app's GL context. `Annotations`
 * gets the frame as its props, and draws between the model and the hand.
 */
export function GuidePicture({ getFrame, Annotations }) {
  const frame = getFrame(useLoopProgress(LOOP_DURATION_MS));
  const { pose, voxels, hand } = frame;

  return (
    <Svg
      width="100%"
      height="100%"
      viewBox={`0 0 ${PICTURE_SIZE.width} ${PICTURE_SIZE.height}`}
    >
      <Path
        d={createPlatePath(pose)}
        fill={colors.buildPlate.surface}
        stroke={colors.buildPlate.line}
        strokeLinejoin="round"
      />
      {listVisibleFaces(pose, voxels).map(({ path, color, shade }, index) => (
        <G key={index} strokeLinejoin="round">
          <Path d={path} fill={color} stroke={color} />
          <Path
            d={path}
            fill={colors.text}
            fillOpacity={shade}
            stroke={colors.text}
            strokeOpacity={0.15}
          />
        </G>
      ))}
      {Annotations && <Annotations {...frame} />}
      <GuideHand {...hand} />
    </Svg>
  );
}
