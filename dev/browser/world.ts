import { useSyncExternalStore } from 'react';
import { NEW_WORLD, type World, WORLD_KEY } from './world-state';

let last = { stored: '{}', world: NEW_WORLD };

export function readWorld(): World {
  const stored = localStorage.getItem(WORLD_KEY) ?? '{}';
  if (stored !== last.stored) {
    last = { stored, world: { ...NEW_WORLD, ...JSON.parse(stored) } };
  }
  return last.world;
}

export function changeWorld(changes: Partial<World>): void {
  localStorage.setItem(
    WORLD_KEY,
    JSON.stringify({ ...readWorld(), ...changes }),
  );
  // The browser tells every window but the one that wrote.
  window.dispatchEvent(new Event('storage'));
}

function subscribe(listener: () => void): () => void {
  window.addEventListener('storage', listener);
  return () => window.removeEventListener('storage', listener);
}

export function watchWorld<Key extends keyof World>(
  key: Key,
  listener: (value: World[Key]) => void,
): () => void {
  let seen = JSON.stringify(readWorld()[key]);
  return subscribe(() => {
    const value = readWorld()[key];
    if (JSON.stringify(value) !== seen) {
      seen = JSON.stringify(value);
      listener(value);
    }
  });
}

export function useWorld(): World {
  return useSyncExternalStore(subscribe, readWorld);
}
