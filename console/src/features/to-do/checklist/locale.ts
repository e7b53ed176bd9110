import { defineTexts } from '../../../lib/i18n';

export const useT = defineTexts({
  en: {
    title: 'Set up your agency',
    intro:
      'A few steps to your first event. After that, whatever needs your decision appears on this page.',
    finish: 'Finish setting up',
    progress: '{{done}} of {{total}} done',
    hide: 'Hide this checklist',
    payRules: {
      title: 'Say how work is paid',
      detail:
        'Minimum hours, overtime, premiums and holiday pay. There are starting points for the UK, the US, California and Spain, which are not legal advice.',
      action: 'Set pay rules',
    },
    people: {
      title: 'Add your people',
      detail:
        'One at a time, or from the spreadsheet that you have. Each is invited to the app.',
      action: 'Add a person',
      import: 'Import',
    },
    venues: {
      title: 'Save a venue',
      detail: 'Paste its map link once. Check-ins are measured from there.',
      action: 'Add a venue',
    },
    shifts: {
      title: 'Publish your first event',
      detail: 'Give its days and roles, and people can apply at once.',
      action: 'New event',
    },
  },
  es: {
    title: 'Prepara tu agencia',
    intro:
      'Unos pocos pasos hasta tu primer evento. Después, lo que necesite tu decisión aparecerá en esta página.',
    finish: 'Terminar de configurar',
    progress: '{{done}} de {{total}} pasos',
    hide: 'Ocultar esta lista',
    payRules: {
      title: 'Indica cómo se paga el trabajo',
      detail:
        'Horas mínimas, horas extra, pluses y vacaciones. Hay puntos de partida para el Reino Unido, EE.\u00a0UU., California y España, que no son asesoramiento legal.',
      action: 'Definir reglas de pago',
    },
    people: {
      title: 'Añade a tu gente',
      detail:
        'Una a una o desde la hoja de cálculo que ya tienes. Cada persona recibe una invitación a la app.',
      action: 'Añadir a una persona',
      import: 'Importar',
    },
    venues: {
      title: 'Guarda un recinto',
      detail:
        'Pega una vez el enlace de su mapa. Los fichajes se miden desde ahí.',
      action: 'Añadir un recinto',
    },
    shifts: {
      title: 'Publica tu primer evento',
      detail:
        'Indica sus días y puestos, y la gente podrá solicitarlo al momento.',
      action: 'Nuevo evento',
    },
  },
});
