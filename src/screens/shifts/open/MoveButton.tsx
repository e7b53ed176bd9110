import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/buttons/Button';
import { useAppSelector } from '../../../hooks/useAppSelector';
import { selectIsOnline } from '../../../redux/selectors/connection';
import type { useApplying } from '../parts/useApplying';

interface MoveButtonProps {
  applying: ReturnType<typeof useApplying>;
  /** Tells the shift from its neighbours, for a screen reader. */
  title: string;
  variant: 'primary' | 'tinted';
}

/** Apply or Withdraw, on a card. */
export function MoveButton({
  applying: { move, busy, run },
  title,
  variant,
}: MoveButtonProps): React.JSX.Element | null {
  const { t } = useTranslation();
  const online = useAppSelector(selectIsOnline);
  return (
    move && (
      <Button
        small
        variant={move === 'withdraw' ? 'secondary' : variant}
        label={t(`shifts.${move}.action`)}
        spokenLabel={t(`shifts.${move}.spoken`, { title })}
        disabled={!online}
        busy={busy}
        onPress={run}
      />
    )
  );
}
