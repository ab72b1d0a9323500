import Share from 'react-native-share';

import { fileSystem, getFileUri } from './fileSystem';

const PERMISSION_PATTERN = /permission|EACCES|not authorized/i;
const IOS_PHOTOS_ERROR_DOMAIN = 'PHPhotosErrorDomain';

// Android rejects with the exception's message as `code` or `message`. iOS always rejects with
// "activityError", and attaches the NSError's `domain` and `userInfo`.
function isPermissionError({ code, message, domain, userInfo }) {
  return (
    domain === IOS_PHOTOS_ERROR_DOMAIN ||
    PERMISSION_PATTERN.test(JSON.stringify([code, message, userInfo]))
  );
}

/**
 * Android shares only from the cache directory, and both systems name a shared file after its
 * path: the library's `filename` option applies to base64 data alone.
 */
async function prepareFile(path, fileName) {
  const { cacheDirectory } = fileSystem;
  if (path.startsWith(`${cacheDirectory}/`) && path.endsWith(`/${fileName}`)) {
    return path;
  }
  const directory = `${cacheDirectory}/share`;
  await fileSystem.removePath(directory);
  await fileSystem.makeDirectory(directory);
  await fileSystem.copyFile(path, `${directory}/${fileName}`);
  return `${directory}/${fileName}`;
}

/**
 * Opens the system share sheet. Android reports 'shared' as soon as an app has been chosen.
 *
 * @returns {Promise<'shared' | 'cancelled'>} Rejects with `code` 'permission_denied' or
 *   'share_failed'.
 */
export async function shareFile({ path, fileName, mimeType }) {
  try {
    const url = getFileUri(await prepareFile(path, fileName));
    const { success } = await Share.open({
      url,
      type: mimeType,
      failOnCancel: false,
    });
    return success ? 'shared' : 'cancelled';
  } catch (cause) {
    const code = isPermissionError(cause)
      ? 'permission_denied'
      : 'share_failed';
    throw Object.assign(
      new Error(`cannot share path=${path}: ${cause.message}`),
      { code, cause },
    );
  }
}
