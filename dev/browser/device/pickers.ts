import type { TemporaryFile } from '../../../src/device/files';
import type { Picked, Pickers } from '../../../src/device/pickers';
import { drawCertificate, drawReceipt } from '../../pictures/papers';
import { STAFF_ENTRANCE } from '../../pictures/scenes';
import { temporaryFile } from './files';
import { permissions } from './permissions';
import { photograph, svgUri } from './photos';

function chooseFile(accept: string): Promise<File | undefined> {
  const input = document.createElement('input');
  Object.assign(input, { type: 'file', accept });
  return new Promise(resolve => {
    input.onchange = input.oncancel = () => resolve(input.files?.[0]);
    input.click();
  });
}

async function pick(
  accept: string,
  prepare: (file: File) => TemporaryFile | Promise<TemporaryFile>,
): Promise<Picked> {
  const chosen = await chooseFile(accept);
  if (!chosen) {
    return { outcome: 'cancelled' };
  }
  try {
    return { outcome: 'picked', file: await prepare(chosen) };
  } catch {
    return { outcome: 'unreadable' };
  }
}

/** What somebody on the current screen would point the camera at. */
function subject(): string {
  const screen = window.location.pathname;
  if (/document/i.test(screen)) {
    return drawCertificate({
      title: 'Emergency First Aid at Work',
      holder: 'The bearer',
    });
  }
  if (/expense/i.test(screen)) {
    return drawReceipt({
      seller: 'Lantern Cabs',
      item: 'Fare',
      amount: '12.50',
      date: new Date().toISOString().slice(0, 10),
    });
  }
  return STAFF_ENTRANCE;
}

async function takePhoto(): Promise<Picked> {
  return (await permissions.request('camera')) === 'granted'
    ? { outcome: 'picked', file: await photograph(svgUri(subject())) }
    : { outcome: 'denied' };
}

export const pickers: Pickers = {
  photo: source =>
    source === 'camera'
      ? takePhoto()
      : pick('image/*', file => photograph(URL.createObjectURL(file))),
  pdf: () =>
    pick('application/pdf', file => ({
      ...temporaryFile(file),
      originalName: file.name,
    })),
};
