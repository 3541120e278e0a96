import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { account } from './en/account';
import { chat } from './en/chat';
import { common } from './en/common';
import { map } from './en/map';
import { market } from './en/market';
import { onboarding } from './en/onboarding';
import { posting } from './en/posting';
import { safety } from './en/safety';
import { sale } from './en/sale';

const translation = {
  account,
  chat,
  common,
  map,
  market,
  onboarding,
  posting,
  safety,
  sale,
};

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof translation };
  }
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  // Hermes has no Intl.PluralRules. i18next then falls back to one/other,
  // which is right for English; another language needs a polyfill.
  lng: 'en',
  resources: { en: { translation } },
  initAsync: false,
  // Strings end up in Text nodes, never in markup.
  interpolation: { escapeValue: false },
});

/** For wording outside components, which use `useTranslation`. */
export const { t } = i18n;
