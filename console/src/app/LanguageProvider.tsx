import { useQuery } from '@tanstack/react-query';
import { type ReactNode, useLayoutEffect } from 'react';
import { browserLanguage, LanguageContext } from '../lib/i18n';
import { sessionQuery } from '../lib/session';

/** The staff member's own language, or the browser's until somebody signs in. */
export function LanguageProvider({
  children,
}: {
  children: ReactNode;
}): React.JSX.Element {
  const language =
    useQuery(sessionQuery).data?.staff.language ?? browserLanguage();
  useLayoutEffect(() => {
    document.documentElement.lang = language;
  }, [language]);
  return <LanguageContext value={language}>{children}</LanguageContext>;
}
