import { endpoints, HOUR_MS } from '@callmark/contract';
import { act, screen } from '@testing-library/react-native';
import {
  bookedOn,
  button,
  hasButton,
  inHours,
} from '../../../test/screens/bookings';
import {
  anAttendance,
  aShift,
  aTimesheet,
} from '../../../test/screens/records';
import { pass, renderApp } from '../../../test/screens/render-app';

const ONE_TAP = 'Take photo and check in';
const at = (lat: number, more = {}) => ({
  outcome: 'fixed',
  fix: { lat, lng: -0.12, accuracyM: 10, mocked: false, ...more },
});

/** A position that comes only after the app has been suspended for a while. */
function slowly(found) {
  let deliver;
  return {
    answer: new Promise(resolve => (deliver = resolve)),
    async arriveAfter(ms: number) {
      jest.setSystemTime(Date.now() + ms);
      deliver(found);
      await pass(500);
    },
  };
}

async function arrive({
  located = at(51.5),
  permissions = {},
  times = {},
  brokenCameras = [],
} = {}) {
  const shift = aShift(times);
  const app = await renderApp({
    at: `shifts/${shift.id}/check/in`,
    lists: bookedOn(shift),
    arrange({ phone, server }) {
      Object.assign(phone, { located, brokenCameras });
      Object.assign(phone.permissions, permissions);
      server.answer(endpoints.checkIn, ({ id, shiftId, at: checkInAt }) =>
        anAttendance({ id, shiftId, checkInAt }),
      );
    },
  });
  return { ...app, sent: () => app.server.received(endpoints.checkIn) };
}

