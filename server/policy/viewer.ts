import type { Access } from '#domain/api/endpoint';
import { forbidden, Refusal, unauthenticated } from '../platform/errors';
import type { UserRow } from '../platform/tables/accounts';

export interface Member extends Pick<
  UserRow,
  'id' | 'role' | 'status' | 'marksRevision'
> {
  kind: 'member';
  /** Names the session. */
  tokenHash: string;
}

export const GUEST = { kind: 'guest' } as const;

export type Viewer = Member | typeof GUEST;

/** As much of a viewer as decides what they may see. */
export type Identity = Pick<Member, 'kind' | 'id'> | typeof GUEST;

export const isUser = (viewer: Viewer, userId: string) =>
  viewer.kind === 'member' && viewer.id === userId;

export function requireAccess(viewer: Viewer, access: Access) {
  if (access === 'anyone') {
    return;
  }
  if (viewer.kind === 'guest') {
    throw unauthenticated();
  }
  if (access !== 'account' && viewer.status === 'suspended') {
    throw new Refusal(
      403,
      'suspended',
      'Your account is suspended. You can still browse.',
    );
  }
  if (access === 'admin' && viewer.role !== 'admin') {
    throw forbidden('Only moderators can do this.');
  }
}
