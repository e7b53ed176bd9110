import { getStateFromPath } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { Linking } from 'react-native';
import * as z from 'zod';
import { useAppSelector } from '../hooks/useAppSelector';
import { useServices } from '../hooks/useServices';
import { selectHasOtherAgency } from '../redux/selectors/agencies';
import {
  selectSessionStatus,
  selectUnlockNeedsPassword,
} from '../redux/selectors/session';

const invitationSchema = z.object({
  email: z.string().catch(''),
  code: z.string().catch(''),
});
export type Invitation = z.infer<typeof invitationSchema>;

function invitationIn(url: string | null): Invitation | null {
  const [, path] = url?.match(/\/(invitation\/?(\?.*)?)$/) ?? [];
  return path
    ? invitationSchema.parse(getStateFromPath(path)?.routes[0]?.params ?? {})
    : null;
}

/**
 * Holds the invitation that a link brought until it is dropped, and meanwhile
 * leads to a sign-in screen that can take it: beside the agency that is signed in, if one is.
 */
export function useInvitationLink(): [Invitation | null, drop: () => void] {
  const { agencies, session } = useServices();
  const status = useAppSelector(selectSessionStatus);
  const needsPassword = useAppSelector(selectUnlockNeedsPassword);
  const hasOther = useAppSelector(selectHasOtherAgency);
  const [invitation, setInvitation] = useState<Invitation | null>(null);

  useEffect(() => {
    const take = (url: string | null): void =>
      setInvitation(earlier => invitationIn(url) ?? earlier);
    void Linking.getInitialURL().then(take);
    const links = Linking.addEventListener('url', ({ url }) => take(url));
    return () => links.remove();
  }, []);

  useEffect(() => {
    if (!invitation) {
      return;
    }
    if (status === 'not_invited' || status === 'closed') {
      session.backToSignIn();
    } else if ((status === 'signed_in' || needsPassword) && !hasOther) {
      void agencies.showOther();
    }
  }, [invitation, status, needsPassword, hasOther, agencies, session]);

  return [invitation, useCallback(() => setInvitation(null), [])];
}
