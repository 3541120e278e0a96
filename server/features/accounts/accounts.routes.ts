import type { accountsApi } from '#domain/api/accounts';
import { spendQuota } from '../../platform/quota';
import type { Routes } from '../route';
import { deleteAccount } from './delete-account';
import {
  changePassword,
  requestPasswordReset,
  resetPassword,
} from './password.service';
import { changeProfile, getOwnRow } from './profile.service';
import { endSession } from './sessions';
import { register, signIn, signInWithGoogle } from './sign-in.service';
import { REGISTRATIONS_BY_ADDRESS } from './throttles';
import { toOwnUser } from './user.view';

export const accountsRoutes: Routes<typeof accountsApi> = {
  async register({ context, body, clientAddress }) {
    await spendQuota(context, REGISTRATIONS_BY_ADDRESS, clientAddress);
    return register(context, body);
  },

  signIn: ({ context, body, clientAddress }) =>
    signIn(context, body, clientAddress),

  signInWithGoogle: ({ context, body }) =>
    signInWithGoogle(context, body.idToken),

  signOut: ({ context, viewer }) => endSession(context, viewer),

  requestPasswordReset: ({ context, body, clientAddress }) =>
    requestPasswordReset(context, body.email, clientAddress),

  resetPassword: ({ context, body }) => resetPassword(context, body),

  changePassword: ({ context, viewer, body, clientAddress }) =>
    changePassword(context, viewer, body, clientAddress),

  getMe: async ({ context, viewer }) =>
    toOwnUser(await getOwnRow(context, viewer.id)),

  changeMe: ({ context, viewer, body }) =>
    changeProfile(context, viewer.id, body),

  deleteMe: ({ context, viewer }) => deleteAccount(context, viewer.id),
};
