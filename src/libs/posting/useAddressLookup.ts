import { keepPreviousData } from '@tanstack/react-query';
import { useEffect } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { addressKey, marksAddress, pinAfterLookup } from '#domain/address-pin';
import { geoApi, type TypedAddress } from '#domain/api/geo';
import { ApiError } from '../../services/api-error';
import { useDebounced } from '../hooks/useDebounced';
import { useOnline } from '../hooks/useOnline';
import { useApiQuery } from '../queries/api-queries';
import type { SaleValues } from './sale-values';

const TYPING_PAUSE_MS = 400;
const SUGGESTIONS_SHOWN = 3;

export interface AddressLookup {
  status:
    | 'incomplete'
    | 'searching'
    | 'offline'
    | 'refused'
    | 'failed'
    | 'unconfirmed'
    | 'settled';
  /** What the server has against the postal code. */
  refusal?: string;
  /** The geocoder placed the pin for another address, and none is on its way. */
  isPinOutdated: boolean;
  retry: () => void;
}

function useAddressAtRest(values: TypedAddress) {
  const postalCode = useDebounced(values.postalCode.trim(), TYPING_PAUSE_MS);
  const street = useDebounced(values.street.trim(), TYPING_PAUSE_MS);
  return { postalCode, street };
}

/** Geocodes the address as the seller finishes it, and keeps the pin in step. */
export function useAddressLookup(
  form: UseFormReturn<SaleValues>,
  values: SaleValues,
): AddressLookup {
  const { pin } = values;
  const isOnline = useOnline();
  const body = useAddressAtRest(values);
  const isComplete = Boolean(values.postalCode.trim() && values.street.trim());
  const isAtRest = addressKey(body) === addressKey(values);
  const isPinned = marksAddress(pin, values);
  const wantsAnswer = isComplete && isAtRest && !(isPinned && pin?.locality);

  const query = useApiQuery(geoApi.geocode, { body }, { enabled: wantsAnswer });
  const place = wantsAnswer ? query.data : undefined;
  const error = wantsAnswer && !query.isFetching ? query.error : null;
  const refusal =
    error instanceof ApiError ? error.fields?.postalCode : undefined;

  const { postalCode, street } = body;
  useEffect(() => {
    if (place) {
      form.setValue(
        'pin',
        pinAfterLookup(form.getValues('pin'), { postalCode, street }, place),
      );
    }
  }, [form, place, postalCode, street]);

  function findStatus(): AddressLookup['status'] {
    if (!isComplete) {
      return 'incomplete';
    }
    if (isPinned) {
      return pin?.isConfirmed ? 'settled' : 'unconfirmed';
    }
    if (isOnline && !error) {
      return 'searching';
    }
    if (refusal) {
      return 'refused';
    }
    // With no answer to be had, the seller's own pin is enough.
    if (pin && pin.placedBy !== 'geocoder') {
      return 'unconfirmed';
    }
    return isOnline ? 'failed' : 'offline';
  }

  const status = findStatus();
  const isPinOutdated =
    pin?.placedBy === 'geocoder' && !isPinned && status !== 'searching';
  return { status, refusal, isPinOutdated, retry: query.refetch };
}

/** Completions of a street line that does not yet name a house. */
export function useStreetSuggestions(
  values: Pick<SaleValues, 'postalCode' | 'street' | 'pin'>,
): string[] {
  const body = useAddressAtRest(values);
  const isFound = marksAddress(values.pin, values) && values.pin?.isConfirmed;
  const enabled = Boolean(body.postalCode && body.street) && !isFound;
  const { data } = useApiQuery(
    geoApi.suggestStreets,
    { body },
    { enabled, retry: false, placeholderData: keepPreviousData },
  );
  const streets = enabled ? (data?.results ?? []) : [];
  const isTypedOut = streets.some(
    street => addressKey({ ...values, street }) === addressKey(values),
  );
  return isTypedOut ? [] : streets.slice(0, SUGGESTIONS_SHOWN);
}
