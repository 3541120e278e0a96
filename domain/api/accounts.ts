import * as z from 'zod';
import {
  displayNameSchema,
  emailSchema,
  passwordSchema,
  userSchema,
} from '../user';
import type { Api } from './endpoint';

const signedInSchema = z.object({ token: z.string(), user: userSchema });

export type SignedIn = z.infer<typeof signedInSchema>;

export const accountsApi = {
  register: {
    method: 'post',
    path: '/auth/register',
    summary: 'Create an account with an email and a password',
    access: 'anyone',
    body: z.object({
      email: emailSchema,
      password: passwordSchema,
      displayName: displayNameSchema,
    }),
    response: signedInSchema,
  },
  getMe: {
    method: 'get',
    path: '/me',
    summary: 'Read your account',
    access: 'account',
    response: userSchema,
  },
} as const satisfies Api;
