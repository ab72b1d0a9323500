import { images } from '../../../assets';
import { Button } from '../../../components/Button';
import { StepLayout } from '../../../components/classAccounts/StepLayout';
import { DataSummary } from '../../../components/privacy/DataSummary';
import { OnlineOnlyNotice } from '../../../components/privacy/OnlineOnlyNotice';
import { colors } from '../../../theme';
import { strings } from '../../../translations';

const text = strings.privacy.deletion;

export function ConsequencesStep({
  title,
  studentName,
  hasClasses,
  onBack,
  onDownload,
  onContinue,
}) {
  const { classes, ...commonLabels } = text.consequences;
  return (
    <StepLayout
      title={title}
      onBack={onBack}
      footer={
        <>
          <Button
            variant="secondary"
            icon="download"
            label={text.downloadFirst}
            onPress={onDownload}
          />
          <Button
            variant="danger"
            icon="arrow-right"
            label={text.next}
            onPress={onContinue}
          />
        </>
      }
    >
      <OnlineOnlyNotice />
      <DataSummary
        image={images.farewell}
        tint={colors.tints.violet}
        title={text.prompt(studentName)}
        message={text.hint}
        labels={hasClasses ? { classes, ...commonLabels } : commonLabels}
      />
    </StepLayout>
  );
}
