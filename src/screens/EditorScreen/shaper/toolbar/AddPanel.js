import { StyleSheet } from 'react-native';
import { strings } from '../../../../translations';
import { SHAPE_COLORS } from '../shapeCatalog';
import { ShapeTile } from './ShapeTile';
import { ToolRow } from './ToolRow';

const text = strings.shaper;

export function AddPanel({ tools: { actions, sheets } }) {
  return (
    <ToolRow>
      {Object.keys(SHAPE_COLORS).map(type => (
        <ShapeTile
          key={type}
          type={type}
          title={text.shapes[type]}
          label={text.addShape(text.shapes[type])}
          onPress={() =>
            type === 'text'
              ? sheets.openSheet('text', { words: null })
              : actions.addShape(type)
          }
          style={styles.tile}
        />
      ))}
    </ToolRow>
  );
}

const styles = StyleSheet.create({ tile: { flex: 1 } });
