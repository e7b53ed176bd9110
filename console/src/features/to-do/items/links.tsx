import type { ToDo } from '@callmark/contract';
import type { ReactNode } from 'react';
import { TextLink } from '../../../components/display/links';
import { PhoneLink } from '../../../components/display/PhoneLink';
import { useT } from '../locale';

export function ItemLinks({ item }: { item: ToDo }): ReactNode {
  const t = useT();
  return (
    'person' in item && (
      <>
        <TextLink to="/people/$id" params={{ id: item.person.id }}>
          {t('openRecord')}
        </TextLink>
        <PhoneLink phone={item.person.phone} />
      </>
    )
  );
}
