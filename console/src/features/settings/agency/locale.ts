import { defineTexts } from '../../../lib/i18n';

export const useT = defineTexts({
  en: {
    title: 'Agency',
    intro:
      'Who you are, how your crew reach you, and the limits that every shift follows.',
    identity: 'Identity',
    identityHint:
      'You pay in {{currency}}, and your short name is “{{slug}}”. Neither can change.',
    country: 'Country',
    countryHint: 'Says how to read dates and phone numbers in an import.',
    timezone: 'Time zone',
    timezoneHint: 'Every time, here and in the app, is shown in it.',
    timezoneMoved:
      'Shifts that are already published keep their moment, so their times will read differently.',
    office: 'Office contact',
    officeHint: 'The app offers these wherever it tells someone to ask you.',
    checkIn: 'Check-in',
    checkInHint:
      'A check-in from outside the radius is accepted, and flagged for you.',
    checkInRadiusM: 'Radius',
    radiusHint: 'A venue or a shift may have its own.',
    checkInWindowMin: 'Opens before the call time',
    booking: 'Booking',
    bookingHint: 'Checked whenever someone is booked or drops out.',
    releaseNoticeHours: 'Notice to drop out',
    noticeHint: 'With less, they must ask you.',
    restHours: 'Rest between days',
    restHint: 'Less gives you a warning.',
    maxDayHours: 'Most hours in any 24',
    maxHint: 'More needs a reason.',
    records: 'Pay records',
    recordsHint:
      'Employers must keep them: for six years in the UK, four in Spain and three in the US.',
    payRecordYears: 'Keep an erased person’s name on them for',
    years: 'years',
  },
  es: {
    title: 'Agencia',
    intro:
      'Los datos de tu agencia, su contacto y los límites que se aplican a cada turno.',
    identity: 'Identidad',
    identityHint:
      'Tu agencia paga en {{currency}} y su nombre corto es «{{slug}}». No se pueden cambiar.',
    country: 'País',
    countryHint: 'Indica cómo leer fechas y teléfonos al importar.',
    timezone: 'Zona horaria',
    timezoneHint: 'Todas las horas, aquí y en la app, se muestran en ella.',
    timezoneMoved:
      'Los turnos ya publicados conservan su instante, así que sus horas se leerán de otra forma.',
    office: 'Contacto de la oficina',
    officeHint:
      'La app lo muestra cuando alguien tiene que hablar con la oficina.',
    checkIn: 'Fichaje',
    checkInHint:
      'Un fichaje fuera del radio se acepta y se marca para que lo revises.',
    checkInRadiusM: 'Radio',
    radiusHint: 'Un recinto o un turno puede tener el suyo.',
    checkInWindowMin: 'Antelación para fichar',
    booking: 'Reservas',
    bookingHint:
      'Se comprueba al reservar a alguien y cuando alguien renuncia.',
    releaseNoticeHours: 'Preaviso de renuncia',
    noticeHint: 'Con menos, deben pedírtelo.',
    restHours: 'Descanso entre días',
    restHint: 'Con menos, verás un aviso.',
    maxDayHours: 'Máximo en 24 horas',
    maxHint: 'Para superarlo hace falta un motivo.',
    records: 'Registros de pago',
    recordsHint:
      'La empresa debe conservarlos: seis años en el Reino Unido, cuatro en España y tres en EE.\u00a0UU.',
    payRecordYears: 'Conservar el nombre de una persona borrada durante',
    years: 'años',
  },
});
