import type { ToDo } from '@callmark/contract';
import { api } from '../../../api';
import { DeclineDialog } from '../../../components/crew/DeclineDialog';
import { useT } from '../../../components/crew/locale';
import { OverrideDialog } from '../../../components/crew/OverrideDialog';
import { useOpenDialog } from '../../../components/overlays/dialogs';
import { LayerFooter } from '../../../components/overlays/LayerFooter';
import { DecisionButton } from '../../../components/reviews/DecisionButton';
import { fullName } from '../../../lib/format';
import { useWrite } from '../../../lib/write';
import { useObstacles } from '../obstacles';
import { Checks } from './Checks';

export function Applicant(item: ToDo<'application'>): React.JSX.Element {
  const t = useT();
  const openDialog = useOpenDialog();
  const reasons = useObstacles()(item);
  const { id, suitability } = item;
  const name = fullName(item.person);
  const booking = useWrite(api.book, t('booked', { name }));

  return (
    <>
      <Checks item={item} />
      <LayerFooter>
        <DecisionButton
          shortcut="D"
          onDecide={() =>
            openDialog(close => (
              <DeclineDialog applicants={[{ id, name }]} onClose={close} />
            ))
          }
        >
          {t('decline.action')}
        </DecisionButton>
        {suitability.failed.length > 0 && (
          <DecisionButton
            shortcut="A"
            variant="default"
            onDecide={() =>
              openDialog(close => (
                <OverrideDialog
                  name={name}
                  reasons={reasons}
                  target={{ applicationId: id }}
                  onClose={close}
                />
              ))
            }
          >
            {t('override.action')}
          </DecisionButton>
        )}
        {!suitability.cause && (
          <DecisionButton
            shortcut="A"
            loading={booking.isPending}
            onDecide={() => booking.run({ params: { id } })}
          >
            {t('book')}
          </DecisionButton>
        )}
      </LayerFooter>
    </>
  );
}
