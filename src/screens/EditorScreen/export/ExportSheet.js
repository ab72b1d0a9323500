import { Sheet } from '../../../components/Sheet';
import { strings } from '../../../translations';
import { EmptyExport } from './EmptyExport';
import { ExportForm } from './ExportForm';

/** Light enough to see the model and its highlighted loose parts above the sheet. */
const BACKDROP_OPACITY = 0.06;

/**
 * Sizes the open design, lists its printability warnings and shares it as an STL file.
 * `onLoosePartsChange` receives the voxels to highlight, or null when there are none or the sheet
 * closes. `onHeightChange` receives the sheet's height in points.
 */
export function ExportSheet({
  isVisible,
  onClose,
  document,
  title,
  onLoosePartsChange,
  onHeightChange,
}) {
  return (
    <Sheet
      isVisible={isVisible}
      title={strings.exportSheet.title}
      backdropOpacity={BACKDROP_OPACITY}
      onClose={onClose}
      onLayout={event => onHeightChange(event.nativeEvent.layout.height)}
    >
      {document.isEmpty() ? (
        <EmptyExport onClose={onClose} />
      ) : (
        <ExportForm
          isVisible={isVisible}
          document={document}
          title={title}
          onLoosePartsChange={onLoosePartsChange}
        />
      )}
    </Sheet>
  );
}
