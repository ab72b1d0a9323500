function readUrl(variableName) {
  const url = process.env[variableName];
  if (!url) {
    throw new Error(
      `${variableName} is not set. Start the tests with "npm run test:e2e".`,
    );
  }
  return url.replace(/\/$/, '');
}

export const API_URL = readUrl('E2E_API_URL');
export const PREVIEW_URL = readUrl('E2E_PREVIEW_URL');
