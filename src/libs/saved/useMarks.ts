import { uniqBy } from 'es-toolkit';
import { useCallback, useMemo } from 'react';
import type { SaleCard } from '#domain/sale';
import { showToast } from '../feedback/toast';
import { useQueuedFor } from '../outbox/useQueuedFor';
import { useRequireAccount } from '../session/useRequireAccount';
import { describeError } from '../utils/error.utils';
import { useStore } from '../utils/store.utils';
import { visits, type Marks } from './marks';

/** One mark: the latest tap if it is still unsent, or else the server's word. */
export function useMark<Target extends { id: string }>(
  marks: Marks<Target>,
  target: Target,
  isOnAtServer: boolean,
) {
  const requireAccount = useRequireAccount();
  const isOn = useQueuedFor(marks, target.id)?.isOn ?? isOnAtServer;

  async function toggle() {
    if (await requireAccount()) {
      await marks
        .enqueue({ target, isOn: !isOn })
        .catch(error => showToast(describeError(error)));
    }
  }

  return { isOn, toggle };
}

/** The latest unsent tap on each target, by its id. */
function useUnsent<Target extends { id: string }>(marks: Marks<Target>) {
  const writes = useStore(marks);
  return useMemo(
    () => new Map(writes.map(({ payload }) => [payload.target.id, payload])),
    [writes],
  );
}

export function useIsVisited() {
  const unsent = useUnsent(visits);
  return useCallback(
    (sale: Pick<SaleCard, 'id' | 'visited'>) =>
      unsent.get(sale.id)?.isOn ?? sale.visited,
    [unsent],
  );
}

/** The server's list of what is marked, as the unsent taps will leave it. */
export function useMarkedList<Target extends { id: string }>(
  marks: Marks<Target>,
  listed: Target[] | undefined,
): Target[] | undefined {
  const unsent = useUnsent(marks);
  return useMemo(() => {
    const tapped = [...unsent.values()].map(mark => mark.target).reverse();
    const marked = uniqBy(
      [...tapped, ...(listed ?? [])],
      target => target.id,
    ).filter(target => unsent.get(target.id)?.isOn ?? true);
    return listed || marked.length > 0 ? marked : undefined;
  }, [listed, unsent]);
}