describe('checking in', () => {
  it('takes one tap at the venue, and leads to the shift with its time', async () => {
    const { user, sent } = await arrive();
    await user.press(button(ONE_TAP));
    await pass(500);
    expect(sent()).toMatchObject([{ lat: 51.5, photoKey: 'uploaded.jpg' }]);
    expect(screen.getByText('Checked in at 10:00')).toBeOnTheScreen();
  });

  it('lets the photo be taken with either camera, seen and retaken', async () => {
    const { user } = await arrive();
    expect(screen.getByTestId('front-camera')).toBeOnTheScreen();
    await user.press(button('Use the rear camera'));
    await user.press(button('Take the photo first'));
    expect(button('Check in')).toBeEnabled();
    expect(screen.queryByTestId('back-camera')).toBeNull();

    await user.press(button('Retake'));
    expect(screen.getByTestId('back-camera')).toBeOnTheScreen();
  });

  it('turns the camera off while another screen lies over it', async () => {
    const { user, phone } = await arrive();
    const camera = () =>
      screen.queryByTestId('front-camera', { includeHiddenElements: true });
    await act(async () => phone.tapReminder(aShift().id));
    expect(camera()).toBeNull();
    await user.press(button('Back'));
    expect(camera()).toBeVisible();
  });

  it.each([
    [/500 m from the venue, outside its 300 m radius/, at(51.5045)],
    [/could be out by more than 100 m/, at(51.5, { accuracyM: 101 })],
    [/simulated/, at(51.5, { mocked: true })],
  ])('warns of a flag, and takes a note: %s', async (reason, located) => {
    const { user, sent } = await arrive({ located });
    expect(screen.getByText(reason)).toBeOnTheScreen();
    await user.paste(screen.getByLabelText('Note for your agency'), 'Gate C');
    await user.press(button(ONE_TAP));
    await pass(500);
    expect(sent()).toMatchObject([{ ...located.fix, note: 'Gate C' }]);
    expect(screen.getByText('Checked in at 10:00')).toBeOnTheScreen();
  });

  it("goes by the venue's own radius", async () => {
    const { user, phone } = await arrive({
      located: at(51.5045),
      times: { checkInRadiusM: 800 },
    });
    expect(screen.queryByText(/flagged/)).toBeNull();
    phone.located = at(51.509);
    await user.press(button('Locate again'));
    expect(screen.getByText(/outside its 800 m radius/)).toBeOnTheScreen();
  });

  it('finds the position again after a wait in the queue', async () => {
    const { user, phone, sent } = await arrive({ located: at(51.5045) });
    phone.located = at(51.5001);
    await pass(61_000);
    await user.press(button(ONE_TAP));
    await pass(500);
    expect(sent()).toMatchObject([{ lat: 51.5001 }]);
  });

  it('stops to show a warning that only the new position brings', async () => {
    const { user, phone, sent } = await arrive();
    phone.located = at(51.5045);
    await pass(61_000);
    await user.press(button(ONE_TAP));
    await pass(500);
    expect(sent()).toEqual([]);
    expect(screen.getByText(/it will be flagged/)).toBeOnTheScreen();
  });

  it.each(['no_fix', 'off'])(
    'offers another try, or going on without a position: %s',
    async outcome => {
      const { user, sent } = await arrive({ located: { outcome } });
      expect(button('Try again')).toBeEnabled();
      await user.press(button('Check in without a position'));
      await pass(500);
      expect(sent()).toMatchObject([{ lat: null, lng: null, accuracyM: null }]);
    },
  );

  it('finds the position once location is switched on', async () => {
    const { user, phone } = await arrive({ located: { outcome: 'off' } });
    phone.located = at(51.5);
    await user.press(button('Try again'));
    expect(button(ONE_TAP)).toBeEnabled();
  });

  it('locates by itself on coming back from the settings', async () => {
    const { phone } = await arrive({ located: { outcome: 'off' } });
    phone.located = at(51.5);
    await act(async () => phone.moveTo('foreground'));
    expect(hasButton(ONE_TAP)).toBe(false);

    await act(async () => phone.moveTo('background'));
    await act(async () => phone.moveTo('foreground'));
    expect(button(ONE_TAP)).toBeEnabled();
  });

  it('uses location that was switched on without leaving the app', async () => {
    const { user, phone, sent } = await arrive({ located: { outcome: 'off' } });
    phone.located = at(51.5);
    await user.press(button('Check in without a position'));
    await pass(500);
    expect(sent()).toMatchObject([{ lat: 51.5 }]);
  });

  describe('with the phone back in a pocket before it has a position', () => {
    async function tapAndPocket(found) {
      const position = slowly(found);
      const app = await arrive({ located: position.answer });
      await app.user.press(button(ONE_TAP));
      await position.arriveAfter(2 * HOUR_MS);
      return app;
    }

    it.each([{ outcome: 'no_fix' }, at(51.5)])(
      'records the time of the tap, and no later position: $outcome',
      async found => {
        const { user, sent } = await tapAndPocket(found);
        await user.press(button('Check in without a position'));
        await pass(500);
        expect(sent()).toMatchObject([{ lat: null }]);
        expect(screen.getByText('Checked in at 10:00')).toBeOnTheScreen();
      },
    );

    it('takes a new time with a new position', async () => {
      const { user, phone } = await tapAndPocket({ outcome: 'no_fix' });
      phone.located = at(51.5);
      await user.press(button('Try again'));
      await user.press(button('Check in'));
      await pass(500);
      expect(screen.getByText('Checked in at 12:00')).toBeOnTheScreen();
    });
  });

  it('offers another try, or the other camera, when one does not start', async () => {
    const { user, phone } = await arrive({ brokenCameras: ['front'] });
    expect(screen.getByText(/did not start/)).toBeOnTheScreen();
    expect(button(ONE_TAP)).toBeDisabled();
    await user.press(button('Use the rear camera'));
    expect(button(ONE_TAP)).toBeEnabled();

    await user.press(button('Use the front camera'));
    phone.brokenCameras = [];
    await user.press(button('Try again'));
    expect(button(ONE_TAP)).toBeEnabled();
  });

  it('says why before each prompt', async () => {
    const permissions = { location: 'askable', camera: 'askable' };
    const { user, phone } = await arrive({ permissions });
    expect(phone.permissions).toMatchObject(permissions);
    for (const reason of ['Show that you are here', 'Use your camera']) {
      expect(screen.getByText(reason)).toBeOnTheScreen();
      await user.press(button('Continue'));
    }
    expect(button(ONE_TAP)).toBeEnabled();
  });

  it.each([
    ['location', 'Location is needed'],
    ['camera', 'The camera is needed'],
  ])('is blocked until %s is allowed in settings', async (name, title) => {
    const { user, phone } = await arrive({
      permissions: { [name]: 'blocked' },
    });
    expect(screen.getByText(title)).toBeOnTheScreen();
    expect(button(ONE_TAP)).toBeDisabled();

    await user.press(button('Open settings'));
    expect(phone.settingsOpened).toBe(1);
    phone.permissions[name] = 'granted';
    act(() => phone.moveTo('foreground'));
    await pass(500);
    expect(button(ONE_TAP)).toBeEnabled();
  });

  it('keeps the photo and the note on a full phone, and sends them once it has signal', async () => {
    const { user, phone, sent } = await arrive({ located: at(51.5045) });
    await user.paste(screen.getByLabelText('Note for your agency'), 'Gate C');
    phone.storageFull = true;
    act(() => phone.setOnline(false));
    await user.press(button(ONE_TAP));
    await pass(500);
    expect(screen.getByText(/Free some space/)).toBeOnTheScreen();
    expect(hasButton('Retake')).toBe(true);

    act(() => phone.setOnline(true));
    await pass(500);
    await user.press(button('Check in'));
    await pass(2000);
    expect(sent()).toMatchObject([{ note: 'Gate C' }]);
  });

  it('shows a refusal on the shift until it is dismissed, which asks first', async () => {
    const { user, server } = await arrive();
    server.refuse(endpoints.checkIn, 'outside_window');
    await user.press(button(ONE_TAP));
    await pass(500);
    expect(screen.getByText(/Check-in was not open/)).toBeOnTheScreen();

    await user.press(button('Dismiss'));
    expect(screen.getByText('Delete it from this phone?')).toBeOnTheScreen();
    await user.press(button('Delete'));
    await pass(500);
    expect(screen.queryByText(/Check-in was not open/)).toBeNull();
  });

  it('drops a refusal once the hours that it was for are approved', async () => {
    const { user, server, phone } = await arrive();
    server.refuse(endpoints.checkIn, 'outside_window');
    await user.press(button(ONE_TAP));
    async function approve(daysLater: number) {
      const { callTime: startAt, endTime: endAt } = inHours(24 * daysLater);
      server.lists.timesheets = [
        aTimesheet({
          shiftId: server.lists.shifts[0].id,
          decidedBy: 'query',
          updatedAt: endAt,
          startAt,
          endAt,
        }),
      ];
      act(() => phone.moveTo('foreground'));
      await pass(500);
      return screen.queryByText(/was not accepted/);
    }
    expect(await approve(7)).toBeOnTheScreen();
    expect(await approve(0)).toBeNull();
    expect(phone.keptFiles.size).toBe(0);
  });

  it('says when it opens to someone who is early', async () => {
    await arrive({ times: inHours(2) });
    expect(
      screen.getByText('Check-in opens at 11:00 on Mon 14 Jun.'),
    ).toBeOnTheScreen();
  });
});

