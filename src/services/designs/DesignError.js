import { SceneError } from '../../modeling/scene';
import { strings } from '../../translations';
import { isListed } from './designRecord';

/** A design operation that failed for a reason other than the scene's content. */
export class DesignError extends Error {
  constructor({ code, message, userMessage, cause }) {
    super(message);
    this.name = 'DesignError';
    this.code = code;
    this.userMessage = userMessage;
    this.cause = cause;
  }
}

export function requireListed(id, record) {
  if (!record || !isListed(record)) {
    const userMessage = strings.sync.designNotFound;
    throw new DesignError({
      code: 'design_not_found',
      message: `no design id=${id}`,
      userMessage,
    });
  }
  return record;
}

export function convertError(error) {
  if (error instanceof SceneError || error instanceof DesignError) {
    return error;
  }
  return new DesignError({
    code: 'storage_failed',
    message: `device storage failed: ${error.message}`,
    userMessage: strings.sync.storageFailure,
    cause: error,
  });
}
