import { useCallback } from 'react';
import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import { useSteps } from '../../../hooks/useSteps';
import { analyzePrint } from '../../../modeling/export';
import { strings } from '../../../translations';
import { ExportForm } from './ExportForm';
import { ExportProgress } from '../../../components/ExportProgress';

const text = strings.exportSheet;

/** Measures the model, which for solids takes seconds, and then shows the form. */
export function PrintAnalysis({ document, onClose, ...formProps }) {
  // The sheet is modal, so the model cannot change while this component is mounted.
  const { result, error, progress } = useSteps(
    useCallback(() => analyzePrint(document.toScene()), [document]),
  );

  if (error) {
    return (
      <>
        <Notice
          tone="error"
          icon="alert-circle"
          message={text.errors[error.code] ?? text.errors.unknown}
        />
        <Button label={text.keepBuilding} icon="cube" onPress={onClose} />
      </>
    );
  }
  if (result) {
    return <ExportForm document={document} analysis={result} {...formProps} />;
  }
  return (
    <ExportProgress
      label={text.analyzing}
      progress={progress}
      onCancel={onClose}
    />
  );
}
