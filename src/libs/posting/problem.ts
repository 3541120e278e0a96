import type * as z from 'zod';

/** Something that keeps a form from being published. */
export interface Problem {
  /** The name of the `FieldAnchor` that it is found at. */
  field: string;
  /** What is merely `missing` shows inline only once the field was visited. */
  kind: 'missing' | 'wrong' | 'pending';
  /** What the footer says. */
  reason: string;
  /** What is said beside the field. */
  message?: string;
}

/** Holds typed text to the schema that the server uses for it. */
export function checkText(
  field: string,
  schema: z.ZodType,
  text: string,
  reasons: { missing: string; wrong: string },
): Problem[] {
  const issue = schema.safeParse(text).error?.issues[0];
  if (!issue) {
    return [];
  }
  const kind = issue.code === 'too_small' || !text.trim() ? 'missing' : 'wrong';
  return [{ field, kind, reason: reasons[kind], message: issue.message }];
}
