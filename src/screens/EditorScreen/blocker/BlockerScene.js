import { useThree } from '@react-three/fiber';
import { useEffect } from 'react';
import { VoxelModel } from '../../../components/viewport/VoxelModel';
import { getBuildPlateBounds } from '../../../modeling/voxel/buildPlate';
import { GRID_SIZE } from '../../../modeling/voxel/gridLayout';
import { colors } from '../../../theme';
import { BuildPlate } from './BuildPlate';
import { OutlinedBox } from '../components/OutlinedBox';

/** A tool previews its target and, when mirroring, the reflection. */
const PREVIEW_INDICES = [0, 1];
const MIRROR_HEIGHT_ABOVE_MODEL = 3;

function getMirrorBox(grid) {
  const plate = getBuildPlateBounds(grid);
  const height = (grid.getBounds()?.max[1] ?? 0) + MIRROR_HEIGHT_ABOVE_MODEL;
  return {
    min: [GRID_SIZE / 2, 0, plate.min[1]],
    max: [GRID_SIZE / 2, Math.min(height, GRID_SIZE), plate.max[1]],
  };
}

export function BlockerScene({ document, tools, looseParts }) {
  const { grid, palette } = document;
  const { activeTool, toolId, colorIndex, isMirrored } = tools;
  const isRemoving = toolId === 'remove';
  const invalidate = useThree(state => state.invalidate);

  useEffect(() => {
    invalidate();
    return activeTool.subscribe(() => invalidate());
  }, [activeTool, invalidate]);

  return (
    <>
      <BuildPlate grid={grid} />
      <VoxelModel grid={grid} palette={palette} />
      {looseParts && (
        <VoxelModel
          grid={looseParts}
          palette={palette}
          highlightColor={colors.looseParts}
        />
      )}
      {PREVIEW_INDICES.map(index => (
        <OutlinedBox
          key={index}
          name="targetPreview"
          getBox={() => activeTool.tool.getPreviewBoxes()[index]}
          fillColor={isRemoving ? colors.danger : palette[colorIndex - 1]}
          fillOpacity={isRemoving ? 0.2 : 0.5}
          outlineColor={isRemoving ? colors.danger : colors.primary}
        />
      ))}
      {isMirrored && (
        <OutlinedBox
          name="mirrorPlane"
          getBox={() => getMirrorBox(grid)}
          fillColor={colors.mirrorPlane}
          fillOpacity={0.16}
          outlineColor={colors.mirrorPlane}
        />
      )}
    </>
  );
}
