import { defineTexts } from '../../lib/i18n';

export const useT = defineTexts({
  en: {
    title: 'Offer it to everyone free?',
    free_one:
      '1 person is free and qualified. They are told now, and are booked at once if they accept.',
    free_other:
      '{{count, number}} people are free and qualified. They are told now, and the first to accept are booked at once.',
    nobody:
      'Nobody else in this role is both free and qualified. You can still pick someone by name.',
    offer_one: 'Offer to 1 person',
    offer_other: 'Offer to {{count, number}} people',
    offered_one: 'Offered to 1 person',
    offered_other: 'Offered to {{count, number}} people',
    notNow: 'Not now',
    addSpot: 'Add a spot',
  },
  es: {
    title: '¿Ofrecerlo a quien esté libre?',
    free_one:
      'Hay 1 persona libre que cumple los requisitos. Se le avisa ahora y, si acepta, la plaza es suya.',
    free_other:
      'Hay {{count, number}} personas libres que cumplen los requisitos. Se les avisa ahora, y las plazas son para quienes acepten primero.',
    nobody:
      'Nadie más de este puesto está libre y cumple los requisitos. Aún puedes elegir a alguien por su nombre.',
    offer_one: 'Ofrecer a 1 persona',
    offer_other: 'Ofrecer a {{count, number}} personas',
    offered_one: 'Ofrecido a 1 persona',
    offered_other: 'Ofrecido a {{count, number}} personas',
    notNow: 'Ahora no',
    addSpot: 'Añadir una plaza',
  },
});
