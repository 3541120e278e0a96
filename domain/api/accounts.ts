import * as z from 'zod';
import {
  currentPasswordSchema,
  displayNameSchema,
  emailSchema,
  newPasswordSchema,
  profileChangesSchema,
  userSchema,
} from '../user';
import type { Api } from './endpoint';

const MAX_TOKEN_LENGTH = 8192;

const tokenSchema = z.string().min(1).max(MAX_TOKEN_LENGTH);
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
      password: newPasswordSchema,
      displayName: displayNameSchema,
    }),
    response: signedInSchema,
  },
  signIn: {
    method: 'post',
    path: '/auth/login',
    summary: 'Sign in with an email and a password',
    access: 'anyone',
    body: z.object({ email: emailSchema, password: currentPasswordSchema }),
    response: signedInSchema,
  },
  signInWithGoogle: {
    method: 'post',
    path: '/auth/google',
    summary: 'Sign in with a Google ID token, creating the account if need be',
    access: 'anyone',
    body: z.object({ idToken: tokenSchema }),
    response: signedInSchema,
  },
  signOut: {
    method: 'post',
    path: '/auth/logout',
    summary: 'End this session',
    access: 'account',
  },
  requestPasswordReset: {
    method: 'post',
    path: '/auth/forgot-password',
    summary: 'Mail a reset link. The answer is the same for any email',
    access: 'anyone',
    body: z.object({ email: emailSchema }),
  },
  resetPassword: {
    method: 'post',
    path: '/auth/reset-password',
    summary: 'Set a password with a reset link, ending every other session',
    access: 'anyone',
    body: z.object({ token: tokenSchema, password: newPasswordSchema }),
    response: signedInSchema,
  },
  changePassword: {
    method: 'put',
    path: '/me/password',
    summary: 'Change your password, ending every other session',
    access: 'active',
    body: z.object({
      currentPassword: currentPasswordSchema,
      password: newPasswordSchema,
    }),
  },
  getMe: {
    method: 'get',
    path: '/me',
    summary: 'Read your account',
    access: 'account',
    response: userSchema,
  },
  changeMe: {
    method: 'patch',
    path: '/me',
    summary: 'Change your profile or settings',
    access: 'active',
    body: profileChangesSchema,
    response: userSchema,
  },
  deleteMe: {
    method: 'delete',
    path: '/me',
    summary: 'Delete your account and all that you posted',
    access: 'account',
  },
} as const satisfies Api;
