import { randomUUID } from 'node:crypto';
import {
  type Fault,
  type ImportReport,
  isRoughPosition,
  LIMITS,
  type Point,
  type Shift,
  type Venue,
} from '@callmark/contract';
import { eq } from 'drizzle-orm';
import type { Database } from '../../../platform/db/database';
import { eachInSlices } from '../../../platform/slices';
import { venues } from '../../venues/tables';
import { folded } from '../cells/text';
import { OWN_NAME } from '../columns/column';
import type { SheetRow } from '../files/table';
import type { Run } from '../job';
import { faultAt, type Row } from '../rows';
import type { ShiftValues } from './readers';

/** Where a shift is. Without an `id` it is no saved venue, and the shift keeps the place itself. */
export type Site = Pick<Venue, 'name' | 'address' | 'lat' | 'lng'> & {
  id?: string;
  isNew?: boolean;
};

/** What one row says of its venue. */
export interface Mention {
  name: string;
  key: string;
  address?: string;
  point?: Point;
  linkFault?: Fault;
}

export const VENUE = ['venueName', 'venueAddress', 'venuePostcode'];

export function mentionReader({
  sheet,
  options,
}: Run): (values: ShiftValues) => Mention | undefined {
  const savedNames = new Map(
    Object.entries(options.venues).map(([written, saved]) => [
      folded(written),
      saved,
    ]),
  );
  // Under the API's own name, an address is whole.
  const isWhole = sheet.columns.some(
    ({ field, rank }) => field === 'venueAddress' && rank === OWN_NAME,
  );
  return ({
    venueName,
    venueAddress,
    venuePostcode,
    mapLink,
    venueLat: lat,
    venueLng: lng,
  }) => {
    const lacksPostcode =
      venueAddress &&
      venuePostcode &&
      !isWhole &&
      !overlap(venueAddress, venuePostcode);
    const address = lacksPostcode
      ? `${venueAddress}, ${venuePostcode}`.slice(0, LIMITS.nameLength)
      : (venueAddress ?? venuePostcode);
    const written = venueName ?? address;
    const name = written && (savedNames.get(folded(written)) ?? written);
    const point =
      lat === undefined || lng === undefined ? mapLink?.value : { lat, lng };
    return name
      ? { name, key: folded(name), address, point, linkFault: mapLink?.fault }
      : undefined;
  };
}

/** One address is the other, or a part of it such as its postcode. */
function overlap(...addresses: [string, string]): boolean {
  const [a = '', b = ''] = addresses.map(each =>
    folded(each).replace(/[\s,.]/g, ''),
  );
  return a.includes(b) || b.includes(a);
}

/** A spreadsheet keeps fifteen digits of a number. */
function isAt(site: Site, point: Point, address = site.address): boolean {
  return (
    Math.abs(site.lat - point.lat) + Math.abs(site.lng - point.lng) < 1e-9 &&
    (address === site.address || folded(address) === folded(site.address))
  );
}

export function isSiteOf(site: Site, shift: Shift): boolean {
  return (
    folded(site.name) === folded(shift.venueName) &&
    isAt(site, { lat: shift.venueLat, lng: shift.venueLng }, shift.venueAddress)
  );
}

/** The agency's saved venues, and the places that the file's own rows give a position. */
export class Venues {
  /** By name, and then by position and address. */
  private readonly inFile = new Map<string, Map<string, Site>>();
  /** By name and address, the places in the file that a row with no position could mean. */
  private readonly meant = new Map<string, Site[]>();
  private readonly unplaced = new Map<
    string,
    { mention: Mention; row: SheetRow; rows: number }
  >();

  private constructor(
    private readonly run: Run,
    private readonly saved: ReadonlyMap<string, Site>,
  ) {}

