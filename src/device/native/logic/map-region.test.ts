import { distanceM } from '@callmark/contract';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { dotRadiusM, mapRegion } from './map-region';

const venue = { lat: 51.5, lng: -0.12 };

it('centres on the venue, with a margin all round its ring', () => {
  const region = mapRegion(venue, 300);
  const north = { ...venue, lat: region.latitude + region.latitudeDelta / 2 };
  const east = { ...venue, lng: region.longitude + region.longitudeDelta / 2 };
  expect(distanceM(venue, north)).toBe(420);
  expect(distanceM(venue, east)).toBe(420);
  expect(dotRadiusM(region)).toBeCloseTo(23.3, 1);
});

it('widens to hold someone outside the ring', () => {
  const { latitude, latitudeDelta } = mapRegion(venue, 300, {
    ...venue,
    lat: 51.52,
  });
  expect(latitude + latitudeDelta / 2).toBeGreaterThan(51.52);
  expect(latitude - latitudeDelta / 2).toBeLessThan(51.497);
});

it('goes the short way across the date line', () => {
  const region = mapRegion({ lat: -16.8, lng: 179.99 }, 300, {
    lat: -16.8,
    lng: -179.98,
  });
  expect(Math.abs(region.longitude)).toBeCloseTo(180, 1);
  expect(region.longitudeDelta).toBeLessThan(0.05);
});

it('stays on the globe wherever the two are', () => {
  const within = limit => fc.double({ min: -limit, max: limit, noNaN: true });
  const point = fc.record({ lat: within(90), lng: within(180) });
  fc.assert(
    fc.property(point, point, fc.nat(100_000), (a, b, radiusM) => {
      const region = mapRegion(a, radiusM, b);
      expect(Math.abs(region.latitude) + region.latitudeDelta / 2).toBeLessThan(
        90,
      );
      expect(Math.abs(region.longitude)).toBeLessThanOrEqual(180);
      expect(region.longitudeDelta).toBeLessThan(360);
    }),
    { seed: 1 },
  );
});
