import { itemFieldsSchema } from '#domain/item-input';
import { parsePostalCode } from '#domain/postal-code';
import { isStartOfPrice, parsePrice, priceTextSchema } from '#domain/price';
import { mentionsAddress } from '#domain/street';
import { t } from '../i18n/i18n';
import { checkText, type Problem } from '../posting/problem';
import type { ItemValues } from './item-values';

interface Setting {
  /** A published item already has a place. */
  isEdit: boolean;
  /** The seller's addresses, as far as they are known. */
  ownStreets: string[];
  /** Unknown until the server has once been reached. */
  country?: string;
}

const TEXT_REASONS = {
  title: 'posting.reasons.title',
  pickupNotes: 'market.form.reasons.pickupNotes',
} as const;

/** All that keeps an item from being published, in the order of the form. */
export function findItemProblems(
  values: ItemValues,
  setting: Setting,
): Problem[] {
  return [
    ...checkPublicText('title', values, setting),
    ...checkPrice(values),
    ...checkChosen('category', values),
    ...checkChosen('condition', values),
    ...checkPlace(values, setting),
    ...checkPublicText('pickupNotes', values, setting),
  ];
}

function checkPublicText(
  field: keyof typeof TEXT_REASONS,
  values: ItemValues,
  { ownStreets }: Setting,
): Problem[] {
  const text = values[field];
  if (ownStreets.some(street => mentionsAddress(text, street))) {
    const reason = t('market.form.reasons.address');
    const message = t('market.form.givesAddress');
    return [{ field, kind: 'wrong', reason, message }];
  }
  const reasons = t(TEXT_REASONS[field], { returnObjects: true });
  return checkText(field, itemFieldsSchema.shape[field], text, reasons);
}

/** A price that is only begun counts as none, so that typing it is not scolded. */
function checkPrice({ price }: ItemValues): Problem[] {
  const isBegun = parsePrice(price) === null && isStartOfPrice(price);
  const reasons = t('market.form.reasons.price', { returnObjects: true });
  return checkText('price', priceTextSchema, isBegun ? '' : price, reasons);
}

function checkChosen(
  field: 'category' | 'condition',
  values: ItemValues,
): Problem[] {
  const reason = t(`market.form.reasons.${field}`);
  const message = t(`market.form.needed.${field}`);
  return values[field] ? [] : [{ field, kind: 'missing', reason, message }];
}

function checkPlace(
  { saleId, point, postalCode }: ItemValues,
  { isEdit, country }: Setting,
): Problem[] {
  const isTyped = postalCode.trim() !== '';
  const isCode = !country || parsePostalCode(postalCode, country) !== null;
  if (saleId || point || (isTyped ? isCode : isEdit)) {
    return [];
  }
  // Never `wrong`, which would scold a code that is still being typed.
  return [
    {
      field: 'postalCode',
      kind: 'missing',
      reason: t(`posting.reasons.postalCode.${isTyped ? 'wrong' : 'missing'}`),
      message: t('market.form.needed.place'),
    },
  ];
}
