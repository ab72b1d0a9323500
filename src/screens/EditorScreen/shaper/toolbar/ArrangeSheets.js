import { StyleSheet } from 'react-native';
import { Sheet } from '../../../../components/Sheet';
import { strings } from '../../../../translations';
import { ToolButton } from '../../components/ToolButton';
import { DISPLAYED_AXES } from '../axes';
import { ToolRow } from './ToolRow';

const text = strings.shaper;

/** The result shows behind the sheet as soon as an option is tapped. */
const BACKDROP_OPACITY = 0.06;

const ALIGN_ICONS = [
  [
    'align-horizontal-left',
    'align-horizontal-center',
    'align-horizontal-right',
  ],
  ['align-vertical-bottom', 'align-vertical-center', 'align-vertical-top'],
  ['arrange-send-to-back', 'set-center', 'arrange-bring-to-front'],
];
const FLIP_ICONS = ['flip-horizontal', 'flip-vertical', 'flip-to-back'];

export function AlignSheet({ tools: { actions, sheets } }) {
  return (
    <Sheet
      title={text.align.title}
      backdropOpacity={BACKDROP_OPACITY}
      {...sheets.getSheetProps('align')}
    >
      {DISPLAYED_AXES.map(axis => (
        <ToolRow key={axis} style={styles.row}>
          {text.align.options[axis].map((label, index) => (
            <ToolButton
              key={label}
              icon={ALIGN_ICONS[axis][index]}
              label={label}
              onPress={() => actions.alignSelection(axis, index / 2)}
            />
          ))}
        </ToolRow>
      ))}
    </Sheet>
  );
}

export function FlipSheet({ tools: { actions, sheets } }) {
  return (
    <Sheet
      title={text.flip.title}
      backdropOpacity={BACKDROP_OPACITY}
      {...sheets.getSheetProps('flip')}
    >
      <ToolRow style={styles.row}>
        {DISPLAYED_AXES.map(axis => (
          <ToolButton
            key={axis}
            icon={FLIP_ICONS[axis]}
            label={text.flip.options[axis]}
            onPress={() => actions.flipSelection(axis)}
          />
        ))}
      </ToolRow>
    </Sheet>
  );
}

const styles = StyleSheet.create({ row: { paddingHorizontal: 0 } });
