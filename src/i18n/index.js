// Must precede i18next: Hermes has no Intl.PluralRules.
import 'intl-pluralrules';

import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import agenda from './en/agenda.json';
import auth from './en/auth.json';
import chat from './en/chat.json';
import common from './en/common.json';
import expo from './en/expo.json';
import home from './en/home.json';
import imports from './en/imports.json';
import leads from './en/leads.json';
import live from './en/live.json';
import me from './en/me.json';
import networking from './en/networking.json';
import notifications from './en/notifications.json';
import organizer from './en/organizer.json';
import passkeys from './en/passkeys.json';

const areas = {
  agenda,
  auth,
  chat,
  common,
  expo,
  home,
  imports,
  leads,
  live,
  me,
  networking,
  notifications,
  organizer,
  passkeys,
};

// Each area words the server error codes that it owns; together they form `errors.<code>`.
const errors = Object.assign(
  {},
  ...Object.values(areas).map(area => area.errors),
);

export const i18n = createInstance();

i18n.use(initReactI18next).init({
  lng: 'en',
  resources: { en: { translation: { ...areas, errors } } },
  initAsync: false,
  // React Native renders text, not HTML.
  interpolation: { escapeValue: false },
});
