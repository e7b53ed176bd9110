import type { ShiftOutline } from '@callmark/contract';
import { Button, Text } from '@mantine/core';
import { useQuery } from '@tanstack/react-query';
import { api, queryOptions } from '../../api';
import { useFormat } from '../../lib/format';
import { useWrite } from '../../lib/write';
import { Loaded } from '../feedback/Loaded';
import { Dialog } from '../overlays/Dialog';
import { LayerFooter } from '../overlays/LayerFooter';
import { useT } from './locale';

interface OfferCoverDialogProps {
  shift: ShiftOutline;
  onClose: () => void;
}

/** Offers a shift's free spots to everyone who could take one. */
export function OfferCoverDialog({
  shift: { id, title, role, callTime, endTime },
  onClose,
}: OfferCoverDialogProps): React.JSX.Element {
  const t = useT();
  const format = useFormat();
  // It weighs everyone in the agency, so it is asked once each time the dialog opens.
  const free = useQuery({
    ...queryOptions(api.getFreePeople, { params: { id } }, { dependsOn: [] }),
    gcTime: 0,
  });
  const offers = useWrite(api.makeOffers, ({ items }) =>
    t('offered', { count: items.length }),
  );

  async function offer(talentIds: string[]): Promise<void> {
    if (await offers.run({ body: { shiftId: id, talentIds } })) {
      onClose();
    }
  }

  return (
    <Dialog title={t('title')} onClose={onClose}>
      <Text size="sm" fw={540}>
        {title} · {role} · {format.date(callTime)},{' '}
        {format.times(callTime, endTime)}
      </Text>
      <Loaded query={free}>
        {({ talentIds, talentIds: { length: count } }) => (
          <>
            <Text c="dimmed">
              {count > 0 ? t('free', { count }) : t('nobody')}
            </Text>
            <LayerFooter>
              <Button variant="default" onClick={() => onClose()}>
                {t(count > 0 ? 'notNow' : 'common.close')}
              </Button>
              {count > 0 && (
                <Button
                  autoFocus
                  loading={offers.isPending}
                  onClick={() => offer(talentIds)}
                >
                  {t('offer', { count })}
                </Button>
              )}
            </LayerFooter>
          </>
        )}
      </Loaded>
    </Dialog>
  );
}
