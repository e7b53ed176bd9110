import {
  agencyEndpoints,
  endpoints,
  MINUTE_MS,
  toIso,
} from '@callmark/contract';
import { describe, expect } from 'vitest';
import { jpeg } from '../../../server/test/actors';
import { checkIn, it, refusal } from '../../../test/app-fixtures';
import type { RunningApp } from '../../../test/running-app';
import { selectOutbox } from '../../redux/selectors/outbox';

const RUINED_PHOTOS = {
  gone: (app: RunningApp) =>
    app.photo().finally(() => app.phone.keptFiles.clear()),
  empty: (app: RunningApp) => app.photo(new Uint8Array()),
  'cut short': async (app: RunningApp) =>
    app.photo((await jpeg()).subarray(0, 100)),
};

describe.for(Object.entries(RUINED_PHOTOS))(
  'when the phone died and left the photo %s',
  ([, ruined]) => {
    it('a check-out goes without it', async ({ app, shift, talent }) => {
      await checkIn(app, shift);
      await app.pass(MINUTE_MS);
      const photo = await ruined(app);
      await app.outbox.checkOut({ shiftId: shift.id, fix: null, photo });
      await app.idle();

      expect((await talent.call(endpoints.listAttendance)).items).toMatchObject(
        [{ hours: '0.02', checkOutPhotoKey: null }],
      );
      expect(app.select(selectOutbox)).toEqual([]);
    });

    it("the agency still gets a check-in's time and place", async ({
      app,
      shift,
      agency,
    }) => {
      const at = toIso(app.clock.now());
      const fix = { lat: 51.5, lng: -0.12, accuracyM: 10, mocked: false };
      const photo = await ruined(app);
      await app.outbox.checkIn({ shiftId: shift.id, fix, photo });
      await app.idle();

      expect(
        (await agency.call(agencyEndpoints.listRefusedAttendance)).items,
      ).toMatchObject([{ kind: 'check_in', at, distanceM: 0, photoKey: null }]);
      expect(app.select(selectOutbox)).toMatchObject([
        {
          refusal: {
            code: 'invalid',
            reason: expect.stringMatching(/agency has its time/),
            fields: { photoKey: 'Add a photo.' },
          },
        },
      ]);
    });
  },
);

it.for([
  ['POST /media', 'not_encrypted'],
  ['POST /attendance/check-in', 'unreadable_body'],
] as const)(
  'sends a check-in again when %s was refused for how it travelled: %s',
  async ([request, cause], { app, shift, talent }) => {
    const mend = app.intercept(request, () => refusal(cause));
    const checkInAt = toIso(app.clock.now());
    await checkIn(app, shift);
    await app.pass(MINUTE_MS);
    await app.relaunch(mend);

    expect((await talent.call(endpoints.listAttendance)).items).toMatchObject([
      { checkInAt },
    ]);
  },
);
