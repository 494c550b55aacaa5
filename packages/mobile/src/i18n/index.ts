// Every word that the app shows, one file an area.

import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { alerts } from './en/alerts';
import { auth } from './en/auth';
import { bind } from './en/bind';
import { common } from './en/common';
import { control } from './en/control';
import { find } from './en/find';
import { geofences } from './en/geofences';
import { home } from './en/home';
import { me } from './en/me';
import { proximity } from './en/proximity';
import { security } from './en/security';
import { swap } from './en/swap';
import { system } from './en/system';
import { titles } from './en/titles';
import { trips } from './en/trips';
import { units } from './en/units';
import { vehicles } from './en/vehicles';

const en = {
  translation: {
    alerts,
    auth,
    bind,
    common,
    control,
    find,
    geofences,
    home,
    me,
    proximity,
    security,
    swap,
    system,
    titles,
    trips,
    units,
    vehicles,
  },
};

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: typeof en;
  }
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: 'en',
  resources: { en },
  // React Native draws text as text.
  interpolation: { escapeValue: false },
});
