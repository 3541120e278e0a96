import { useEffect, useMemo } from 'react';
import { salesApi } from '#domain/api/sales';
import { MAX_WATCHED_SALES } from '#domain/api/socket';
import { saleCardSchema, type SaleCard } from '#domain/sale';
import { hasEnded, withLaterCard } from '#domain/sale-state';
import { SECOND_MS } from '#domain/units';
import { ApiError } from '../../services/api-error';
import { sendFrame } from '../../services/socket.service';
import type { OpenedSale } from '../../types/sale.types';
import { useFromNow } from '../clock/useNow';
import { useFrame } from '../hooks/useFrame';
import { refreshCalls, useApiQuery } from '../queries/api-queries';
import { findCached } from '../queries/cached-records';

/** Asks again this often while the server has yet to agree that a reveal is due. */
const REVEAL_RETRY_MS = 2 * SECOND_MS;

/** One entry for each detail in the stack, which may hold a sale twice. */
const watches = new Set<{ saleId: string }>();

function sendWatches() {
  const latest = [...watches].slice(-MAX_WATCHED_SALES);
  sendFrame({ type: 'sales:watch', saleIds: latest.map(each => each.saleId) });
}

function useLiveChanges(saleId: string) {
  useEffect(() => {
    const watch = { saleId };
    watches.add(watch);
    sendWatches();
    return () => {
      watches.delete(watch);
      sendWatches();
    };
  }, [saleId]);

  function refresh(frame: { saleId: string }) {
    if (frame.saleId === saleId) {
      void refreshCalls(salesApi.getSale);
    }
  }
  useFrame('sale:changed', refresh);
  useFrame('address:shared', refresh);
}

const awaitsReveal = (sale: SaleCard, now: number) =>
  sale.addressBlurred &&
  sale.revealAt !== null &&
  Date.parse(sale.revealAt) <= now &&
  !hasEnded(sale, now);

/** A sale that stays current. Until it loads, any cached card stands in. */
export function useSale(saleId: string) {
  const { data, error, fetchStatus, isFetchedAfterMount, refetch } =
    useApiQuery(salesApi.getSale, { params: { id: saleId } });
  useLiveChanges(saleId);

  const isGone = error instanceof ApiError && error.status === 404;
  const isFresh = isFetchedAfterMount && !error && data !== undefined;
  const isConfirmed = isFresh || isGone;
  const sale = useMemo((): OpenedSale | undefined => {
    const card = isConfirmed ? undefined : findCached(saleCardSchema, saleId);
    return data && card ? withLaterCard(data, card) : (data ?? card);
  }, [data, isConfirmed, saleId]);

  // The socket tells of a reveal too, but a weak signal drops it first.
  const isRevealDue = useFromNow(now => sale && awaitsReveal(sale, now));
  useEffect(() => {
    if (isRevealDue) {
      const ask = () => refetch({ cancelRefetch: false });
      const timer = setInterval(ask, REVEAL_RETRY_MS);
      void ask();
      return () => clearInterval(timer);
    }
  }, [isRevealDue, refetch]);

  return { data: sale, error, fetchStatus, refetch };
}
