import * as z from 'zod';
import { radiusKmSchema } from './api/parameters';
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

/** Keyboards differ in how they compose an accented letter. */
const passwordText = z.string().normalize('NFC');

export const newPasswordSchema = passwordText.superRefine(
  lengthWithin(TEXT_LENGTH.password),
);

export const currentPasswordSchema = passwordText.superRefine(
  lengthWithin({ ...TEXT_LENGTH.password, min: 1 }),
);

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

const notificationSwitches = {
  pushEnabled: z.boolean().describe('Off silences every kind'),
  notifyNewPosts: z.boolean(),
  notifyMessages: z.boolean(),
  notifySaleChanges: z.boolean(),
};

/** An account as its owner sees it. */
export const userSchema = publicUserSchema.extend({
  email: z.string(),
  hasPassword: z.boolean().describe('False for a Google account'),
  homeLat: latitudeSchema.nullable(),
  homeLng: longitudeSchema.nullable(),
  radiusKm: z.number(),
  ...notificationSwitches,
  role: z.enum(['user', 'admin']),
  status: z.enum(['active', 'suspended']),
  postsHidden: z.boolean().describe('By a hold on the account, or a moderator'),
});

export const profileChangesSchema = z
  .object({
    displayName: displayNameSchema,
    avatarUrl: photoUrlSchema.nullable(),
    homeLat: latitudeSchema.nullable(),
    homeLng: longitudeSchema.nullable(),
    radiusKm: radiusKmSchema,
    ...notificationSwitches,
  })
  .partial()
  .refine(({ homeLat, homeLng }) => typeof homeLat === typeof homeLng, {
    path: ['homeLng'],
    message: 'Set or clear homeLat and homeLng together.',
  });

export type NotificationSwitch = keyof typeof notificationSwitches;
export type ProfileChanges = z.infer<typeof profileChangesSchema>;
export type PublicUser = z.infer<typeof publicUserSchema>;
export type Seller = z.infer<typeof sellerSchema>;
export type User = z.infer<typeof userSchema>;
