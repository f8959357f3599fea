import type { z } from 'zod';

/** Returns a Formik `validate` function that gives each field's first error under `schema`. */
export function createFormValidator(
  schema: z.ZodType,
): (values: unknown) => Record<string, string> {
  return (values) => {
    const errors: Record<string, string> = {};
    for (const { path, message } of schema.safeParse(values).error?.issues ?? []) {
      errors[String(path[0])] ??= message;
    }
    return errors;
  };
}
