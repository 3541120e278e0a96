import { t } from '../i18n/i18n';

const CLAUSE_BREAK = /(\s*[\n.,;!·]\s*)/;

/** What a seller can add to the notes with a tap. */
export function pricingPhrases(): string[] {
  return Object.values(t('sale.pricingPhrases', { returnObjects: true }));
}

/**
 * Cuts notes into runs that join up to the same text. A phrase counts only as a
 * clause of its own: "not cash only" must not stand out as "cash only".
 */
export function splitAtPhrases(notes: string) {
  const phrases = pricingPhrases().map(phrase => phrase.toLowerCase());
  return notes
    .split(CLAUSE_BREAK)
    .map(text => ({ text, isPhrase: phrases.includes(text.toLowerCase()) }));
}
