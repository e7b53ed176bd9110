import type { FlagReason, PositionVerdict, Shift } from '@callmark/contract';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/buttons/Button';
import { Notice } from '../../components/feedback/Notice';
import { Row } from '../../components/layout/Row';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useDevice } from '../../hooks/useDevice';
import { useFlagWords } from './useFlagWords';
import type { Position } from './usePosition';

interface PositionNoticeProps {
  shift: Shift;
  position: Position;
  verdict: PositionVerdict | null;
  flags: readonly FlagReason[];
}

/** What is wrong with the position, if anything, and what to do about it. */
export function PositionNotice({
  shift,
  position: { located },
  verdict,
  flags,
}: PositionNoticeProps): React.JSX.Element | null {
  const { t } = useTranslation();
  const { permissions } = useDevice();
  const reasons = useFlagWords(shift, flags, verdict?.distanceM ?? null);
  useAnnouncement(reasons);

  if (!located || located.outcome === 'fixed') {
    return <Notice tone="warning" message={reasons} />;
  }
  const barred = located.outcome === 'denied';
  return (
    <Notice
      tone={barred ? 'danger' : 'warning'}
      message={t(`attendance.position.${located.outcome}.message`)}
    >
      {barred && (
        <Row>
          <Button
            small
            variant="secondary"
            label={t('common.openSettings')}
            onPress={permissions.openSettings}
          />
        </Row>
      )}
    </Notice>
  );
}
