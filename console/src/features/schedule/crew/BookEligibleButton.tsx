import { Button, type ButtonProps } from '@mantine/core';
import { UserCheck } from 'lucide-react';
import { useShowDialog } from '../show-dialog';
import { BookingPlan } from './BookingPlan';
import { useT } from './locale';
import type { Subject } from './subject';

export function BookEligibleButton({
  subject,
  variant,
}: { subject: Subject } & Pick<ButtonProps, 'variant'>): React.JSX.Element {
  const t = useT();
  const show = useShowDialog();
  return (
    <Button
      variant={variant}
      leftSection={<UserCheck />}
      onClick={() => show(t('plan.title'), <BookingPlan {...subject} />)}
    >
      {t('plan.action')}
    </Button>
  );
}
