import { useFocusEffect } from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Languages from 'lucide-react-native/icons/languages';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Platform, View } from 'react-native';
import { Button } from '../../components/buttons/Button';
import { Row } from '../../components/layout/Row';
import { ChoiceSheet } from '../../components/sheets/ChoiceSheet';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useLanguageChoices } from '../../hooks/useLanguageChoices';
import { useServices } from '../../hooks/useServices';
import { selectOtherAgency } from '../../redux/selectors/agencies';
import { useOccasion } from './useOccasion';

function LanguageButton(): React.JSX.Element {
  const { t } = useTranslation();
  const languages = useLanguageChoices();
  const [open, setOpen] = useState(false);
  const label = t('profile.language.ownName');
  return (
    <>
      <Button
        small
        variant="quiet"
        icon={Languages}
        label={label}
        spokenLabel={`${languages.title}: ${label}`}
        onPress={() => setOpen(true)}
      />
      {open && <ChoiceSheet {...languages} onClose={() => setOpen(false)} />}
    </>
  );
}

function OtherAgencyButton(): React.JSX.Element {
  const { t } = useTranslation();
  const { showOther } = useServices().agencies;
  const adding = useOccasion() === 'adding';
  useFocusEffect(
    useCallback(() => {
      if (Platform.OS === 'android') {
        const back = BackHandler.addEventListener('hardwareBackPress', () => {
          void showOther();
          return true;
        });
        return () => back.remove();
      }
    }, [showOther]),
  );
  return (
    <Button
      small
      variant="quiet"
      icon={adding ? ArrowLeft : ArrowLeftRight}
      label={t(adding ? 'common.back' : 'agencies.switch')}
      onPress={showOther}
    />
  );
}

/** The way to the other agency, and the choice of language, which a stranger at the lock does not get. */
export function SignInBar(): React.JSX.Element {
  const locked = useOccasion() === 'locked';
  const standing = useAppSelector(state => selectOtherAgency(state)?.standing);
  const canLeave =
    standing === 'signed_in' || (standing === 'locked' && !locked);
  return (
    <Row spread wrap>
      {canLeave ? <OtherAgencyButton /> : <View />}
      {!locked && <LanguageButton />}
    </Row>
  );
}
