import { useLocales } from 'expo-localization';
import { useEffect, useState } from 'react';
import { I18nextProvider } from 'react-i18next';

import { useFirebase, useSession } from '../../api/index.js';
import { createI18n, LANGUAGES } from '../../i18n/createI18n.js';

/** Follows the profile's language, and the device's until there is a profile. */
export function LanguageProvider({ children }) {
  const { auth } = useFirebase();
  const { profile } = useSession();
  const deviceLanguages = useLocales().map((locale) => locale.languageCode);
  const language =
    [profile?.language, ...deviceLanguages].find((code) => LANGUAGES.includes(code)) ?? 'en';
  const [i18n] = useState(() => createI18n(language));

  useEffect(() => {
    if (i18n.language !== language) i18n.changeLanguage(language);
    setEmailLanguage(auth, language);
  }, [auth, i18n, language]);

  return <I18nextProvider i18n={i18n}>{children}</I18nextProvider>;
}

function setEmailLanguage(auth, language) {
  auth.languageCode = language;
}
