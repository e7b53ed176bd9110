import { Button, Text } from '@mantine/core';
import { createLink } from '@tanstack/react-router';
import { type ComponentProps, type ReactNode, useState } from 'react';
import { TwoLines } from '../../../components/display/TwoLines';
import { inOneLine } from '../../../lib/format';
import { useT } from './locale';
import classes from './record.module.css';

const SHOWN_AT_FIRST = 6;

interface LinesProps<Row> {
  rows: Row[];
  /** A sentence in place of no rows. */
  empty: ReactNode;
  children: (row: Row) => ReactNode;
}

/** A few of a person's records, each as a `Line` or a `LinkLine`. */
export function Lines<Row extends { id: string }>({
  rows,
  empty,
  children,
}: LinesProps<Row>): React.JSX.Element {
  const t = useT();
  const [shown, setShown] = useState(SHOWN_AT_FIRST);
  if (rows.length === 0) {
    return (
      <Text size="sm" c="dimmed">
        {empty}
      </Text>
    );
  }
  return (
    <ul className={classes.lines}>
      {rows.slice(0, shown).map(row => (
        <li key={row.id}>{children(row)}</li>
      ))}
      {rows.length > shown && (
        <li>
          <Button
            fullWidth
            radius={0}
            variant="subtle"
            color="muted"
            onClick={() => setShown(Infinity)}
          >
            {t('showMore')}
          </Button>
        </li>
      )}
    </ul>
  );
}

interface LineProps {
  name: string;
  /** Empty ones are left out. */
  facts: (string | false | null | undefined)[];
  /** At the end: a pill or an amount. */
  end: ReactNode;
}

function Words({ name, facts }: Omit<LineProps, 'end'>): React.JSX.Element {
  return <TwoLines detail={inOneLine(...facts)}>{name}</TwoLines>;
}

export function Line({ end, ...words }: LineProps): React.JSX.Element {
  return (
    <div className={classes.line}>
      <Words {...words} />
      {end}
    </div>
  );
}

export const LinkLine = createLink(
  ({ name, facts, end, ...link }: LineProps & ComponentProps<'a'>) => (
    <a {...link} className={classes.line}>
      <Words name={name} facts={facts} />
      {end}
    </a>
  ),
);
