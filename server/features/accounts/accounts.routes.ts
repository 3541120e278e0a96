import type { accountsApi } from '#domain/api/accounts';
import { RADIUS_KM } from '#domain/limits';
import { hash } from '@node-rs/argon2';
import { randomUUID } from 'node:crypto';
import { conflict, unauthenticated } from '../../platform/errors';
import type { Routes } from '../route';
import { startSession } from './sessions';
import { toOwnUser } from './user.view';

export const accountsRoutes: Routes<typeof accountsApi> = {
  async register({ context, body: { email, password, displayName } }) {
    const [user] = await context
      .db('users')
      .insert({
        id: randomUUID(),
        email,
        displayName,
        passwordHash: await hash(password),
        radiusKm: RADIUS_KM.default,
        createdAt: context.clock.now(),
      })
      .onConflict()
      .ignore()
      .returning('*');
    if (!user) {
      throw conflict('An account with this email already exists.');
    }
    return {
      token: await startSession(context, user.id),
      user: toOwnUser(user),
    };
  },

  async getMe({ context, viewer }) {
    const user = await context.db('users').where({ id: viewer.id }).first();
    if (!user) {
      throw unauthenticated();
    }
    return toOwnUser(user);
  },
};
