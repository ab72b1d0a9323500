import { useEffect, useEffectEvent } from 'react';
import { Keyboard } from 'react-native';
import { Button } from '../../../components/Button';
import { createExportFileName } from '../../../services/export/createExportFileName';
import { strings } from '../../../translations';
import { ExportProgress } from '../../../components/ExportProgress';
import { PrintabilityNotices } from './PrintabilityNotices';
import { SizeControls } from './SizeControls';
import { usePrintSize } from './usePrintSize';
import { useStlExport } from './useStlExport';

const text = strings.exportSheet;

/** The sheet's content. It mounts each time the sheet opens, and outlives `isVisible` briefly. */
export function ExportForm({
  isVisible,
  document,
  analysis,
  title,
  onLoosePartsChange,
}) {
  const printSize = usePrintSize(document, analysis.bounds);
  const stlExport = useStlExport(
    document,
    createExportFileName(title, printSize.longestSideMm),
  );
  const isExporting = stlExport.progress !== null;

  const handleVisibilityChange = useEffectEvent(() => {
    onLoosePartsChange(isVisible ? analysis.looseParts : null);
    if (!isVisible) {
      stlExport.cancelExport();
      printSize.commitDraft();
    }
  });
  useEffect(() => {
    handleVisibilityChange();
  }, [isVisible]);

  function handleExportPress() {
    if (printSize.commitDraft()) {
      Keyboard.dismiss();
      stlExport.exportAndShare();
    }
  }

  // The notices come first: the sheet grows upward, so the slider stays under the finger.
  return (
    <>
      <PrintabilityNotices
        sizeMm={printSize.sizeMm}
        connectedComponentCount={analysis.connectedComponentCount}
      />
      <SizeControls printSize={printSize} isDisabled={isExporting} />
      {isExporting ? (
        <ExportProgress
          label={text.exporting}
          progress={stlExport.progress}
          onCancel={stlExport.cancelExport}
        />
      ) : (
        <Button
          label={stlExport.hasFile ? text.shareAgain : text.export}
          icon={stlExport.hasFile ? 'share-variant' : 'printer-3d'}
          isLoading={stlExport.isSharing}
          onPress={handleExportPress}
        />
      )}
    </>
  );
}
