import fc from 'fast-check';
import { expect, it } from 'vitest';
import { layOutPlan } from './plan-layout';

const size = { width: 390, height: 240 };

it('draws someone 500 m north at five thirds of a 300 m ring, above the pin', () => {
  const { pin, person, ringRadius } = layOutPlan(
    {
      venue: { lat: 51.5, lng: -0.12 },
      you: { lat: 51.5045, lng: -0.12 },
      radiusM: 300,
    },
    size,
  );
  expect(person?.x).toBeCloseTo(pin.x);
  expect(person?.y).toBeCloseTo(pin.y - (ringRadius * 5) / 3);
});

it('draws east to the right across the date line', () => {
  const { pin, person } = layOutPlan(
    {
      venue: { lat: -16.8, lng: 179.999 },
      you: { lat: -16.8, lng: -179.999 },
      radiusM: 300,
    },
    size,
  );
  expect(person?.x).toBeGreaterThan(pin.x);
});

it('keeps the venue and the person in view, wherever on Earth they are', () => {
  const within = (max: number) => fc.double({ min: -max, max, noNaN: true });
  const point = fc.record({ lat: within(90), lng: within(180) });
  const covered = { top: 60, bottom: 24 };
  fc.assert(
    fc.property(
      point,
      point,
      fc.integer({ min: 1, max: 100_000 }),
      (venue, you, radiusM) => {
        const { pin, person } = layOutPlan(
          { venue, you, radiusM, covered },
          size,
        );
        return [pin, person!].every(
          ({ x, y }) => x > 0 && x < 390 && y > 60 && y < 216,
        );
      },
    ),
    { seed: 1 },
  );
});
