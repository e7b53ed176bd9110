import { useTranslation } from 'react-i18next';
import { Button } from '../../components/buttons/Button';
import { Notice } from '../../components/feedback/Notice';
import { Row } from '../../components/layout/Row';
import { useAction } from '../../hooks/useAction';
import { useFormat } from '../../hooks/useFormat';
import { useServices } from '../../hooks/useServices';
import { useUnsentClockings } from './useUnsentClockings';

interface RefusedClockingsProps {
  shiftId: string;
}

export function RefusedClockings({
  shiftId,
}: RefusedClockingsProps): React.JSX.Element {
  const { t } = useTranslation();
  const { outbox } = useServices();
  const format = useFormat();
  const dismiss = useAction(outbox.dismiss);
  const entries = useUnsentClockings(shiftId);
  return (
    <>
      {entries.map(({ id, kind, createdAt, refusal }) => (
        <Notice
          key={id}
          title={t(`attendance.refused.${kind}`, {
            time: format.time(createdAt),
          })}
          message={refusal?.reason}
        >
          <Row>
            <Button
              small
              variant="secondary"
              label={t('outbox.dismiss')}
              onPress={() => dismiss.run(id)}
            />
          </Row>
        </Notice>
      ))}
      <Notice message={dismiss.error} />
    </>
  );
}
