import { dialLink } from '@callmark/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from './useDevice';

interface Link {
  /** `failure` is what to say when nothing on the phone takes the link. */
  follow: (opening: Promise<boolean>, failure: string) => Promise<void>;
  call: (phone: string) => Promise<void>;
  error: string | null;
}

/** Opens something outside the app. */
export function useLink(): Link {
  const { t } = useTranslation();
  const { links } = useDevice();
  const [error, setError] = useState<string | null>(null);
  const follow: Link['follow'] = async (opening, failure) =>
    setError((await opening) ? null : failure);
  return {
    error,
    follow,
    call: phone =>
      follow(links.open(dialLink(phone)), t('common.contact.noDialler')),
  };
}
