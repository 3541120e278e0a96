import { CLOSE_UNAUTHENTICATED } from '#domain/api/socket';
import { findMember } from '../features/accounts/sessions';
import type { Context } from '../platform/context';
import type { Member } from '../policy/viewer';
import type { Connection } from './connection';

/** This process's open sockets, and the work under way for them. */
export class Hub {
  private readonly connections = new Set<Connection>();
  private readonly byUser = new Map<string, Connection[]>();
  private readonly tasks = new Set<Promise<unknown>>();

  constructor(readonly context: Context) {}

  all(): Connection[] {
    return [...this.connections];
  }

  of(...userIds: string[]): Connection[] {
    return userIds.flatMap(userId => this.byUser.get(userId) ?? []);
  }

  add(connection: Connection) {
    this.connections.add(connection);
  }

  remove(connection: Connection) {
    this.signOut(connection);
    this.connections.delete(connection);
  }

  /** Reads the socket's session afresh, and closes it if that has ended. */
  async identify(connection: Connection): Promise<Member | null> {
    const { token } = connection;
    if (token === undefined) {
      return null;
    }
    const member = await findMember(this.context, token);
    if (token !== connection.token || !this.connections.has(connection)) {
      return null;
    }
    this.signOut(connection);
    if (member) {
      connection.member = member;
      this.byUser.set(member.id, [...this.of(member.id), connection]);
    } else {
      connection.socket.close(CLOSE_UNAUTHENTICATED);
    }
    return member;
  }

  /** Logs a failure of the task, and makes `settled` wait for it. */
  async track(task: Promise<unknown>) {
    this.tasks.add(task);
    try {
      await task;
    } catch (err) {
      this.context.log.error({ err }, 'Work for a socket failed');
    } finally {
      this.tasks.delete(task);
    }
  }

  async settled() {
    await Promise.allSettled(this.tasks);
  }

  private signOut(connection: Connection) {
    const userId = connection.member?.id;
    if (!userId) {
      return;
    }
    connection.member = undefined;
    const others = this.of(userId).filter(other => other !== connection);
    if (others.length > 0) {
      this.byUser.set(userId, others);
    } else {
      this.byUser.delete(userId);
    }
  }
}
