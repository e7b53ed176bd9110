import { defineTexts } from '../../../lib/i18n';

export const useT = defineTexts({
  en: {
    add: 'Add a person',
    addHint:
      'They get an invitation to the app, where they can fill in their own details.',
    addAndInvite: 'Add and invite',
    edit: 'Edit details',
    work: 'Work and pay',
    personal: 'Personal details',
    firstName: 'First name',
    lastName: 'Last name',
    emailHint: 'They sign in with it.',
    leaverHint: 'If it is a leaver’s email, their old record comes back.',
    language: 'Language',
    phonesLanguage: 'As on their phone',
    roles: 'Roles',
    rolesHint:
      'They hear of new shifts in these roles, or in all if there are none.',
    payrollRef: 'Payroll reference',
    weeklyHoursLimit: 'Weekly limit',
    limitHint: 'As on a student visa.',
    bankLast4: 'Account ending',
    bankHint: 'The last four digits.',
    dateOfBirth: 'Date of birth',
    addressLine: 'Address',
    postcode: 'Postcode',
  },
  es: {
    add: 'Añadir a una persona',
    addHint:
      'Recibirá una invitación a la app, donde podrá completar sus datos.',
    addAndInvite: 'Añadir e invitar',
    edit: 'Editar datos',
    work: 'Trabajo y nómina',
    personal: 'Datos personales',
    firstName: 'Nombre',
    lastName: 'Apellidos',
    emailHint: 'Lo usa para iniciar sesión.',
    leaverHint:
      'Si es el correo de alguien a quien diste de baja, se recupera su ficha.',
    language: 'Idioma',
    phonesLanguage: 'El de su móvil',
    roles: 'Puestos',
    rolesHint:
      'Se le avisa de los turnos nuevos de estos puestos, o de todos si no hay ninguno.',
    payrollRef: 'Ref. de nómina',
    weeklyHoursLimit: 'Límite semanal',
    limitHint: 'Como en un visado de estudiante.',
    bankLast4: 'Cuenta acabada en',
    bankHint: 'Los cuatro últimos dígitos.',
    dateOfBirth: 'Fecha de nacimiento',
    addressLine: 'Dirección',
    postcode: 'Código postal',
  },
});
