import { listPrimitives } from '../../../../modeling/solid/nodeTransform';
import { DEFAULT_PALETTE } from '../../../../modeling/voxel/palette';
import { ColorPalette } from '../../components/ColorPalette';
import { useSelection } from '../useSelection';

export function ColorPanel({ document, tools }) {
  const usedColors = new Set(
    listPrimitives(useSelection(document).selectedNodes).map(({ node }) =>
      node.color.toUpperCase(),
    ),
  );
  const [color] = usedColors.size === 1 ? usedColors : [];
  return (
    <ColorPalette
      palette={DEFAULT_PALETTE}
      colorIndex={DEFAULT_PALETTE.indexOf(color) + 1}
      onSelect={index => tools.actions.setColor(DEFAULT_PALETTE[index - 1])}
    />
  );
}
