import { useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { listSubmittedModels } from '../../services/classExport/writeClassZip';
import {
  MAX_SIZE_MM,
  MIN_SIZE_MM,
  parseSizeMm,
} from '../../services/export/printSize';
import { radii, spacing } from '../../theme';
import { strings } from '../../translations';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { ExportProgress } from '../ExportProgress';
import { SharedThumbnail } from '../gallery/SharedThumbnail';
import { Sheet } from '../Sheet';
import { TextField } from '../TextField';
import { PrintResults } from './PrintResults';
import { useClassZip } from './useClassZip';

const text = strings.insights.printing;
const PREVIEW_COUNT = 4;

function ModelPreviews({ students }) {
  const designs = students
    .map(({ userId, submission }) => ({
      id: userId,
      thumbnailPath: submission?.design?.thumbnailPath,
    }))
    .filter(({ thumbnailPath }) => thumbnailPath)
    .slice(0, PREVIEW_COUNT);
  return (
    <View style={styles.row}>
      {designs.map(design => (
        <SharedThumbnail
          key={design.id}
          design={design}
          style={styles.preview}
        />
      ))}
    </View>
  );
}

/** Exports an assignment's `detail` as a ZIP. It stays open under the system's share sheet, as iOS requires. */
export function ClassPrintSheet({
  detail: { assignment, students },
  onClose,
  ...sheetProps
}) {
  const models = listSubmittedModels(students);
  const {
    progress,
    archive,
    isSharing,
    startExport,
    resetExport,
    shareArchive,
  } = useClassZip(assignment.template.title, models);
  const [sizeText, setSizeText] = useState('');
  const [isSizeRefused, setIsSizeRefused] = useState(false);

  function submitSize() {
    const maxSizeMm = parseSizeMm(sizeText);
    const isRefused = maxSizeMm === null && sizeText.trim() !== '';
    setIsSizeRefused(isRefused);
    if (!isRefused) {
      Keyboard.dismiss();
      startExport(maxSizeMm);
    }
  }

  function closeSheet() {
    resetExport();
    onClose();
  }

  function renderFooter() {
    if (progress) {
      const { doneCount, modelCount } = progress;
      const number = Math.min(Math.floor(doneCount) + 1, modelCount);
      return (
        <ExportProgress
          label={text.progress(number, modelCount)}
          progress={doneCount / modelCount}
          onCancel={resetExport}
        />
      );
    }
    if (!archive) {
      return (
        <Button icon="folder-zip" label={text.start} onPress={submitSize} />
      );
    }
    return (
      <View style={styles.row}>
        <Button
          variant="secondary"
          label={text.restart}
          onPress={resetExport}
          style={styles.action}
        />
        {archive.results.some(({ fileName }) => fileName) && (
          <Button
            icon="share-variant"
            label={text.share}
            isLoading={isSharing}
            onPress={shareArchive}
            style={styles.action}
          />
        )}
      </View>
    );
  }

  return (
    <Sheet
      {...sheetProps}
      title={text.title}
      contentKey={archive?.path}
      footer={renderFooter()}
      onClose={closeSheet}
    >
      {archive ? (
        <PrintResults results={archive.results} />
      ) : (
        <>
          <ModelPreviews students={students} />
          <AppText>{text.summary(models.length)}</AppText>
          <TextField
            label={text.maxSize}
            hint={text.maxSizeHint}
            error={
              isSizeRefused
                ? strings.exportSheet.invalidSize(MIN_SIZE_MM, MAX_SIZE_MM)
                : undefined
            }
            icon="ruler"
            suffix={strings.exportSheet.unit}
            inputMode="decimal"
            returnKeyType="done"
            readOnly={Boolean(progress)}
            value={sizeText}
            onChangeText={setSizeText}
            onSubmitEditing={submitSize}
          />
        </>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  preview: { width: '22.5%', aspectRatio: 1, borderRadius: radii.control },
  action: { flexGrow: 1 },
});
