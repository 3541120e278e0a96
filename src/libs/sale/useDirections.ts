import { useMutation } from '@tanstack/react-query';
import { delay } from 'es-toolkit';
import { salesApi } from '#domain/api/sales';
import type { SaleCard } from '#domain/sale';
import { hasEnded } from '#domain/sale-state';
import {
  addressOf,
  destinationOf,
  findTripWarnings,
  type TripWarning,
} from '#domain/trip';
import { SECOND_MS } from '#domain/units';
import { ApiError } from '../../services/api-error';
import { openDirections } from '../../services/directions.service';
import { serverNow } from '../clock/server-clock';
import { askToConfirm } from '../feedback/confirm';
import { showToast } from '../feedback/toast';
import { isOnline } from '../hooks/useOnline';
import { t } from '../i18n/i18n';
import { apiQuery } from '../queries/api-queries';
import { queryClient } from '../queries/query-client';
import { formatDuration } from '../utils/format.utils';
import { liveHoursLine } from '../utils/hours.utils';
import { formatBlock } from '../utils/time.utils';
import { copyAddress } from './sharing';

/** A shopper with a weak signal waits this long, then sets off on what is known. */
const RECHECK_PATIENCE_MS = 2 * SECOND_MS;

interface Trip {
  seen: SaleCard;
  driveSeconds: number;
}

/** Null if the sale is gone. */
async function recheck(seen: SaleCard): Promise<SaleCard | null> {
  if (!isOnline()) {
    return seen;
  }
  const query = apiQuery(salesApi.getSale, { params: { id: seen.id } });
  try {
    return await Promise.race([
      queryClient.fetchQuery({ ...query, retry: false }),
      delay(RECHECK_PATIENCE_MS).then(() => seen),
    ]);
  } catch (error) {
    return error instanceof ApiError && error.status === 404 ? null : seen;
  }
}

async function acceptsWarnings(
  { seen, driveSeconds }: Trip,
  sale: SaleCard,
  address: string,
) {
  const now = serverNow();
  const arrival = now + driveSeconds * SECOND_MS;
  const warnings = findTripWarnings(seen, sale, { now, arrival });
  const [gravest] = warnings;
  if (!gravest) {
    return true;
  }

  const hours = liveHoursLine(sale, now).text;
  const duration = formatDuration(driveSeconds);
  const details: Record<TripWarning, string> = {
    newPlace: t('sale.directions.nowAt', { address }),
    newDates: sale.dates.map(formatBlock).join('\n'),
    closedNow: hours,
    closesBeforeArrival: t('sale.directions.driveTakes', { hours, duration }),
  };
  return askToConfirm({
    title: t(`sale.directions.warnings.${gravest}`),
    message: warnings.map(warning => details[warning]).join('\n'),
    confirmLabel: t('sale.directions.go'),
    cancelLabel: t('sale.directions.stay'),
  });
}

async function offerToCopy(address: string) {
  const wantsCopy = await askToConfirm({
    title: t('sale.directions.noMapsApp'),
    message: address,
    confirmLabel: t('sale.where.copy'),
  });
  if (wantsCopy) {
    await copyAddress(address);
  }
}

async function setOff(trip: Trip) {
  const sale = await recheck(trip.seen);
  if (!sale) {
    return showToast(t('sale.directions.gone'));
  }
  if (hasEnded(sale, serverNow())) {
    return showToast(t('sale.directions.ended'));
  }
  const destination = destinationOf(sale);
  const address = addressOf(sale);
  if (!destination || !address) {
    return showToast(t('sale.directions.withdrawn'));
  }
  const isGoing = await acceptsWarnings(trip, sale, address);
  if (isGoing && !(await openDirections(destination))) {
    await offerToCopy(address);
  }
}

/** Rechecks a sale, warns of a wasted drive, then opens the maps app. */
export function useDirections() {
  const { mutate, isPending } = useMutation({ mutationFn: setOff, gcTime: 0 });
  return {
    startTrip: (seen: SaleCard, driveSeconds = 0) =>
      mutate({ seen, driveSeconds }),
    isChecking: isPending,
  };
}
