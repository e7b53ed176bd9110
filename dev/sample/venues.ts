import type { NewShift } from '@callmark/contract';

export type Venue = Pick<
  NewShift,
  'venueName' | 'venueAddress' | 'venueLat' | 'venueLng'
>;

function venue(
  venueName: string,
  venueAddress: string,
  venueLat: number,
  venueLng: number,
): Venue {
  return { venueName, venueAddress, venueLat, venueLng };
}

export const VENUES = {
  allyPally: venue(
    'Alexandra Palace',
    'Alexandra Palace Way, London N22 7AY',
    51.5942,
    -0.1309,
  ),
  barbican: venue(
    'Barbican Centre',
    'Silk Street, London EC2Y 8DS',
    51.5202,
    -0.0938,
  ),
  billingsgate: venue(
    'Old Billingsgate',
    '1 Old Billingsgate Walk, London EC3R 6DX',
    51.5089,
    -0.0838,
  ),
  excel: venue(
    'ExCeL London',
    '1 Western Gateway, London E16 1XL',
    51.5081,
    0.0294,
  ),
  guildhall: venue(
    'Guildhall',
    'Gresham Street, London EC2V 7HH',
    51.5159,
    -0.092,
  ),
  olympia: venue(
    'Olympia',
    'Hammersmith Road, London W14 8UX',
    51.4963,
    -0.2107,
  ),
  roundhouse: venue(
    'Roundhouse',
    'Chalk Farm Road, London NW1 8EH',
    51.5432,
    -0.1519,
  ),
  somerset: venue(
    'Somerset House',
    'Strand, London WC2R 1LA',
    51.5111,
    -0.1171,
  ),
  tobaccoDock: venue(
    'Tobacco Dock',
    'Wapping Lane, London E1W 2SF',
    51.5082,
    -0.0595,
  ),
  victoriaPark: venue(
    'Victoria Park',
    'Grove Road, London E3 5TB',
    51.5362,
    -0.0403,
  ),
};
