import type { z } from 'zod';

const SAVE_FAILED_MESSAGE = "Couldn't save – try again";

type RuleCode =
  | 'invalid-input'
  | 'not-found'
  | 'duplicate-name'
  | 'duplicate-paint'
  | 'limit-exceeded'
  | 'invalid-backup';

/** An operation was refused by one of the app's rules. Repeating it gives the same result. */
export class RuleError extends Error {
  override readonly name = 'RuleError';
  readonly code: RuleCode;
  /** The reason in the painter's words. `message` is the technical one. */
  readonly userMessage: string;

  constructor(code: RuleCode, message: string, userMessage: string) {
    super(message);
    this.code = code;
    this.userMessage = userMessage;
  }
}

export function createNotFoundError(entityName: string, id: string): RuleError {
  return new RuleError(
    'not-found',
    `No ${entityName} has id "${id}"`,
    `This ${entityName} has been deleted`,
  );
}

/** Returns the text to show the painter after a write threw `error`. */
export function getSaveErrorMessage(error: unknown): string {
  return error instanceof RuleError ? error.userMessage : SAVE_FAILED_MESSAGE;
}

/** Returns `input` as parsed by `schema`, or throws a RuleError with the first issue's message. */
export function parseInput<Output>(schema: z.ZodType<Output>, input: unknown): Output {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const [{ path, message }] = result.error.issues;
  throw new RuleError('invalid-input', `Invalid input at "${path.join('.')}": ${message}`, message);
}
