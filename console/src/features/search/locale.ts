import { defineTexts } from '../../lib/i18n';

export const useT = defineTexts({
  en: {
    placeholder: 'Find a person, event, shift, venue or page',
    results: 'Results',
    groups: {
      pages: 'Go to',
      people: 'People',
      events: 'Events',
      shifts: 'Shifts',
      venues: 'Venues',
    },
    filled: '{{filled, number}} of {{spots, number}} booked',
    cancelled: 'Cancelled',
    hint: 'Try part of a name, an email, a client or a reference.',
  },
  es: {
    placeholder: 'Busca una persona, evento, turno, recinto o página',
    results: 'Resultados',
    groups: {
      pages: 'Ir a',
      people: 'Personas',
      events: 'Eventos',
      shifts: 'Turnos',
      venues: 'Recintos',
    },
    filled: '{{filled, number}} de {{spots, number}} plazas',
    cancelled: 'Cancelado',
    hint: 'Prueba con parte de un nombre, un correo, un cliente o una referencia.',
  },
});
