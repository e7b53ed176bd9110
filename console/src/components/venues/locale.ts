import { defineTexts } from '../../lib/i18n';

export const useT = defineTexts({
  en: {
    address: 'Address',
    addressHint:
      'As the crew will read it, with the staff entrance if there is one.',
    position: 'Position',
    positionHint:
      'Paste a full Google, Apple or OpenStreetMap link, coordinates or a plus code.',
    locate: 'Use my position',
    located: 'Found to within {{distance}}.',
    denied:
      'This browser may not give your position. Allow it in the site’s settings, or paste a link.',
    notLocated: 'Your position could not be found. Paste a link instead.',
    rough:
      'This position is so rough that every check-in may be flagged. Paste a map link with a pin, or coordinates to four decimals.',
    check: 'Check on a map',
    radius: 'Check-in radius',
    radiusHint:
      'A check-in from further away is flagged. Leave it empty for the agency’s {{distance}}.',
    plan: 'The venue, with a check-in radius of {{distance}}',
    unplaced: 'No position yet',
    walk: 'About {{minutes}} min on foot',
    follows:
      'Its shifts that have not ended will follow, and their applicants and crew will be told.',
    add: 'Add venue',
    added: '{{name}} was added',
  },
  es: {
    address: 'Dirección',
    addressHint:
      'Tal como la leerá el personal, con la entrada de servicio si la hay.',
    position: 'Posición',
    positionHint:
      'Pega un enlace completo de Google, Apple u OpenStreetMap, unas coordenadas o un plus code.',
    locate: 'Usar mi posición',
    located: 'Localizada con un margen de {{distance}}.',
    denied:
      'Este navegador no tiene permiso para dar tu posición. Permítelo en los ajustes del sitio o pega un enlace.',
    notLocated: 'No se pudo obtener tu posición. Pega un enlace.',
    rough:
      'Esta posición es tan imprecisa que podrían marcarse todos los fichajes. Pega un enlace de mapa con marcador o unas coordenadas con cuatro decimales.',
    check: 'Comprobar en un mapa',
    radius: 'Radio de fichaje',
    radiusHint:
      'Un fichaje desde más lejos se marca para revisión. Déjalo vacío para usar los {{distance}} de la agencia.',
    plan: 'El recinto, con un radio de fichaje de {{distance}}',
    unplaced: 'Aún sin posición',
    walk: 'Unos {{minutes}} min a pie',
    follows:
      'Sus turnos que no han terminado se actualizarán, y se avisará a solicitantes y personal.',
    add: 'Añadir recinto',
    added: 'Se ha añadido {{name}}',
  },
});
