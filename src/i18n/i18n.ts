// Hermes has no Intl.PluralRules, which the Hebrew dual needs.
import 'intl-pluralrules';

import { createInstance } from 'i18next';

import { common } from './he/common';
import { lookup } from './he/lookup';
import { report } from './he/report';
import { settings } from './he/settings';
import { vehicles } from './he/vehicles';

const translation = { ...common, ...lookup, ...report, ...vehicles, ...settings };

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof translation };
  }
}

export const i18n = createInstance();

// Ready on import, because the background task and the widget run with no React tree.
void i18n.init({
  lng: 'he',
  resources: { he: { translation } },
  initAsync: false,
  interpolation: { escapeValue: false },
});

/** Join a user's own text to the result, and never pass it in: it may hold `{{` or `$t(`. */
export const { t } = i18n;
