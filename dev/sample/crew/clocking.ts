import { mkdir, writeFile } from 'node:fs/promises';
import { hoursBetween, judgePosition, toMs } from '@callmark/contract';
import sharp from 'sharp';
import { attendance } from '../../../server/src/features/attendance/tables';
import { folderOf, pathOfFile } from '../../../server/src/features/media/disk';
import { media } from '../../../server/src/features/media/tables';
import { catchUpTimesheets } from '../../../server/src/features/timesheets/catch-up';
import { insertRows } from '../../../server/src/platform/db/insert-rows';
import { drawSelfie, type Face } from '../../pictures/scenes';
import { minutesAfter } from '../work';
import type { Office } from './office';
import { inTurn } from './profiles';
import type { Booking } from './staffing';

/** How somebody's day differed from an ordinary one. Null is a punch that never came. */
export interface Oddity {
  /** Minutes after the call time, and after the end. */
  arrives?: number | null;
  leaves?: number | null;
  degreesNorth?: number;
  accuracyM?: number;
  note?: string;
}

const FACES: Face[] = [
  { skin: '#7a4b32', shade: '#633a25', hair: '#15100e', bun: true },
  { skin: '#e9bd9c', shade: '#d3a17e', hair: '#6b4423' },
  { skin: '#f0c8ad', shade: '#dbab8c', hair: '#a8502a', bun: true },
  { skin: '#bb8258', shade: '#a06b45', hair: '#1c1412' },
];

let photos: Promise<Buffer[]> | undefined;

/** Stores one arrival photo for each booking, as its owner's upload. */
async function storePhotos(
  { context, crew, booker }: Office,
  bookings: Booking[],
): Promise<string[]> {
  const { MEDIA_DIR } = context.settings;
  const drawn = await (photos ??= Promise.all(
    FACES.map(face =>
      sharp(Buffer.from(drawSelfie(face)))
        .resize(360)
        .jpeg()
        .toBuffer(),
    ),
  ));
  const files = await Promise.all(
    bookings.map(async ({ talentId }) => {
      const photo = inTurn(
        drawn,
        crew.findIndex(({ id }) => id === talentId),
      );
      const file = {
        key: `${crypto.randomUUID()}.jpg`,
        agencyId: booker.caller.agency.id,
        talentId,
        mimeType: 'image/jpeg' as const,
        size: photo.length,
      };
      await mkdir(folderOf(MEDIA_DIR, talentId), { recursive: true });
      await writeFile(pathOfFile(MEDIA_DIR, file), photo);
      return file;
    }),
  );
  await context.db.execute(insertRows(media, files));
  return files.map(({ key }) => key);
}

/** Stores in bulk the punches that each phone would have sent by now, and has them priced. */
export async function clock(
  office: Office,
  bookings: Booking[],
  oddityOf: (
    booking: Booking,
    index: number,
  ) => Oddity | undefined = () => ({}),
): Promise<void> {
  const { db } = office.context;
  const { agency } = office.booker.caller;
  const ifPast = (time: string, minutes: number | null): string | null => {
    const punch = minutes === null ? null : minutesAfter(time, minutes);
    return punch && toMs(punch) < Date.now() ? punch : null;
  };
  const arrivals = bookings.flatMap((booking, index) => {
    const day = {
      arrives: inTurn([-12, -4, -18, -7, 2, -9, -24], index),
      leaves: inTurn([3, 0, 8, 5, 12], index),
      degreesNorth: inTurn([0.0002, 0.0005, 0.0001, 0.0008], index),
      accuracyM: inTurn([9, 14, 22], index),
      note: '',
      ...oddityOf(booking, index),
    };
    const inAt = ifPast(booking.shift.callTime, day.arrives);
    const outAt = ifPast(booking.shift.endTime, day.leaves);
    return inAt ? [{ ...booking, ...day, inAt, outAt }] : [];
  });
  if (arrivals.length === 0) {
    return;
  }

  const photoKeys = await storePhotos(office, arrivals);
  const rows = arrivals.map((arrival, index) => {
    const { shift, inAt, outAt, accuracyM } = arrival;
    const lat = shift.venueLat + arrival.degreesNorth;
    const lng = shift.venueLng;
    const position = { lat, lng, accuracyM, mocked: false };
    const { distanceM, flagReasons } = judgePosition(position, shift, agency);
    return {
      agencyId: agency.id,
      talentId: arrival.talentId,
      shiftId: shift.id,
      checkInAt: inAt,
      checkInReceivedAt: inAt,
      createdAt: inAt,
      checkInLat: lat,
      checkInLng: lng,
      checkInAccuracyM: accuracyM,
      checkInDistanceM: distanceM,
      checkInPhotoKey: photoKeys[index],
      checkInNote: arrival.note,
      flagReasons,
      checkOutAt: outAt,
      checkOutReceivedAt: outAt,
      hours: outAt && hoursBetween(inAt, outAt),
    };
  });
  await db.execute(insertRows(attendance, rows));
  await catchUpTimesheets(db, { agencyId: agency.id });
}
