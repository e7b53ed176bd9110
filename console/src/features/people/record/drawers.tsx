import {
  fallsOnDays,
  type TalentDocument,
  type TimeOff,
} from '@callmark/contract';
import type { UseQueryResult } from '@tanstack/react-query';
import { useParams } from '@tanstack/react-router';
import {
  type ReactNode,
  use,
  useEffect,
  useEffectEvent,
  useState,
} from 'react';
import { Loaded } from '../../../components/feedback/Loaded';
import { MissingState } from '../../../components/feedback/MissingState';
import { LayerContext } from '../../../components/overlays/layer';
import { RouteDrawer } from '../../../components/overlays/RouteDrawer';
import { DocumentReview } from '../../../components/reviews/DocumentReview';
import { useT as useReviewT } from '../../../components/reviews/locale';
import { TimeOffReview } from '../../../components/reviews/TimeOffReview';
import { fullName, useFormat } from '../../../lib/format';
import { usePerson } from '../person';
import { useT } from './locale';
import { useDocuments, useTimeOff, useUpcomingShifts } from './queries';
import { ReviewPill } from './ReviewPill';

/** Closes its drawer once the record has been decided, or has gone. */
function CloseOnChange({ updatedAt }: { updatedAt: string | undefined }): null {
  const layer = use(LayerContext);
  const [shown] = useState(updatedAt);
  const close = useEffectEvent(() => layer?.close());
  useEffect(() => {
    if (updatedAt !== shown) {
      close();
    }
  }, [updatedAt, shown]);
  return null;
}

interface ReviewDrawerProps<Item> {
  title: string;
  /** The list that holds the record which the address names. */
  query: UseQueryResult<Item[]>;
  children: (record: Item, ownerName: string) => ReactNode;
}

function ReviewDrawer<Item extends TalentDocument | TimeOff>({
  title,
  query,
  children,
}: ReviewDrawerProps<Item>): React.JSX.Element {
  const name = fullName(usePerson());
  const { recordId } = useParams({ strict: false });
  const record = query.data?.find(({ id }) => id === recordId);
  return (
    <RouteDrawer
      title={title}
      subtitle={name}
      actions={record && <ReviewPill status={record.status} />}
    >
      <Loaded query={query}>
        {() => (record ? children(record, name) : <MissingState />)}
      </Loaded>
      {query.data && <CloseOnChange updatedAt={record?.updatedAt} />}
    </RouteDrawer>
  );
}

export function DocumentDrawer(): React.JSX.Element {
  return (
    <ReviewDrawer title={useReviewT()('document.label')} query={useDocuments()}>
      {(document, name) => (
        <DocumentReview key={document.id} document={document} name={name} />
      )}
    </ReviewDrawer>
  );
}

export function TimeOffDrawer(): React.JSX.Element {
  const { zone } = useFormat();
  const booked = useUpcomingShifts().data?.flatMap(({ status, shift }) =>
    status === 'booked' ? shift : [],
  );
  return (
    <ReviewDrawer title={useT()('timeOff.title')} query={useTimeOff()}>
      {(timeOff, name) => (
        <TimeOffReview
          timeOff={timeOff}
          name={name}
          booked={booked?.filter(shift => fallsOnDays(shift, timeOff, zone))}
        />
      )}
    </ReviewDrawer>
  );
}
