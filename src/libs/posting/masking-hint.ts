import { maskContacts } from '#domain/contact-masking';
import { t } from '../i18n/i18n';

/** A warning for under a field whose text the server is going to mask. */
export const maskingHint = (text: string) =>
  maskContacts(text).masked ? t('posting.willBeMasked') : undefined;
