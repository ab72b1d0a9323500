import { strings } from '../translations';

/** The text for a failed request that is not queued, and so will not be repeated by itself. */
export function describeRequestFailure(error) {
  return error.isNetworkFailure
    ? strings.sharedDesign.networkFailure
    : error.userMessage ?? strings.common.unexpectedError;
}
