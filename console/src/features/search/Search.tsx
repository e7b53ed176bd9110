import { Spotlight } from '@mantine/spotlight';
import { type Destination, Finder } from './Finder';
import { useT } from './locale';
import classes from './Search.module.css';

/** The box that Ctrl+K opens. `otherPages` are offered, beside the navigation's, once something is typed. */
export function Search({
  otherPages,
}: {
  otherPages: Destination[];
}): React.JSX.Element {
  const t = useT();
  return (
    <Spotlight.Root
      tagsToIgnore={[]}
      lockScroll={false}
      transitionProps={{ duration: 0 }}
      classNames={{ overlay: classes.overlay, content: classes.content }}
      attributes={{ content: { 'aria-label': t('common.search') } }}
    >
      <Finder otherPages={otherPages} />
    </Spotlight.Root>
  );
}
