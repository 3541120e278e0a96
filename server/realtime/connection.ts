import type { Area } from '#domain/api/parameters';
import type { ServerFrame } from '#domain/api/socket';
import { MEGABYTE } from '#domain/units';
import { randomUUID } from 'node:crypto';
import { WebSocket } from 'ws';
import type { Member } from '../policy/viewer';

const MAX_UNREAD_BYTES = MEGABYTE;

/** One client's socket, and what it has asked to hear. */
export class Connection {
  readonly id = randomUUID();
  token?: string;
  member?: Member;
  area?: Area;
  saleIds: string[] = [];
  private pushed: Promise<unknown> = Promise.resolve();

  constructor(readonly socket: WebSocket) {}

  get isOpen() {
    return this.socket.readyState === WebSocket.OPEN;
  }

  send(frame: ServerFrame) {
    if (this.socket.bufferedAmount > MAX_UNREAD_BYTES) {
      this.socket.terminate();
    } else if (this.isOpen) {
      this.socket.send(JSON.stringify(frame));
    }
  }

  /** Sends frames built for this user, after those asked for earlier. */
  async push(build: (member: Member) => Promise<ServerFrame[]>) {
    const { member } = this;
    if (!member) {
      return;
    }
    const earlier = this.pushed;
    const sent = Promise.all([build(member), earlier]).then(([frames]) => {
      if (this.member?.id === member.id) {
        frames.forEach(frame => this.send(frame));
      }
    });
    this.pushed = sent.catch(() => earlier);
    await sent;
  }
}
