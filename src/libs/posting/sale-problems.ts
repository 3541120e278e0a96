import { SALE_DATES } from '#domain/limits';
import { findDateProblems, toSpan, type DateBlock } from '#domain/sale-dates';
import { saleFieldsSchema } from '#domain/sale-input';
import { mentionsAddress } from '#domain/street';
import { instantOf } from '#domain/wall-clock';
import { t } from '../i18n/i18n';
import { formatDay } from '../utils/time.utils';
import { checkText, type Problem } from './problem';
import { revealAtOf, zoneOf, type SaleValues } from './sale-values';
import type { AddressLookup } from './useAddressLookup';

interface Setting {
  now: number;
  /** The published sale that is being edited. */
  original?: SaleValues;
  lookup: AddressLookup;
}

/** All that keeps a sale from being published, in the order of the form. */
export function findSaleProblems(
  values: SaleValues,
  setting: Setting,
): Problem[] {
  return [
    ...checkPublicText('title', values),
    ...checkCategories(values),
    ...checkPublicText('pricingNotes', values),
    ...checkDates(values, setting),
    ...checkLength('postalCode', values),
    ...checkLength('street', values),
    ...checkPin(setting.lookup),
    ...checkReveal(values, setting),
  ];
}

function checkLength(
  field: 'title' | 'pricingNotes' | 'postalCode' | 'street',
  values: SaleValues,
) {
  const reasons = t(`posting.reasons.${field}`, { returnObjects: true });
  return checkText(
    field,
    saleFieldsSchema.shape[field],
    values[field],
    reasons,
  );
}

function checkPublicText(
  field: 'title' | 'pricingNotes',
  values: SaleValues,
): Problem[] {
  if (values.addressBlurred && mentionsAddress(values[field], values.street)) {
    const reason = t(`posting.reasons.addressIn.${field}`);
    return [
      { field, kind: 'wrong', reason, message: t('posting.what.givesAddress') },
    ];
  }
  return checkLength(field, values);
}

function checkCategories({ categories }: SaleValues): Problem[] {
  const reason = t('posting.reasons.categories');
  const message = t('posting.what.categoryNeeded');
  return categories.length > 0
    ? []
    : [{ field: 'categories', kind: 'missing', reason, message }];
}

function checkDates(values: SaleValues, { now, original }: Setting): Problem[] {
  const { dates } = values;
  if (dates.length === 0) {
    const reason = t('posting.reasons.noDates');
    return [
      {
        field: 'dates',
        kind: 'missing',
        reason,
        message: t('posting.when.needed'),
      },
    ];
  }

  const timeZone = zoneOf(values);
  const spanOf = (block: DateBlock) => toSpan(block, timeZone);
  const settled = original?.dates.map(spanOf) ?? [];
  const days = dates.map(block => formatDay(block.start));
  const faults = findDateProblems(dates.map(spanOf), {
    now,
    timeZone,
    settled,
  });
  return faults.map(({ index, field, rule }) => ({
    field: `dates.${index}.${field}`,
    kind: 'wrong',
    reason: t('posting.reasons.hours', { day: days[index] ?? '' }),
    message: t(`posting.when.rules.${rule}`, SALE_DATES),
  }));
}

function checkPin({ status, refusal }: AddressLookup): Problem[] {
  switch (status) {
    case 'refused':
      return [
        {
          field: 'postalCode',
          kind: 'wrong',
          reason: t('posting.reasons.postalCode.wrong'),
          message: refusal,
        },
      ];
    case 'failed':
      return [
        {
          field: 'pin',
          kind: 'wrong',
          reason: t('posting.reasons.lookupFailed'),
        },
      ];
    case 'searching':
      return [
        {
          field: 'pin',
          kind: 'pending',
          reason: t('posting.reasons.lookingUp'),
        },
      ];
    case 'unconfirmed':
      return [
        { field: 'pin', kind: 'missing', reason: t('posting.reasons.pin') },
      ];
    default:
      return [];
  }
}

/** A reveal in the past would publish an address that looks blurred in the form. */
function checkReveal(values: SaleValues, { now }: Setting): Problem[] {
  const revealAt = values.addressBlurred && revealAtOf(values);
  if (!revealAt || instantOf(revealAt, zoneOf(values)) > now) {
    return [];
  }
  const reason = t('posting.reasons.reveal');
  return [
    {
      field: 'reveal',
      kind: 'wrong',
      reason,
      message: t('posting.privacy.passed'),
    },
  ];
}
