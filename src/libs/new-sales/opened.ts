import { chunk } from 'es-toolkit';
import { salesApi } from '#domain/api/sales';
import { MAX_SALES_OPENED_AT_ONCE } from '#domain/limits';
import type { SaleCard } from '#domain/sale';
import { newUntil } from '#domain/sale-state';
import { callApi } from '../../services/api.service';
import { serverNow } from '../clock/server-clock';
import { defineWrite } from '../outbox/outbox';
import { patchCached } from '../queries/cached-records';
import { currentUser } from '../session/session';
import { defineStored } from '../storage/stored-value';

/** What a card and a pin both know. */
export type Openable = Pick<SaleCard, 'id' | 'createdAt' | 'opened'>;

type Published = Pick<SaleCard, 'id' | 'createdAt'>;

interface Note {
  /** `seen` comes from "Mark all seen", and `undone` from its Undo. */
  state: 'opened' | 'seen' | 'undone';
  /** When the sale stops being new anyway, and the note can go. */
  until: number;
}

type Notes = Record<string, Note>;

interface OpenedChange {
  saleIds: string[];
  opened: boolean;
}

const isCurrent = (note: Note) => serverNow() < note.until;
const clearsMarker = (note: Note) => note.state !== 'undone';

/**
 * What this person did on this device, by sale. It outranks the server's
 * flag, so no stale reply can bring a marker back.
 */
export const openedNotes = defineStored<Notes>({
  name: 'opened',
  version: 1,
  scope: 'account',
  initial: {},
  adopt(guests, own) {
    const cleared = keepNotes(guests, clearsMarker);
    void tellServer({ saleIds: Object.keys(cleared), opened: true });
    return { ...own, ...cleared };
  },
});

const openedWrites = defineWrite<OpenedChange>({
  kind: 'opened',
  expendable: true,
  async send({ saleIds, opened }) {
    if (opened) {
      await callApi(salesApi.markOpened, { body: { saleIds } });
    } else {
      await callApi(salesApi.unmarkOpened, { query: {}, body: { saleIds } });
      patchCached<Openable>(saleIds, { opened });
      await dropUndoneNotes(saleIds);
    }
  },
  async onFailed({ saleIds, opened }, failure) {
    // A sale is new for longer than the outbox keeps a write.
    if (failure.code === 'expired') {
      const standing = keepNotes(
        openedNotes.get(),
        note => isCurrent(note) && clearsMarker(note) === opened,
      );
      await tellServer({
        saleIds: saleIds.filter(id => id in standing),
        opened,
      });
    }
  },
});

export function isOpened(sale: Openable, notes = openedNotes.get()): boolean {
  const note = notes[sale.id];
  return note ? clearsMarker(note) : sale.opened;
}

export async function markOpened(sale: Published): Promise<void> {
  if (openedNotes.get()[sale.id]?.state !== 'opened') {
    await takeNote([sale], 'opened');
  }
}

export const markSeen = (sales: Published[]) => takeNote(sales, 'seen');

/** A sale that has really been opened since stays opened. */
export function undoSeen(sales: Published[]): Promise<void> {
  const notes = openedNotes.get();
  return takeNote(
    sales.filter(sale => notes[sale.id]?.state === 'seen'),
    'undone',
  );
}

/** Takes in what the account did on another device. */
export function hearOpenedElsewhere({ saleIds, opened }: OpenedChange): void {
  const notes = openedNotes.get();
  const unknownHere = saleIds.filter(
    id => !notes[id] || notes[id].state === 'undone',
  );
  if (unknownHere.length > 0) {
    patchCached<Openable>(unknownHere, { opened });
  }
}

async function takeNote(
  sales: Published[],
  state: Note['state'],
): Promise<void> {
  const taken = keepNotes(
    Object.fromEntries(
      sales.map(({ id, createdAt }) => [
        id,
        { state, until: newUntil(Date.parse(createdAt)) },
      ]),
    ),
    isCurrent,
  );
  await Promise.all([
    openedNotes.update(notes => ({ ...keepNotes(notes, isCurrent), ...taken })),
    tellServer({ saleIds: Object.keys(taken), opened: state !== 'undone' }),
  ]);
}

async function tellServer({ saleIds, opened }: OpenedChange): Promise<void> {
  if (currentUser()) {
    const batches = chunk(saleIds, MAX_SALES_OPENED_AT_ONCE);
    await Promise.all(
      batches.map(batch => openedWrites.enqueue({ saleIds: batch, opened })),
    );
  }
}

/** Hands these sales back to the server's flag, which other devices also set. */
function dropUndoneNotes(saleIds: string[]): Promise<void> {
  const settled = new Set(saleIds);
  return openedNotes.update(notes =>
    keepNotes(notes, (note, id) => clearsMarker(note) || !settled.has(id)),
  );
}

function keepNotes(
  notes: Notes,
  keep: (note: Note, saleId: string) => boolean,
): Notes {
  return Object.fromEntries(
    Object.entries(notes).filter(([saleId, note]) => keep(note, saleId)),
  );
}
