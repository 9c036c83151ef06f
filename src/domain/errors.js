/** An error whose `message` is written for the owner and is displayed as is. */
export class UserFacingError extends Error {}

/** `message` names the cause for which a file cannot be restored. */
export class InvalidBackupError extends UserFacingError {}

export function getUserMessage(error, fallbackMessage) {
  return error instanceof UserFacingError ? error.message : fallbackMessage;
}
