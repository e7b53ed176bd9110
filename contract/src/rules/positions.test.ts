import { expect, it } from 'vitest';
import { distanceM } from './distance';
import { isRoughPosition, readPosition } from './positions';

const LONDON_EYE = { lat: 51.5033, lng: -0.1196 };
const GOOGLE = 'https://www.google.com/maps';

it.each([
  '51.5033, -0.1196',
  ' 51.5033,-0.1196\n',
  '51.5033\t-0.1196',
  '(51.5033, −0.1196)',
  '51,5033; -0,1196',
  '51,5033, -0,1196',
  '51,5033 -0,1196',
  'Lat: 51.5033, Long: -0.1196',
  '51.5033° N, 0.1196° W',
  '51,50330° N, 0,11960° O',
  'N51.5033 W0.1196',
  '0.1196 w 51.5033 n',
  `51°30'11.9"N 0°07'10.6"W`,
  '51°30′11.9″N 0°07′10.6″W',
  "N 51° 30.198' W 0° 7.176'",
  `${GOOGLE}/place/London+Eye/@51.5032973,-0.1217424,17z/data=!3m1!4b1!4m6!3m5!1s0x487604b900d26973:0x4291f3172409ea92!8m2!3d51.5033!4d-0.1196!16zL20vMDRsejk?entry=ttu`,
  `${GOOGLE}/place/Eye/@51.4,-0.2,11z/data=!4m14!1m7!8m2!3d51.556!4d-0.2796!3m5!8m2!3d51.5033!4d-0.1196`,
  `${GOOGLE}/place/51%C2%B030'11.9%22N+0%C2%B007'10.6%22W/@51.5,-0.13,17z`,
  `${GOOGLE}/@51.5033,-0.1196,17.5z?entry=ttu`,
  `${GOOGLE}/@51.5033,-0.1196,412m/data=!3m1!1e3`,
  `${GOOGLE}/search/?api=1&query=51.5033%2C-0.1196`,
  `${GOOGLE}/search/51.5033,+-0.1196?entry=tts`,
  `${GOOGLE}/dir/?api=1&origin=52.1,0.1&destination=51.5033,-0.1196`,
  `${GOOGLE}/dir/52.1,0.1/51.5033,-0.1196/@51.8,0.0,9z`,
  'maps.google.co.uk/?q=loc:51.5033,-0.1196&ll=51.4,-0.2',
  'London Eye\nhttps://maps.apple.com/?address=Riverside&sll=52.1,0.1&ll=51.5033,-0.1196&q=London%20Eye',
  'https://maps.apple.com/place?coordinate=51.5033%2C-0.1196&name=London%20Eye',
  'https://www.openstreetmap.org/?mlat=51.5033&mlon=-0.1196#map=12/51.4/-0.2',
  'https://www.openstreetmap.org/way/204068874#map=18/51.50330/-0.11960&layers=N',
  'geo:51.5033,-0.1196?z=17',
])('finds the London Eye in %j', pasted => {
  expect(distanceM(readPosition(pasted).value, LONDON_EYE)).toBeLessThan(2);
});

it.each([
  '9C3XGV3J+85',
  '9c3xgv3j+85 London',
  'https://plus.codes/9C3XGV3J+85',
  `${GOOGLE}/search/?api=1&query=9C3XGV3J%2B85`,
])('takes the middle of the plus code %j', pasted => {
  expect(distanceM(readPosition(pasted).value, LONDON_EYE)).toBeLessThan(10);
});

it('reads the south and the east', () => {
  expect(readPosition('33.8568° S, 151.2153° E')).toEqual({
    value: { lat: -33.8568, lng: 151.2153 },
  });
});

it.each([
  ['https://maps.app.goo.gl/Xy12AbCd', 'short_map_link'],
  ['https://goo.gl/maps/Xy12AbCd', 'short_map_link'],
  ['https://osm.org/go/euu4oY8Q', 'short_map_link'],
  ['https://maps.apple/p/Xy12AbCd', 'short_map_link'],
  ['GV3J+85 London', 'short_plus_code'],
  ['3XGV3J+85', 'short_plus_code'],
  ['9C3X0000+', 'not_a_position'],
  ['SE1 7PB', 'not_a_position'],
  ['N1 1W', 'not_a_position'],
  ['114 55', 'not_a_position'],
  ['51,5033', 'not_a_position'],
  ['51.5 N 0.1 S', 'not_a_position'],
  ['14 Wharf Lane, London', 'not_a_position'],
  ['https://example.test/?q=51.5,-0.12', 'not_a_position'],
  ['', 'not_a_position'],
  [`${GOOGLE}?q=London+Eye`, 'link_without_pin'],
  [`${GOOGLE}/@51.5,-0.12,9z`, 'link_without_pin'],
  [`${GOOGLE}/search/pubs/@51.5,-0.12,16z`, 'link_without_pin'],
  ['https://www.openstreetmap.org/way/204068874?%', 'link_without_pin'],
  ['151.2153, -33.8568', 'position_out_of_range'],
  [`51°70'N 0°07'W`, 'position_out_of_range'],
  ['XXXXXXXX+XX', 'position_out_of_range'],
])('says what is wrong with %j', (pasted, fault) => {
  expect(readPosition(pasted)).toEqual({ fault });
});

it.each([
  ['51.5, -0.1', true],
  ['53.41, -2.99', true],
  [`51°31'N 0°07'W`, true],
  ['51.503, -0.12', false],
  ['51.5, -0.1196', false],
  ['9C3XGV3J+85', false],
])('says whether %j is too rough for a venue', (pasted, isRough) => {
  expect(isRoughPosition(readPosition(pasted).value)).toBe(isRough);
});
