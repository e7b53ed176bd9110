import { defineTexts } from '../../../lib/i18n';

export const useT = defineTexts({
  en: {
    event: 'Event',
    booked: '{{filled, number}} of {{spots, number}} booked',
    copy: 'Copy or repeat',
    sheet: 'Sign-in sheet',
    addDays: 'Add days',
    addRoles: 'Add roles',
    edit: 'Edit name and client',
    details: 'Edit venue, brief and contact',
    cancel: 'Cancel event',
    role: 'Role',
    earlier: 'Earlier days',
    later: 'Later days',
    empty: 'This event has no shifts yet',
    emptyDetail: 'They appear here once its roles and days are published.',
    appliesTo_one: 'For the 1 shift that has not ended',
    appliesTo_other: 'For the {{count, number}} shifts that have not ended',
    onlyChanged: 'Only what you change here is changed on the shifts.',
    tellsName:
      'Shifts that carry the old name are renamed too, and their crew will be told.',
    tellsCrew: 'Everyone booked on them will be told.',
    tellsAll:
      'Their crew and applicants will be told, and asked to accept the new venue.',
  },
  es: {
    event: 'Evento',
    booked: '{{filled, number}} de {{spots, number}} plazas cubiertas',
    copy: 'Copiar o repetir',
    sheet: 'Hoja de firmas',
    addDays: 'Añadir días',
    addRoles: 'Añadir puestos',
    edit: 'Editar nombre y cliente',
    details: 'Editar recinto, instrucciones y contacto',
    cancel: 'Cancelar evento',
    role: 'Puesto',
    earlier: 'Días anteriores',
    later: 'Días siguientes',
    empty: 'Este evento aún no tiene turnos',
    emptyDetail: 'Aparecerán aquí cuando se publiquen sus puestos y días.',
    appliesTo_one: 'Para el único turno que no ha terminado',
    appliesTo_other: 'Para los {{count, number}} turnos que no han terminado',
    onlyChanged: 'En los turnos solo cambia lo que cambies aquí.',
    tellsName:
      'Los turnos que llevan el nombre anterior también cambian, y se avisará a quienes tengan reserva.',
    tellsCrew: 'Se avisará a todas las personas con reserva.',
    tellsAll:
      'Se avisará al equipo y a quienes los han solicitado, y se les pedirá que acepten el nuevo recinto.',
  },
});
