import type { Shift } from '@callmark/contract';
import { useNavigation } from '@react-navigation/native';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/buttons/Button';
import { purposeOf } from '../hours/query-times';
import { useQueryable } from '../hours/useQueryable';

interface QueryButtonProps extends Pick<
  ComponentProps<typeof Button>,
  'variant' | 'small'
> {
  shift: Shift;
}

/** Leads to the hours form, named for what is missing. It draws nothing while the form would refuse. */
export function QueryButton({
  shift,
  ...look
}: QueryButtonProps): React.JSX.Element | null {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { work, whyNot } = useQueryable(shift);
  return whyNot ? null : (
    <Button
      small
      variant="secondary"
      {...look}
      label={t(`pay.query.titles.${purposeOf(work)}`)}
      onPress={() => navigate('HoursQuery', { shiftId: shift.id })}
    />
  );
}
