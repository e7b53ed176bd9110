import { LIMITS } from '@callmark/contract';
import { Combobox, Input, Text, useCombobox } from '@mantine/core';
import { spotlight } from '@mantine/spotlight';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { type LinkProps, useNavigate } from '@tanstack/react-router';
import { type LucideIcon, Search } from 'lucide-react';
import {
  type KeyboardEvent,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
} from 'react';
import { api, queryOptions } from '../../api';
import { TwoLines } from '../../components/display/TwoLines';
import { Notice } from '../../components/feedback/Notice';
import { useLayer } from '../../components/overlays/layer';
import { matchesSearch } from '../../lib/filters';
import { inOneLine } from '../../lib/format';
import { usePages } from '../../lib/pages';
import { useProblem } from '../../lib/problems';
import { type Hit, useHits } from './hits';
import { useT } from './locale';
import classes from './Search.module.css';

export interface Destination {
  to: NonNullable<LinkProps['to']>;
  label: string;
  icon: LucideIcon;
}

const GROUPS = ['pages', 'people', 'events', 'venues', 'shifts'] as const;

function Option({ id, icon, label, facts, note }: Hit): React.JSX.Element {
  return (
    <Combobox.Option value={id} className={classes.hit}>
      <span className={classes.icon}>{icon}</span>
      <TwoLines detail={facts && inOneLine(...facts)}>{label}</TwoLines>
      <span className={classes.note}>{note}</span>
    </Combobox.Option>
  );
}

/** Rendered only while the search box is open. */
export function Finder({
  otherPages,
}: {
  otherPages: Destination[];
}): React.JSX.Element {
  const t = useT();
  const navigate = useNavigate();
  const problemOf = useProblem();
  const combobox = useCombobox({ opened: true });
  const [typed, setTyped] = useState('');
  const search = typed.trim();
  useLayer();

  const { data, error, isLoading, isPlaceholderData } = useQuery({
    ...queryOptions(api.search, { query: { search } }, { dependsOn: [] }),
    enabled: search !== '',
    placeholderData: search ? keepPreviousData : undefined,
    gcTime: 0,
  });
  const isBehind = isLoading || isPlaceholderData;
  const groups = {
    ...useHits(data),
    pages: [...usePages(), ...(search ? otherPages : [])]
      .filter(({ label }) => matchesSearch(search, label))
      .map(({ to, label, icon: Icon }): Hit => ({
        id: to,
        icon: <Icon />,
        label,
        open: () => navigate({ to }),
      })),
  };
  const hits = GROUPS.flatMap(name => groups[name]);

  // Enter that is pressed before the answer has come is meant for that answer's first hit.
  const isEnterWaiting = useRef(false);
  const selectFirst = useEffectEvent(() => {
    combobox.selectFirstOption();
    if (isEnterWaiting.current && !isBehind) {
      isEnterWaiting.current = false;
      combobox.clickSelectedOption();
    }
  });
  useEffect(() => selectFirst(), [search, isBehind]);

  function press(event: KeyboardEvent): void {
    isEnterWaiting.current =
      event.key === 'Enter' && isBehind && !event.nativeEvent.isComposing;
    if (isEnterWaiting.current) {
      event.stopPropagation();
    } else if (event.key === 'Escape') {
      spotlight.close();
    }
  }

  function open(chosen: string): void {
    spotlight.close();
    hits.find(({ id }) => id === chosen)?.open();
  }

  return (
    <Combobox store={combobox} onOptionSubmit={open}>
      <Combobox.EventsTarget withExpandedAttribute>
        <Input
          data-autofocus
          size="lg"
          variant="unstyled"
          className={classes.search}
          maxLength={LIMITS.nameLength}
          aria-label={t('common.search')}
          placeholder={t('placeholder')}
          leftSection={<Search size={18} />}
          value={typed}
          onChange={({ target }) => setTyped(target.value)}
          onKeyDownCapture={press}
        />
      </Combobox.EventsTarget>
      <div className={classes.results}>
        {error && (
          <Notice tone="danger" role="alert">
            {problemOf(error)}
          </Notice>
        )}
        <Combobox.Options
          className={classes.list}
          aria-label={t('results')}
          aria-busy={isBehind}
        >
          {GROUPS.filter(name => groups[name].length > 0).map(name => (
            <Combobox.Group key={name} label={t(`groups.${name}`)}>
              {groups[name].map(hit => (
                <Option key={hit.id} {...hit} />
              ))}
            </Combobox.Group>
          ))}
        </Combobox.Options>
        {hits.length === 0 && !error && (
          <Text role="status" size="sm" c="dimmed" ta="center" p="lg">
            {isBehind
              ? t('common.loading')
              : `${t('common.noMatches')}. ${t('hint')}`}
          </Text>
        )}
      </div>
    </Combobox>
  );
}
