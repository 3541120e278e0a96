import * as z from 'zod';

export const errorBodySchema = z.object({
  error: z.object({
    code: z.string(),
    message: z.string(),
    fields: z
      .record(z.string(), z.string())
      .optional()
      .describe('From a path such as `dates.0.end` to its message'),
  }),
});

export type ErrorBody = z.infer<typeof errorBodySchema>;