describe('checking out', () => {
  async function leave(hoursToEnd: number, located = at(51.6)) {
    const shift = aShift(inHours(hoursToEnd - 5));
    const app = await renderApp({
      at: `shifts/${shift.id}/check/out`,
      lists: {
        ...bookedOn(shift),
        attendance: [
          anAttendance({ shiftId: shift.id, checkInAt: shift.callTime }),
        ],
      },
      arrange: ({ phone }) => (phone.located = located),
    });
    act(() => app.phone.setOnline(false));
    await app.user.press(button('Check out'));
    await pass(500);
    return app;
  }

  it('needs no photo and no signal, and is not flagged far from the venue', async () => {
    await leave(0.25);
    expect(screen.getByText('4 h 45 min clocked')).toBeOnTheScreen();
    expect(screen.getByText('Waiting to sync')).toBeOnTheScreen();
    expect(screen.queryByText(/flagged/i)).toBeNull();
  });

  it('saves the time of the tap, unasked, when no position comes', async () => {
    const position = slowly({ outcome: 'no_fix' });
    await leave(0.25, position.answer);
    await position.arriveAfter(9 * HOUR_MS);
    expect(screen.getByText('4 h 45 min clocked')).toBeOnTheScreen();
  });

  it.each([
    [2, /This shift has 2 h to go/],
    [-20, /This shift ended 20 h ago/],
  ])('asks first with %i hours to go', async (hours, question) => {
    const { user } = await leave(hours);
    expect(screen.getByText(question)).toBeOnTheScreen();
    await user.press(button('Check out now'));
    await pass(500);
    expect(screen.getByText('Checked out at 10:00')).toBeOnTheScreen();
  });
});
