import { Spotlight } from '@mantine/spotlight';
import { Search as SearchIcon } from 'lucide-react';
import { useState } from 'react';
import { useT } from './locale';
import { Results } from './Results';
import classes from './Search.module.css';

/** The box that Ctrl+K opens. */
export function Search(): React.JSX.Element {
  const t = useT();
  const [query, setQuery] = useState('');
  return (
    <Spotlight.Root
      query={query}
      onQueryChange={setQuery}
      tagsToIgnore={[]}
      lockScroll={false}
      classNames={classes}
      attributes={{ content: { 'aria-label': t('common.search') } }}
    >
      <Spotlight.Search
        variant="unstyled"
        aria-label={t('common.search')}
        placeholder={t('placeholder')}
        leftSection={<SearchIcon size={18} />}
      />
      <Results query={query} />
    </Spotlight.Root>
  );
}
