import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Headset from 'lucide-react-native/icons/headset';
import KeyRound from 'lucide-react-native/icons/key-round';
import TreePalm from 'lucide-react-native/icons/tree-palm';
import UserRound from 'lucide-react-native/icons/user-round';
import { useTranslation } from 'react-i18next';
import { ConnectionBanner } from '../../components/feedback/ConnectionBanner';
import { ScreenHeader } from '../../components/headers/ScreenHeader';
import { Screen } from '../../components/layout/Screen';
import { Scroll } from '../../components/layout/Scroll';
import { ListRow } from '../../components/list-items/ListRow';
import { RowGroup } from '../../components/list-items/RowGroup';
import { ContactSheet } from '../../components/sheets/ContactSheet';
import { Text } from '../../components/text/Text';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useDevice } from '../../hooks/useDevice';
import {
  selectAgencyHasContact,
  selectBiometry,
  selectWayIn,
} from '../../redux/selectors/session';
import type { TabProps } from '../../types/routes';
import { OtherAgencyRow } from '../agencies/OtherAgencyRow';
import { DocumentsRow } from '../documents/DocumentsRow';
import { CalendarRow } from './CalendarRow';
import { DataRows } from './DataRows';
import { Identity } from './Identity';
import { LanguageRow } from './LanguageRow';
import { NewShiftAlertsRow } from './NewShiftAlertsRow';
import { RemindersRow } from './RemindersRow';
import { SheetRow } from './SheetRow';
import { SignOutRow } from './SignOutRow';
import { ThemeRow } from './ThemeRow';
import { UnlockRow } from './UnlockRow';

export function ProfileScreen({
  navigation,
}: TabProps<'Profile'>): React.JSX.Element {
  const { t } = useTranslation();
  const { version } = useDevice().settings;
  const biometry = useAppSelector(selectBiometry);
  const hasPassword = useAppSelector(selectWayIn) === 'password';
  const hasContact = useAppSelector(selectAgencyHasContact);
  return (
    <Screen header={<ScreenHeader tab title={t('common.tabs.Profile')} />}>
      <ConnectionBanner />
      <Scroll refreshable>
        <Identity />
        <RowGroup>
          <OtherAgencyRow />
        </RowGroup>
        <RowGroup>
          <ListRow
            icon={UserRound}
            title={t('profile.details.title')}
            onPress={() => navigation.navigate('PersonalDetails')}
          />
          <DocumentsRow />
          <ListRow
            icon={CalendarClock}
            title={t('profile.availability')}
            onPress={() => navigation.navigate('Availability')}
          />
          <ListRow
            icon={TreePalm}
            title={t('profile.timeOff')}
            onPress={() => navigation.navigate('TimeOffList')}
          />
          {hasContact && (
            <SheetRow
              icon={Headset}
              title={t('common.contact.title')}
              renderSheet={close => <ContactSheet onClose={close} />}
            />
          )}
        </RowGroup>
        <RowGroup title={t('profile.groups.preferences')}>
          <RemindersRow />
          <NewShiftAlertsRow />
          <CalendarRow />
          <ThemeRow />
          <LanguageRow />
        </RowGroup>
        {(biometry || hasPassword) && (
          <RowGroup title={t('profile.groups.security')}>
            {biometry && <UnlockRow />}
            {hasPassword && (
              <ListRow
                icon={KeyRound}
                title={t('profile.password.title')}
                onPress={() => navigation.navigate('NewPassword')}
              />
            )}
          </RowGroup>
        )}
        <DataRows />
        <RowGroup>
          <SignOutRow />
        </RowGroup>
        <Text variant="detail" color="muted" centered>
          {t('profile.version', { version })}
        </Text>
      </Scroll>
    </Screen>
  );
}
