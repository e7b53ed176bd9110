import { dialLink } from '@callmark/contract';
import { Anchor } from '@mantine/core';
import type { ReactNode } from 'react';

/** A number that a phone dials when it is tapped. */
export function PhoneLink({ phone }: { phone: string }): ReactNode {
  return (
    phone && (
      <Anchor href={dialLink(phone)} c="inherit" fw="inherit">
        {phone}
      </Anchor>
    )
  );
}
