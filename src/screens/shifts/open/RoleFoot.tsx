import { dayOf, isActive } from '@callmark/contract';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CheckCheck from 'lucide-react-native/icons/check-check';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/buttons/Button';
import { Notice } from '../../../components/feedback/Notice';
import { Card } from '../../../components/layout/Card';
import { Row } from '../../../components/layout/Row';
import { Icon } from '../../../components/text/Icon';
import { Text } from '../../../components/text/Text';
import { useAppSelector } from '../../../hooks/useAppSelector';
import { useFormat } from '../../../hooks/useFormat';
import { selectIsOnline } from '../../../redux/selectors/connection';
import { selectApplicationByShift } from '../../../redux/selectors/shifts';
import { radius, space, TARGET } from '../../../themes/metrics';
import { useShiftWords } from '../parts/useShiftWords';
import type { RoleGroup } from './rows';
import { useApplyToAll } from './useApplyToAll';

interface RoleFootProps {
  group: RoleGroup;
}

/** The bottom of a role's card: "Apply for all days", and the days for which that did not work. */
export const RoleFoot = memo(function RoleFootView({
  group: { shifts },
}: RoleFootProps): React.JSX.Element {
  const { t } = useTranslation();
  const format = useFormat();
  const words = useShiftWords();
  const online = useAppSelector(selectIsOnline);
  const { remaining, failures, busy, run, error } = useApplyToAll(shifts);
  const appliedToAll = useAppSelector(state =>
    shifts.every(({ id }) => {
      const application = selectApplicationByShift(state)[id];
      return application && isActive(application);
    }),
  );
  if (shifts.length === 1) {
    return <Card style={[styles.foot, styles.bare]}>{null}</Card>;
  }

  const days = new Set(shifts.map(shift => dayOf(shift.callTime, format.zone)));
  const unit = days.size === shifts.length ? 'days' : 'shifts';
  const label = t(
    `shifts.event.${unit}.${remaining === shifts.length || busy ? 'all' : 'rest'}`,
  );
  return (
    <Card style={styles.foot}>
      {remaining > 0 && (
        <Button
          small
          icon={CalendarCheck}
          label={label}
          spokenLabel={`${label}: ${shifts[0].role}`}
          disabled={!online}
          busy={busy}
          onPress={run}
        />
      )}
      {appliedToAll && (
        <Row role="status" style={styles.done}>
          <Icon glyph={CheckCheck} size={18} color="accent" />
          <Text variant="label" color="accent">
            {t(`shifts.event.${unit}.done`)}
          </Text>
        </Row>
      )}
      <Notice
        title={t('shifts.event.failed', { count: failures.length })}
        message={failures
          .map(
            ({ shift, reason }) =>
              `${unit === 'days' ? format.date(shift.callTime) : words.when(shift)}: ${reason}`,
          )
          .join('\n')}
      />
      <Notice message={error} />
    </Card>
  );
});

const styles = StyleSheet.create({
  foot: {
    paddingTop: space.xs,
    borderTopLeftRadius: 0,
    borderTopRightRadius: 0,
  },
  bare: { paddingTop: 0, paddingBottom: radius.card },
  done: { minHeight: TARGET, justifyContent: 'center' },
});
