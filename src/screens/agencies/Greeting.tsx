import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useIsLocked } from '../../hooks/useIsLocked';
import { useServices } from '../../hooks/useServices';
import { useSignedIn } from '../../hooks/useSignedIn';
import { useToast } from '../../hooks/useToast';
import { selectArrival } from '../../redux/selectors/agencies';

/** Names the agency that a password, a notification or a switch has led to. */
export function Greeting(): null {
  const { t } = useTranslation();
  const { agencies } = useServices();
  const { name } = useSignedIn().agency;
  const arrival = useAppSelector(selectArrival);
  const locked = useIsLocked();
  const toast = useToast();
  useEffect(() => {
    if (arrival && !locked) {
      toast(t(`agencies.arrival.${arrival}`, { agency: name }));
      agencies.noteGreeted();
    }
  }, [arrival, locked, name, agencies, toast, t]);
  return null;
}
