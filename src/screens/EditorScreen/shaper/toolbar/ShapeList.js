import { FlatList, StyleSheet } from 'react-native';
import { isNodeSubtractive } from '../../../../modeling/solid/nodeTransform';
import { strings } from '../../../../translations';
import { useSelection } from '../useSelection';
import { ShapeTile } from './ShapeTile';
import { TOOL_GAP } from './ToolRow';

const text = strings.shaper;

/** The top-level shapes, which also reaches those that are hidden or too small to touch. */
export function ShapeList({ document, isMultiSelecting }) {
  const { nodes, selectedIds } = useSelection(document);

  function renderShape({ item: node, index }) {
    const isHole = isNodeSubtractive(node);
    const isSelected = selectedIds.includes(node.id);
    const name = node.text ?? text.shapes[node.type];
    return (
      <ShapeTile
        role={isMultiSelecting ? 'checkbox' : 'radio'}
        aria-checked={isSelected}
        label={text.listedShape(name, index + 1, isHole)}
        type={node.type}
        title={isHole ? text.hole : name}
        color={isHole ? undefined : node.color}
        isHole={isHole}
        isSelected={isSelected}
        onPress={() => document.toggleSelection(node.id)}
        style={styles.tile}
      />
    );
  }

  return (
    <FlatList
      horizontal
      data={nodes}
      extraData={selectedIds}
      renderItem={renderShape}
      windowSize={5}
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.content}
      style={styles.list}
    />
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  content: { gap: TOOL_GAP },
  tile: { width: 58 },
});
