import { getLocales } from 'expo-localization';

import { setLocale } from '@/i18n';

import { tracker } from './tracking';

setLocale(getLocales()[0].languageTag);
void tracker.start();
