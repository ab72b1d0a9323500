import { strToU8 } from 'fflate';
import { downloadScene } from '../../api/sharedScene';
import { strings } from '../../translations';
import {
  createExportFileName,
  createFileStem,
} from '../export/createExportFileName';
import { writeExportFile } from '../export/writeExportFile';
import { runSteps } from '../runSteps';
import { exportModel } from './exportModel';
import { formatPrintNotes } from './printReport';
import { ZipWriter } from './ZipWriter';

const text = strings.insights.printing;

/** Lists the submitted models of an assignment's `students`. A shared label gains the display name. */
export function listSubmittedModels(students) {
  const getLabelKey = ({ label }) => label.toLowerCase();
  return students
    .filter(({ submission }) => submission)
    .map(student => {
      const { userId, label, maker, submission } = student;
      const isLabelShared = students.some(
        other =>
          other !== student && getLabelKey(other) === getLabelKey(student),
      );
      const name =
        label && isLabelShared
          ? `${label} (${maker.displayName})`
          : label || maker.displayName;
      return { userId, name, scenePath: submission.design?.scenePath };
    });
}

/** Ignores case, as the file systems of Windows and macOS do. */
function createUniqueFileName(name, sizeMm, results) {
  const isTaken = candidate =>
    results.some(
      ({ fileName }) => fileName?.toLowerCase() === candidate.toLowerCase(),
    );
  const preferredName = createExportFileName(
    name,
    Math.ceil(Math.max(...sizeMm)),
  );
  let fileName = preferredName;
  for (let number = 2; isTaken(fileName); number++) {
    fileName = preferredName.replace(/\.stl$/, `-${number}.stl`);
  }
  return fileName;
}

/** Never rejects. Resolves with the result of `exportModel`, a `failureCode`, or null if aborted. */
async function downloadAndExport(client, scenePath, maxSizeMm, stepOptions) {
  if (!scenePath) {
    return { failureCode: 'design_unavailable' };
  }
  let sceneText;
  try {
    sceneText = await downloadScene(client, scenePath);
  } catch (error) {
    return {
      failureCode:
        error.status === 404 ? 'design_unavailable' : 'download_failed',
    };
  }
  try {
    return await runSteps(exportModel(sceneText, maxSizeMm), stepOptions);
  } catch (error) {
    return { failureCode: error.code ?? 'unknown' };
  }
}

/**
 * Writes a ZIP with an STL for each of `models`, one at a time, and notes on all of them. A model
 * that fails is left out. `onProgress` receives the number of models done, with a fraction.
 *
 * @returns {Promise<{ path: string, fileName: string, results: import('./printReport').ModelResult[] } | null>}
 *   null if `signal` was aborted. Rejects with code 'write_failed'.
 */
export async function writeClassZip({
  fileSystem,
  services,
  title,
  models,
  maxSizeMm,
  signal,
  onProgress,
}) {
  const results = [];
  const zipFileName = `${createFileStem(title)}-${text.fileSuffix}`;

  async function writeArchive(writeBytes) {
    const writer = new ZipWriter(writeBytes, signal);
    for (const [index, { userId, name, scenePath }] of models.entries()) {
      onProgress(index);
      const outcome = await downloadAndExport(
        services.client,
        scenePath,
        maxSizeMm,
        {
          signal,
          onProgress: fraction => onProgress(index + fraction),
        },
      );
      if (signal.aborted) {
        return;
      }
      const { bytes, ...details } = outcome;
      const fileName =
        bytes && createUniqueFileName(name, details.sizeMm, results);
      results.push({ userId, name, fileName, warnings: [], ...details });
      if (bytes) {
        await writer.addFile(fileName, bytes);
      }
    }
    await writer.addFile(
      text.notesFileName,
      strToU8(formatPrintNotes(title, results)),
    );
    await writer.finishArchive();
  }

  const path = await writeExportFile(
    { fileSystem, userId: services.userId, fileName: zipFileName, signal },
    writeArchive,
  );
  return path && { path, fileName: zipFileName, results };
}
