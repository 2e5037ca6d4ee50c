import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { account } from './locales/en/account';
import { authoring } from './locales/en/authoring';
import { common } from './locales/en/common';
import { errors } from './locales/en/errors';
import { invites } from './locales/en/invites';
import { join } from './locales/en/join';
import { notifications } from './locales/en/notifications';
import { stretches } from './locales/en/stretches';
import { team } from './locales/en/team';
import { walk } from './locales/en/walk';

export const i18n = createInstance();

i18n.use(initReactI18next).init({
  lng: 'en',
  defaultNS: 'common',
  initAsync: false,
  // Each file of a feature holds one namespace per screen.
  resources: {
    en: {
      common,
      errors,
      notifications,
      ...account,
      ...authoring,
      ...invites,
      ...join,
      ...stretches,
      ...team,
      ...walk,
    },
  },
  // React Native renders strings as text, so HTML escaping would only corrupt names.
  interpolation: { escapeValue: false },
});
