import { Spotlight } from '@mantine/spotlight';
import { useNavigate } from '@tanstack/react-router';
import { useLayer } from '../../components/overlays/layer';
import { matchesSearch } from '../../lib/filters';
import { usePages } from '../../lib/pages';
import { useT } from './locale';

/** Rendered only while the search box is open. */
export function Results({ query }: { query: string }): React.JSX.Element {
  const t = useT();
  const navigate = useNavigate();
  const pages = usePages().filter(({ label }) => matchesSearch(query, label));
  useLayer();
  return (
    <Spotlight.ActionsList>
      {pages.length > 0 ? (
        <Spotlight.ActionsGroup label={t('pages')}>
          {pages.map(({ to, label, icon: Icon }) => (
            <Spotlight.Action
              key={to}
              label={label}
              leftSection={<Icon />}
              onClick={() => navigate({ to })}
            />
          ))}
        </Spotlight.ActionsGroup>
      ) : (
        <Spotlight.Empty>{t('common.noMatches')}</Spotlight.Empty>
      )}
    </Spotlight.ActionsList>
  );
}
