import { Text, Title } from '@mantine/core';
import { useDocumentTitle } from '@mantine/hooks';
import type { ReactNode } from 'react';
import { Mark } from '../../components/display/Mark';
import classes from './Entrance.module.css';

interface EntranceProps {
  title: string;
  intro: string;
  links: ReactNode;
  children: ReactNode;
}

/** The layout of every page that comes before the frame. */
export function Entrance({
  title,
  intro,
  links,
  children,
}: EntranceProps): React.JSX.Element {
  useDocumentTitle(title);
  return (
    <main className={classes.entrance}>
      <div className={classes.mark}>
        <Mark size={40} />
      </div>
      <Title order={1} fz={24} ta="center">
        {title}
      </Title>
      <Text c="dimmed" ta="center" maw={400} mt={4}>
        {intro}
      </Text>
      <div className={classes.card}>{children}</div>
      <div className={classes.links}>{links}</div>
    </main>
  );
}
