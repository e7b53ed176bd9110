import fc from 'fast-check';
import { expect, it } from 'vitest';
import { SEEDED } from '../../test/zones';
import { distanceM, type Point } from './distance';

const degrees = (max: number) =>
  fc.integer({ min: -max * 1e5, max: max * 1e5 }).map(n => n / 1e5);
const anyPoint = fc.record({ lat: degrees(90), lng: degrees(180) });

it.each([
  [51.5, -0.12, 51.5045, -0.12, 500],
  [51.5, -0.12, 51.5, -0.12, 0],
  [0, 179.999, 0, -179.999, 222],
  [90, 0, 90, 120, 0],
  [51.5, -0.12, -51.5, 179.88, 20_015_087],
])('from (%d, %d) to (%d, %d) is %d m', (lat, lng, toLat, toLng, metres) => {
  expect(distanceM({ lat, lng }, { lat: toLat, lng: toLng })).toBe(metres);
});

it('agrees, both ways round, with the spherical law of cosines', () => {
  const sin = (angle: number) => Math.sin((angle * Math.PI) / 180);
  const cos = (angle: number) => sin(angle + 90);
  const arc = (a: Point, b: Point) =>
    Math.acos(
      Math.max(
        -1,
        Math.min(
          1,
          sin(a.lat) * sin(b.lat) +
            cos(a.lat) * cos(b.lat) * cos(a.lng - b.lng),
        ),
      ),
    );
  fc.assert(
    fc.property(anyPoint, anyPoint, (a, b) => {
      expect(distanceM(a, b)).toBe(distanceM(b, a));
      expect(Math.abs(distanceM(a, b) - 6_371_000 * arc(a, b))).toBeLessThan(1);
    }),
    SEEDED,
  );
});
