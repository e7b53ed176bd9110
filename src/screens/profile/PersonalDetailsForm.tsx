import { LIMITS } from '@callmark/contract';
import House from 'lucide-react-native/icons/house';
import MapPin from 'lucide-react-native/icons/map-pin';
import Phone from 'lucide-react-native/icons/phone';
import UserRound from 'lucide-react-native/icons/user-round';
import { useTranslation } from 'react-i18next';
import { OnlineButton } from '../../components/buttons/OnlineButton';
import { DateTimeField } from '../../components/inputs/DateTimeField';
import {
  TextField,
  type TextFieldProps,
} from '../../components/inputs/TextField';
import { ScreenBody } from '../../components/layout/ScreenBody';
import { Scroll } from '../../components/layout/Scroll';
import { DiscardGuard } from '../../components/sheets/DiscardGuard';
import { useReturnKeys } from '../../hooks/useReturnKeys';
import { useToast } from '../../hooks/useToast';
import { useToday } from '../../hooks/useToday';
import type { ScreenProps } from '../../types/routes';
import { AgencyDetails } from './AgencyDetails';
import { usePersonalDetails } from './usePersonalDetails';

const TYPED = [
  'firstName',
  'lastName',
  'phone',
  'addressLine',
  'postcode',
] as const;

/** Where the date picker opens, which is nearer to most birthdays than today is. */
const LIKELY_BIRTH = '1995-01-01';

export function PersonalDetailsForm({
  navigation,
}: ScreenProps<'PersonalDetails'>): React.JSX.Element {
  const { t } = useTranslation();
  const toast = useToast();
  const today = useToday();
  const { bind, submit, unsaved } = usePersonalDetails(() => {
    toast(t('common.saved'));
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  });
  const returnKey = useReturnKeys(TYPED, submit.run);
  const field = (name: (typeof TYPED)[number]): TextFieldProps => ({
    label: t(`profile.details.${name}`),
    autoCapitalize: 'words',
    autoCorrect: false,
    ...bind(name),
    ...returnKey(name),
  });

  return (
    <ScreenBody
      footer={<OnlineButton label={t('common.save')} action={submit} />}
    >
      <Scroll>
        <TextField
          {...field('firstName')}
          icon={UserRound}
          autoComplete="given-name"
        />
        <TextField
          {...field('lastName')}
          optional
          icon={UserRound}
          autoComplete="family-name"
        />
        <DateTimeField
          {...bind('dateOfBirth')}
          optional
          mode="date"
          label={t('profile.details.dateOfBirth')}
          min={`${LIMITS.earliestYear}-01-01`}
          max={today}
          suggestion={LIKELY_BIRTH}
          onClear={() => bind('dateOfBirth').onChange(null)}
        />
        <TextField
          {...field('phone')}
          optional
          icon={Phone}
          inputMode="tel"
          autoComplete="tel"
        />
        <TextField
          {...field('addressLine')}
          optional
          icon={House}
          autoComplete="street-address"
        />
        <TextField
          {...field('postcode')}
          optional
          icon={MapPin}
          autoCapitalize="characters"
          autoComplete="postal-code"
        />
        <AgencyDetails />
      </Scroll>
      <DiscardGuard unsaved={unsaved} />
    </ScreenBody>
  );
}
