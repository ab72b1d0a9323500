import dayjs from 'dayjs';
import { images } from '../../assets';
import { colors } from '../../theme';
import { strings } from '../../translations';

const text = strings.privacy.download;

function formatSize(byteCount) {
  return byteCount < 1e6
    ? text.kilobytes(Math.ceil(byteCount / 1e3))
    : text.megabytes((byteCount / 1e6).toFixed(1));
}

/** Returns the picture and text of `DataSummary` for an export, which is null before the first. */
export function describeExport(dataExport, studentName) {
  const picture = { image: images.packedData, tint: colors.tints.blue };
  switch (dataExport?.status) {
    case 'preparing':
      return {
        ...picture,
        title: text.preparingPrompt,
        message: text.preparingHint,
      };
    case 'ready':
      return {
        ...picture,
        tint: colors.tints.green,
        title: text.readyPrompt,
        message: text.readyHint(
          formatSize(dataExport.byteCount),
          dayjs(dataExport.expiresAt).format('D MMMM'),
        ),
      };
    case 'failed':
      return {
        image: images.errorState,
        tint: colors.tints.orange,
        title: text.failedPrompt,
        message: text.failedHint,
      };
    default:
      return {
        ...picture,
        title: text.prompt(studentName),
        message: text.hint(studentName),
      };
  }
}
