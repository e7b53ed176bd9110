import { dialLink } from '@callmark/contract';
import { ActionIcon } from '@mantine/core';
import { Link } from '@tanstack/react-router';
import { Clock, Phone } from 'lucide-react';
import { RowButton } from '../../components/crew/RowButton';
import { fullName } from '../../lib/format';
import classes from './LivePage.module.css';
import { useT } from './locale';
import { useQuickAction } from './quick-actions';
import type { CrewRow } from './roster';

export function DeskButtons({ row }: { row: CrewRow }): React.JSX.Element {
  const t = useT();
  const action = useQuickAction(row);
  const name = fullName(row.person);
  const params = { shiftId: row.shiftId, talentId: row.person.id };
  return (
    <div className={classes.buttons}>
      {action && (
        <RowButton name={name} onClick={action.run}>
          {action.label}
        </RowButton>
      )}
      <ActionIcon
        size={28}
        title={t('setTimes')}
        aria-label={`${t('setTimes')}: ${name}`}
        renderRoot={props => (
          <Link
            to="/live/$shiftId/$talentId"
            params={params}
            search
            resetScroll={false}
            {...props}
          />
        )}
      >
        <Clock />
      </ActionIcon>
    </div>
  );
}

export function ThumbButtons({ row }: { row: CrewRow }): React.JSX.Element {
  const t = useT();
  const action = useQuickAction(row);
  const name = fullName(row.person);
  return (
    <div className={classes.buttons}>
      {action && (
        <ActionIcon
          variant="default"
          aria-label={`${action.label}: ${name}`}
          onClick={action.run}
        >
          <action.icon size={18} />
        </ActionIcon>
      )}
      {row.person.phone && (
        <ActionIcon
          component="a"
          variant="light"
          color={row.presence === 'late' ? 'accent' : 'muted'}
          href={dialLink(row.person.phone)}
          aria-label={t('call', { name })}
        >
          <Phone size={18} />
        </ActionIcon>
      )}
    </div>
  );
}
