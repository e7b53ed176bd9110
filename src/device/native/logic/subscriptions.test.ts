import { expect, it } from 'vitest';
import { createRelay } from '../../subscription';
import { onlyChanges } from './subscriptions';

it('passes on changes and drops repeats', () => {
  const heard = [];
  [true, false, false, true].forEach(
    onlyChanges(value => heard.push(value), true),
  );
  expect(heard).toEqual([false, true]);
});

it('hands what came before any listener to the first one, once', () => {
  const heard = [];
  const relay = createRelay();
  relay.send('launch');
  relay.send('launch');

  const leave = relay.subscribe(value => heard.push(`first: ${value}`));
  leave();
  relay.subscribe(value => heard.push(`second: ${value}`));
  relay.send('later');

  expect(heard).toEqual(['first: launch', 'second: later']);
});
