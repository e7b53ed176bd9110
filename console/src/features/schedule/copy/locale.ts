import { defineTexts } from '../../../lib/i18n';

export const useT = defineTexts({
  en: {
    week: 'Copy the week of {{days}}',
    event: 'Copy {{name}}',
    shifts_one: 'Copy this shift',
    shifts_other: 'Copy {{count, number}} shifts',
    narrowed: 'Only the shifts that match your filters are copied.',
    nothing: 'There are no shifts to copy',
    nothingDetail: 'Go to the week that you want to copy from.',
    tooMany:
      'One copy takes at most {{limit, number}} shifts. Narrow them by day or role in the schedule’s list.',
    firstDay: 'The copy starts on',
    times: 'Number of copies',
    once: 'Make more than one to repeat it.',
    repeats_one: 'One a day. The last starts on {{day}}.',
    repeats_other:
      'One every {{count, number}} days. The last starts on {{day}}.',
    sameDay: 'To repeat it, start the copy on a later day.',
    withCrew: 'Book the same crew',
    crewHint:
      'Each person is checked and told. You will see anyone who cannot be booked.',
    asNewEvent: 'Make it a new event',
    eventName: 'Name of the new event',
    stays: 'Copies stay in their event.',
    submit_one: 'Publish 1 shift',
    submit_other: 'Publish {{count, number}} shifts',
    done_one: '1 shift published',
    done_other: '{{count, number}} shifts published',
  },
  es: {
    week: 'Copiar la semana del {{days}}',
    event: 'Copiar {{name}}',
    shifts_one: 'Copiar este turno',
    shifts_other: 'Copiar {{count, number}} turnos',
    narrowed: 'Solo se copian los turnos que cumplen tus filtros.',
    nothing: 'No hay turnos que copiar',
    nothingDetail: 'Ve a la semana que quieras copiar.',
    tooMany:
      'Una copia admite {{limit, number}} turnos como máximo. Fíltralos por día o puesto en la lista de la agenda.',
    firstDay: 'La copia empieza el',
    times: 'Número de copias',
    once: 'Haz más de una para repetirlo.',
    repeats_one: 'Una al día. La última empieza el {{day}}.',
    repeats_other:
      'Una cada {{count, number}} días. La última empieza el {{day}}.',
    sameDay: 'Para repetirlo, empieza la copia otro día.',
    withCrew: 'Reservar al mismo equipo',
    crewHint:
      'Se comprueba y se avisa a cada persona. Verás a quién no se ha podido reservar.',
    asNewEvent: 'Crear un evento nuevo',
    eventName: 'Nombre del nuevo evento',
    stays: 'Las copias se quedan en su evento.',
    submit_one: 'Publicar 1 turno',
    submit_other: 'Publicar {{count, number}} turnos',
    done_one: '1 turno publicado',
    done_other: '{{count, number}} turnos publicados',
  },
});
