import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/feedback/Notice';
import { Row } from '../../components/layout/Row';
import { useFormat } from '../../hooks/useFormat';
import { DismissButton } from '../outbox/DismissButton';
import { useUnsentClockings } from './useUnsentClockings';

interface RefusedClockingsProps {
  shiftId: string;
}

export function RefusedClockings({
  shiftId,
}: RefusedClockingsProps): React.JSX.Element {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <>
      {useUnsentClockings(shiftId).map(entry => (
        <Notice
          key={entry.id}
          title={t(`attendance.refused.${entry.kind}`, {
            time: format.time(entry.createdAt),
            date: format.date(entry.createdAt, 'bare'),
          })}
          message={entry.refusal?.reason}
        >
          <Row>
            <DismissButton entry={entry} />
          </Row>
        </Notice>
      ))}
    </>
  );
}
