import { request } from 'node:http';
import { agencyEndpoints, endpoints } from '@callmark/contract';
import { inMinutes, type TestAgency, type TestTalent } from '../actors';
import { hoursAhead, reread } from '../bookings';
import { pdf } from '../files';
import { runPay, toldAbout, workShift } from '../paperwork';

/** Where each of the writes below ends up, after anything else that it changes. */
export const LAST_TABLES = 'attendance, media, notifications, payments';

export async function download(talent: TestTalent, key: string) {
  const reply = await talent.send(endpoints.getMedia, { params: { key } });
  return reply.ok ? Buffer.from(await reply.arrayBuffer()) : null;
}

/** A check-in, an upload, a booking and a pay run, which can be sent any number of times. */
export async function prepareWrites(agency: TestAgency, talent: TestTalent) {
  await workShift(agency, talent);
  const { shift: today } = await agency.addBooking(talent);
  const later = await agency.addShift(hoursAhead(48));
  const applicant = await agency.addTalent();
  const application = await applicant.apply(later);
  const arrival = { at: inMinutes(-1), photoKey: (await talent.upload()).key };

  return {
    arrival,
    send: () => [
      talent.checkIn(today, arrival),
      talent.upload(pdf()),
      agency.book(application),
      runPay(agency),
    ],
    async stored() {
      const attendance = await talent.call(endpoints.listAttendance);
      const payments = await agency.call(agencyEndpoints.listPayments);
      return {
        arrivals: attendance.items
          .filter(({ shiftId }) => shiftId === today.id)
          .map(made => ({
            at: made.checkInAt,
            photoKey: made.checkInPhotoKey,
          })),
        filled: (await reread(agency, later)).filled,
        told: (await toldAbout(applicant, application)).map(({ kind }) => kind),
        paid: payments.items.map(({ lines }) => lines.map(line => line.amount)),
      };
    },
  };
}

/** Sends the beginning of a file, and no more. */
export function beginUpload({ url, token }: TestTalent, bytes = 200_000) {
  const upload = request(`${url}${endpoints.uploadMedia.path}`, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${token}`,
      'content-type': 'multipart/form-data; boundary=edge',
    },
  }).on('error', () => {});
  upload.write(
    '--edge\r\nContent-Disposition: form-data; name="file"; filename="a.pdf"\r\n\r\n',
  );
  upload.write(pdf(bytes));
  return upload;
}
