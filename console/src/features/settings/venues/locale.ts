import { defineTexts } from '../../../lib/i18n';

export const useT = defineTexts({
  en: {
    title: 'Venues',
    intro:
      'Save a place once, and every shift there gets its address, pin and check-in radius.',
    add: 'Add venue',
    adding: 'New venue',
    editing: 'Edit venue',
    search: 'Search venues',
    address: 'Address',
    radius: 'Radius',
    position: 'Position',
    empty: 'No venues yet',
    emptyDetail:
      'Add the places where your crew work. All you need is a name, an address and a map link.',
  },
  es: {
    title: 'Recintos',
    intro:
      'Guarda un recinto una vez y sus turnos tendrán su dirección, su posición y su radio de fichaje.',
    add: 'Añadir recinto',
    adding: 'Nuevo recinto',
    editing: 'Editar recinto',
    search: 'Buscar recintos',
    address: 'Dirección',
    radius: 'Radio',
    position: 'Posición',
    empty: 'Aún no hay recintos',
    emptyDetail:
      'Añade los recintos donde trabaja tu personal. Basta con un nombre, una dirección y un enlace de mapa.',
  },
});
