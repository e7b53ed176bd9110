import { useNavigation } from '@react-navigation/native';
import BadgeAlert from 'lucide-react-native/icons/badge-alert';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Check from 'lucide-react-native/icons/check';
import FileUp from 'lucide-react-native/icons/file-up';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusPill } from '../../../components/badges/StatusPill';
import { ProgressBar } from '../../../components/feedback/ProgressBar';
import { Card } from '../../../components/layout/Card';
import { Stack } from '../../../components/layout/Stack';
import { ListRow } from '../../../components/list-items/ListRow';
import { Prompt } from '../../../components/list-items/Prompt';
import { RowGroup } from '../../../components/list-items/RowGroup';
import { Text } from '../../../components/text/Text';
import { useAppSelector } from '../../../hooks/useAppSelector';
import { useSignedIn } from '../../../hooks/useSignedIn';
import { selectLastSyncedAt } from '../../../redux/selectors/connection';
import { selectAvailability } from '../../../redux/selectors/records';
import { selectCommitments } from '../../../redux/selectors/shifts';
import { useQualifications } from '../../documents/useQualifications';

/** What someone who has never been booked should do first. After that, it names only a required document that they never sent. */
export function FirstSteps(): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { profile } = useSignedIn();
  const required = useQualifications().filter(each => each.requiredOfEveryone);
  const hasHours = useAppSelector(selectAvailability).length > 0;
  const isNew = useAppSelector(
    state =>
      selectLastSyncedAt(state) !== null &&
      selectCommitments(state).booked.length === 0,
  );
  const upload = (qualificationId: string) => () =>
    navigate('DocumentForm', { qualificationId });

  if (!isNew) {
    return required
      .filter(({ status }) => status === 'missing')
      .map(({ id, name }) => (
        <Prompt
          key={id}
          icon={BadgeAlert}
          tone="warning"
          title={name}
          message={t('shifts.firstSteps.required')}
          onPress={upload(id)}
        />
      ));
  }

  const steps = [
    ...required.map(({ id, name, status }) => ({
      icon: FileUp,
      title: t('shifts.firstSteps.document', { name }),
      detail: t('shifts.firstSteps.required'),
      done: status === 'valid' || status === 'pending',
      onPress: upload(id),
    })),
    {
      icon: UserRound,
      title: t('shifts.firstSteps.details'),
      detail: t('shifts.firstSteps.detailsWhy'),
      done: Boolean(profile.phone && profile.dateOfBirth),
      onPress: () => navigate('PersonalDetails'),
    },
    {
      icon: CalendarClock,
      title: t('shifts.firstSteps.hours'),
      detail: t('shifts.firstSteps.hoursWhy'),
      done: hasHours,
      onPress: () => navigate('Availability'),
    },
  ];
  const total = steps.length;
  const doneCount = steps.filter(({ done }) => done).length;

  return (
    doneCount < total && (
      <RowGroup>
        <Card>
          <Stack>
            <Text role="heading" aria-level={2} variant="title">
              {t('shifts.firstSteps.title')}
            </Text>
            <Text variant="detail" color="muted">
              {t('shifts.firstSteps.progress', { done: doneCount, total })}
            </Text>
          </Stack>
          <ProgressBar share={doneCount / total} />
        </Card>
        {steps.map(({ done, ...step }) =>
          done ? (
            <ListRow key={step.title} icon={step.icon} title={step.title}>
              <StatusPill tone="accent" icon={Check} label={t('common.done')} />
            </ListRow>
          ) : (
            <ListRow key={step.title} {...step} />
          ),
        )}
      </RowGroup>
    )
  );
}
