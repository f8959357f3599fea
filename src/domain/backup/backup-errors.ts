import { RuleError } from '../rule-error';

const USER_MESSAGES = {
  foreign:
    'This file isn’t a backup from this app. Choose the .zip file that you saved from Settings.',
  damaged: 'This backup is damaged or incomplete. Copy the file again, or choose another backup.',
  newer: 'This backup was made by a newer version of the app. Update the app, then try again.',
  unsafe: 'This file has contents that a backup from this app never has, so it wasn’t opened.',
};

export function createBackupError(reason: keyof typeof USER_MESSAGES, message: string): RuleError {
  return new RuleError('invalid-backup', message, USER_MESSAGES[reason]);
}

/** Returns the text to show the painter after reading a backup file threw `error`. */
export function getReadErrorMessage(error: unknown): string {
  return error instanceof RuleError ? error.userMessage : 'Couldn’t read this file – try again';
}
