import * as z from 'zod';
import {
  idSchema,
  latitudeSchema,
  longitudeSchema,
  timestampSchema,
} from './fields';
import { TEXT_LENGTH } from './limits';
import { photoUrlSchema } from './photo';
import { lengthWithin, lineSchema } from './text';

const MAX_EMAIL_LENGTH = 254;

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(MAX_EMAIL_LENGTH)
  .pipe(z.email('Enter an email address, like name@example.com.'));

export const passwordSchema = z
  .string()
  .superRefine(lengthWithin(TEXT_LENGTH.password));

export const displayNameSchema = lineSchema(TEXT_LENGTH.displayName);

export const publicUserSchema = z.object({
  id: idSchema,
  displayName: z.string(),
  avatarUrl: photoUrlSchema.nullable(),
  createdAt: timestampSchema,
});

export const sellerSchema = publicUserSchema.extend({
  following: z.boolean(),
});

/** An account as its owner sees it. */
export const userSchema = publicUserSchema.extend({
  email: z.string(),
  homeLat: latitudeSchema.nullable(),
  homeLng: longitudeSchema.nullable(),
  radiusKm: z.number(),
  pushEnabled: z.boolean(),
  role: z.enum(['user', 'admin']),
  status: z.enum(['active', 'suspended']),
});

export type PublicUser = z.infer<typeof publicUserSchema>;
export type Seller = z.infer<typeof sellerSchema>;
export type User = z.infer<typeof userSchema>;
