import { v4 as uuid } from 'uuid';
import type { Failure } from '../../services/api-error';
import { showToast } from '../feedback/toast';
import { t } from '../i18n/i18n';
import { defineWrite, type Writes } from '../outbox/outbox';
import { defineStored, type StoredValue } from '../storage/stored-value';
import type { PostValues } from './draft';
import { defineDrafts, type Drafts } from './draft-store';
import { sendDraft, type Publisher } from './send-draft';

interface Sent {
  id: string;
  postId: string;
}

export interface Posts<Values> {
  kind: 'sale' | 'item';
  maxPhotos: number;
  drafts: Drafts<Values>;
  /** The ids of the drafts that are waiting to be sent. */
  queue: Writes<string>;
  /** Tells a form that its draft went out, even after a restart in mid-send. */
  lastSent: StoredValue<Sent | null>;
  /** Takes a waiting post out of the outbox, to be edited. */
  takeBack: (id: string) => Promise<void>;
  discard: (id: string) => Promise<void>;
}

type Definition<Values, Body> = Publisher<Values, Body> &
  Pick<Posts<Values>, 'kind' | 'maxPhotos'>;

/**
 * One kind of post on its way from a draft to the server. The outbox holds only
 * the draft's id: the draft stays until the server has confirmed the post, so no
 * failure can lose it. Define it at module level, and import it at start-up.
 */
export function definePosts<Values extends PostValues, Body extends object>(
  definition: Definition<Values, Body>,
): Posts<Values> {
  const { kind, maxPhotos } = definition;
  const drafts = defineDrafts<Values>(kind);

  const lastSent = defineStored<Sent | null>({
    name: `${kind}-last-sent`,
    version: 1,
    scope: 'account',
    initial: null,
  });

  const queue = defineWrite<string>({
    kind,
    onFailed: returnAsDraft,
    async send(id, { saveProgress }) {
      const draft = drafts.find(id);
      if (!draft) {
        return;
      }
      await sendDraft(draft, drafts, definition, () => saveProgress(id));
      await lastSent.set({ id, postId: draft.postId });
      await drafts.remove(id);
      showToast(
        t(
          draft.original ? 'posting.changesSaved' : `posting.${kind}.published`,
        ),
      );
    },
  });

  function returnAsDraft(id: string, { code, message, fields = {} }: Failure) {
    showToast(t(`posting.${kind}.returned`));
    if (code === 'id_taken') {
      const setback = t('posting.deletedSince');
      return drafts.revise(id, () => ({ postId: uuid(), setback }));
    }
    const refusal = Object.values(fields)[0] ?? message;
    const setback = code === 'expired' ? t('posting.expired') : refusal;
    return drafts.revise(id, () => ({ mayExist: true, setback }));
  }

  async function takeBack(id: string) {
    await drafts.revise(id, () => ({ mayExist: true }));
    await queue.discard(id);
  }

  async function discard(id: string) {
    await queue.discard(id);
    await drafts.remove(id);
  }

  return { kind, maxPhotos, drafts, queue, lastSent, takeBack, discard };
}
