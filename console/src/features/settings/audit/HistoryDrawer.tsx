import { useParams } from '@tanstack/react-router';
import { api } from '../../../api';
import { useT } from '../../../components/audit/locale';
import { useAuditWording } from '../../../components/audit/wording';
import { Facts } from '../../../components/display/Facts';
import { Loaded } from '../../../components/feedback/Loaded';
import { MissingState } from '../../../components/feedback/MissingState';
import { Section } from '../../../components/layout/Section';
import { RouteDrawer } from '../../../components/overlays/RouteDrawer';
import { useFormat } from '../../../lib/format';
import { useAll } from '../../../lib/list';

/** Everything that has happened to one record, newest first. */
export function HistoryDrawer(): React.JSX.Element {
  const t = useT();
  const format = useFormat();
  const { who, what, changes } = useAuditWording();
  const { recordId } = useParams({ strict: false });
  const history = useAll(
    api.listAudit,
    { query: { recordId } },
    { dependsOn: ['audit'] },
  );

  return (
    <RouteDrawer title={t('history')} subtitle={history.data?.[0]?.recordName}>
      <Loaded query={history}>
        {entries =>
          entries.length === 0 ? (
            <MissingState />
          ) : (
            entries.map(entry => (
              <Section
                key={entry.id}
                title={what(entry)}
                description={`${who(entry)} · ${format.dateTime(entry.createdAt, 'dated')}`}
              >
                {changes(entry).length > 0 && <Facts facts={changes(entry)} />}
              </Section>
            ))
          )
        }
      </Loaded>
    </RouteDrawer>
  );
}