  static async load(
    tx: Database,
    run: Run,
    mentions: readonly Mention[],
  ): Promise<Venues> {
    const { id, name, address, lat, lng } = venues;
    const saved = await tx
      .select({ id, name, address, lat, lng })
      .from(venues)
      .where(eq(venues.agencyId, run.caller.agency.id));
    const all = new Venues(
      run,
      new Map(saved.map(site => [folded(site.name), site])),
    );
    // Rows with an address go first, so that the others at the same position share it.
    await eachInSlices(
      mentions,
      mention => mention.address && all.siteAt(mention),
    );
    await eachInSlices(
      mentions,
      mention => mention.address || all.siteAt(mention),
    );

    // A name that stands for several places, as a chain's does, is saved for none of them.
    await eachInSlices(all.inFile, ([key, sites]) => {
      const [site] = sites.values();
      if (site && sites.size === 1 && !all.saved.has(key)) {
        Object.assign(site, { id: randomUUID(), isNew: true });
      }
    });
    return all;
  }

  /** The place of a row that has its own position. */
  private siteAt({ key, name, address, point }: Mention): Site | undefined {
    if (!point) {
      return undefined;
    }
    const sites = this.inFile.get(key) ?? new Map<string, Site>();
    const [first] = sites.values();
    const saved = this.saved.get(key);
    const site = [first, saved].find(
      each => each && isAt(each, point, address),
    ) ?? {
      name,
      address: address ?? saved?.address ?? name,
      ...point,
    };
    if (site === first) {
      return site;
    }
    const place = `${site.lat} ${site.lng} ${folded(site.address)}`;
    this.inFile.set(key, sites.set(place, sites.get(place) ?? site));
    return sites.get(place);
  }

  /** Whether any row gives this venue a position. */
  isPlacedByFile({ key }: Mention): boolean {
    return this.inFile.has(key);
  }

  /** By the row's own position, or another row's for that venue, or else the saved venue's. */
  find(mention: Mention): Site | undefined {
    const { key, address, point } = mention;
    const sites = this.inFile.get(key);
    if (point || !sites) {
      return this.siteAt(mention) ?? this.saved.get(key);
    }
    const written = `${key}\0${address ?? ''}`;
    const meant =
      this.meant.get(written) ??
      [...sites.values()].filter(
        each =>
          !address ||
          each.address === each.name ||
          overlap(each.address, address),
      );
    this.meant.set(written, meant);
    return meant.length === 1 ? meant[0] : undefined;
  }

  /** As `find`, for a row that needs its place: it reports what is wrong or surprising. */
  require(
    mention: Mention,
    { source }: Row<unknown>,
    rows: number,
  ): Site | undefined {
    const { findings } = this.run;
    const site = this.find(mention);
    const saved = this.saved.get(mention.key);
    if (site && site !== saved && isRoughPosition(site)) {
      findings.warn(
        { code: 'rough_position', values: { name: site.name } },
        source,
      );
    }
    if (site && saved) {
      const values = { name: saved.name, address: saved.address };
      if (site !== saved) {
        findings.warn({ code: 'saved_venue_differs', values }, source);
      } else if (mention.address && !overlap(mention.address, saved.address)) {
        findings.warn({ code: 'saved_venue_used', values }, source);
      }
    } else if (!site && this.isPlacedByFile(mention)) {
      faultAt(this.run, source, VENUE, { code: 'ambiguous_venue' });
    } else if (!site) {
      const first = this.unplaced.get(mention.key) ?? {
        mention,
        row: source,
        rows: 0,
      };
      this.unplaced.set(mention.key, { ...first, rows: first.rows + rows });
    }
    return site;
  }

  /** One fault for each venue with no position, however many rows name it. */
  reportUnplaced(): ImportReport['unplacedVenues'] {
    return [...this.unplaced.values()].map(({ mention, row, rows }) => {
      const { name, address = '', linkFault } = mention;
      faultAt(this.run, row, VENUE, {
        code: 'venue_unplaced',
        values: { name, rows, why: linkFault ? { code: linkFault } : '' },
      });
      return { name, address, rows };
    });
  }
}
