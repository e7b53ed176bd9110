import type { Shift } from '@callmark/contract';
import { useNavigation } from '@react-navigation/native';
import BadgeAlert from 'lucide-react-native/icons/badge-alert';
import Cake from 'lucide-react-native/icons/cake';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Tappable } from '../../../components/buttons/Tappable';
import { Stack } from '../../../components/layout/Stack';
import { Fact } from '../../../components/text/Fact';
import { type Glyph, Icon } from '../../../components/text/Icon';
import { useAppSelector } from '../../../hooks/useAppSelector';
import { useSignedIn } from '../../../hooks/useSignedIn';
import { selectHintsOf } from '../../../redux/selectors/hints';
import { selectMissingFor } from '../../../redux/selectors/qualifications';
import { radius, space, TARGET } from '../../../themes/metrics';
import { useTheme } from '../../../themes/theme';

interface NeedLinkProps {
  icon: Glyph;
  onPress: () => void;
  children: string;
}

function NeedLink({
  icon,
  onPress,
  children,
}: NeedLinkProps): React.JSX.Element {
  const { colors } = useTheme();
  return (
    <Tappable
      style={[styles.link, { backgroundColor: colors.warningTint }]}
      onPress={onPress}
    >
      <Stack grow>
        <Fact icon={icon} color="warning">
          {children}
        </Fact>
      </Stack>
      <Icon glyph={ChevronRight} size={18} color="warning" />
    </Tappable>
  );
}

interface NeedsProps {
  shifts: readonly Shift[];
}

/** What the person lacks for these shifts, each with the way to put it right. None of it blocks applying. */
export function Needs({ shifts }: NeedsProps): React.JSX.Element | null {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { dateOfBirth } = useSignedIn().profile;
  const missing = useAppSelector(selectMissingFor)(shifts);
  const age = useAppSelector(
    state =>
      shifts.find(
        shift =>
          shift.minimumAge && selectHintsOf(state)(shift).includes('under_age'),
      )?.minimumAge,
  );
  if (missing.length === 0 && !age) {
    return null;
  }
  return (
    <Stack gap="sm">
      {missing.map(({ id, name, status }) =>
        status === 'pending' ? (
          <Fact key={id} icon={Hourglass}>
            {t('shifts.needs.pending', { name })}
          </Fact>
        ) : (
          <NeedLink
            key={id}
            icon={BadgeAlert}
            onPress={() => navigate('DocumentForm', { qualificationId: id })}
          >
            {t(`shifts.needs.${status === 'expired' ? 'renew' : 'add'}`, {
              name,
            })}
          </NeedLink>
        ),
      )}
      {age && dateOfBirth ? (
        <Fact icon={Cake} color="warning">
          {t('shifts.needs.age', { age })}
        </Fact>
      ) : null}
      {age && !dateOfBirth ? (
        <NeedLink icon={Cake} onPress={() => navigate('PersonalDetails')}>
          {t('shifts.needs.dateOfBirth', { age })}
        </NeedLink>
      ) : null}
    </Stack>
  );
}

const styles = StyleSheet.create({
  link: {
    minHeight: TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.card,
  },
});
