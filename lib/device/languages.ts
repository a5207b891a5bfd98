import { getLocales } from 'expo-localization';

export const languages = () => getLocales().flatMap((locale) => locale.languageCode ?? []);
