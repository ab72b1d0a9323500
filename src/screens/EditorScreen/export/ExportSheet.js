import { strings } from '../../../translations';
import { ModelSheet } from '../components/ModelSheet';
import { EmptyExport } from './EmptyExport';
import { PrintAnalysis } from './PrintAnalysis';

/**
 * Sizes the open design, lists its printability warnings and shares it as an STL file.
 * `onLoosePartsChange` receives the parts to highlight, or null when there are none or the sheet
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
    <ModelSheet
      isVisible={isVisible}
      title={strings.exportSheet.title}
      onClose={onClose}
      onHeightChange={onHeightChange}
    >
      {document.isEmpty() ? (
        <EmptyExport onClose={onClose} />
      ) : (
        <PrintAnalysis
          onClose={onClose}
          isVisible={isVisible}
          document={document}
          title={title}
          onLoosePartsChange={onLoosePartsChange}
        />
      )}
    </ModelSheet>
  );
}
