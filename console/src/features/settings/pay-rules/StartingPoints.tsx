import type { RuleSet } from '@callmark/contract';
import { Button, Group, Input } from '@mantine/core';
import { useState } from 'react';
import { Notice } from '../../../components/feedback/Notice';
import { useSession } from '../../../lib/session';
import { useT } from './locale';
import {
  CURRENCIES,
  type Place,
  PLACES,
  startingPoint,
} from './starting-points';

export function StartingPoints({
  onChoose,
}: {
  onChoose: (rules: Partial<RuleSet>) => void;
}): React.JSX.Element {
  const t = useT();
  const { currency } = useSession().agency;
  const [chosen, setChosen] = useState<Place>();

  function choose(place: Place): void {
    setChosen(place);
    const rules = startingPoint(place, t('start.night'));
    onChoose(
      CURRENCIES[place] === currency ? rules : { ...rules, mileage: null },
    );
  }

  return (
    <>
      <Input.Wrapper label={t('start.label')} labelElement="div">
        <Group gap="xs" role="group" aria-label={t('start.label')}>
          {PLACES.map(place => (
            <Button
              key={place}
              variant={place === chosen ? 'light' : 'default'}
              aria-pressed={place === chosen}
              onClick={() => choose(place)}
            >
              {t(`start.places.${place}`)}
            </Button>
          ))}
        </Group>
      </Input.Wrapper>
      {chosen && (
        <Notice tone="info" role="status" title={t('start.caution')}>
          {t(`start.${chosen}`)}{' '}
          {CURRENCIES[chosen] === currency &&
            t(`start.mileage.${CURRENCIES[chosen]}`)}
        </Notice>
      )}
    </>
  );
}
