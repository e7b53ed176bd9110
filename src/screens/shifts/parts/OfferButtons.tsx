import type { Shift } from '@callmark/contract';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/buttons/Button';
import { ButtonWarning } from '../../../components/feedback/ButtonWarning';
import { Notice } from '../../../components/feedback/Notice';
import { Row } from '../../../components/layout/Row';
import { Stack } from '../../../components/layout/Stack';
import { type Action, insteadOf } from '../../../hooks/useAction';
import { useAppSelector } from '../../../hooks/useAppSelector';
import { selectIsOnline } from '../../../redux/selectors/connection';
import { useDeclining } from './useApplying';

interface OfferButtonsProps {
  shift: Shift;
  accept: Action;
  /** On a card, where the list says why they are disabled offline. */
  small?: boolean;
}

export function OfferButtons({
  shift,
  accept,
  small,
}: OfferButtonsProps): React.JSX.Element {
  const { t } = useTranslation();
  const online = useAppSelector(selectIsOnline);
  const decline = useDeclining(shift);
  const { title } = shift;
  return (
    <Stack gap="md">
      {!online && !small && (
        <ButtonWarning>{t('shifts.offers.offline')}</ButtonWarning>
      )}
      <Notice message={decline.error ?? accept.error} />
      <Row wrap>
        <Button
          grow
          small={small}
          variant="secondary"
          label={t('shifts.decline.action')}
          spokenLabel={t('shifts.decline.spoken', { title })}
          disabled={!online || accept.busy}
          busy={decline.busy}
          onPress={insteadOf(accept, decline)}
        />
        <Button
          grow
          small={small}
          label={t('shifts.accept.action')}
          spokenLabel={t('shifts.accept.spoken', { title })}
          disabled={!online || decline.busy}
          busy={accept.busy}
          onPress={insteadOf(decline, accept)}
        />
      </Row>
    </Stack>
  );
}
