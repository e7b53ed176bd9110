import type { NewTalent, Profile } from '@callmark/contract';
import { inDays } from '../actors';
import type { Role } from '../jobs';
import { CREW_PREFIX } from '../people';

const NAMES = `
  Amara Nwosu, Tomasz Kowalczyk, Siobhán O’Connell, Rahul Desai, Lucía Fernández, Jack Whitmore,
  Fatima Rahman, Mateus Oliveira, Chloë Bennett, Kwame Asante, Ioana Popescu, Daniel Kim,
  Freya MacLeod, Yusuf Demir, Giulia Romano, Marcus Campbell, Mei Lin, Oliver Hartley,
  Zainab Hussain, Álvaro Núñez, Ellie Cartwright, Tunde Adeyemi, Marta Wiśniewska, Rhys Llewellyn,
  Anjali Nair, Connor Doyle, Inês Carvalho, Hassan Warsame, Poppy Sinclair, Nikos Papadakis,
  Keisha Thompson, Lukas Petrauskas, Hana Sato, George Ashworth, Camille Lefèvre, Arjun Gill,
  Niamh Gallagher, Emeka Obi, Sofía Restrepo, Ben Goldberg, Thuy Nguyen, Andrei Munteanu,
  Grace Mensah, Harry Pemberton, Leila Farahani, Diego Salazar, Isla Drummond, Omar Khalil,
  Eszter Nagy, Jamal Richards, Rosie Fairclough, Ivan Dimitrov, Nadia Benali, Sam Okonkwo,
  Beatriz Souza, Finlay Ross, Simran Kaur, Luca Bianchi, Abena Boateng, Tom Redfern,
  Oksana Shevchenko, Imran Chaudhry, Megan Pritchard, João Ferreira, Aaliyah Grant, Erik Sørensen,
  Carmen Ibáñez, Nathan Clarke, Yasmin Aziz, Piotr Zieliński, Holly Bradshaw, Wei Zhang,
  Maëlle Girard, Kofi Owusu, Erin Kavanagh, Vikram Rao, Paula Giménez, Reece Walker,
  Sade Bankole, Jonas Müller, Tilly Harcourt-Webb, Bilal Ahmed, Elena Marinescu, Lewis Tanner,
  Jia Wong, Santiago Vargas, Aoife Brennan, Dwayne Morrison, Klára Novák, Alfie Goodwin,
  Mariam Sesay, Ruben van der Berg, Georgia Lomax, Tariq Mahmood, Valentina Rossi, Owain Griffiths,
  Precious Moyo, Felix Baptiste, Anya Volkova, Joe Hargreaves, Ayşe Yılmaz, Miguel Santos,
  Lauren Whitaker, Ade Fashola, Katrina Ozola, Charlie Dunmore, Rukhsana Begum, Hugo Marchand,
  Bethan Vaughan, Isaac Tesfaye, Noemí Castaño, Max Thornbury, Divya Menon, Kieran Walsh`;

const ROLE_SETS: Role[][] = [
  ['Bartender', 'Waiting staff'],
  ['Event crew', 'Steward'],
  ['Host', 'Waiting staff'],
  ['Security', 'Steward'],
  ['Waiting staff'],
  ['Bartender', 'Barista'],
  ['First aider', 'Steward'],
  ['Kitchen porter', 'Event crew'],
  ['Host'],
  ['Security'],
  ['Barista', 'Waiting staff', 'Host'],
];

const HOMES: [street: string, district: string][] = [
  ['Mare Street', 'E8'],
  ['Coldharbour Lane', 'SW9'],
  ['Green Lanes', 'N4'],
  ['Rye Lane', 'SE15'],
  ['Uxbridge Road', 'W12'],
  ['Hoe Street', 'E17'],
  ['Kilburn High Road', 'NW6'],
];

const INVITED = 6;
const DEACTIVATED = 3;

/** Goes round and round a list, so that the sample is varied and yet the same each time. */
export function inTurn<Item>(items: readonly Item[], turn: number): Item {
  return items[turn % items.length] as Item;
}

function statusOf(fromEnd: number): Profile['status'] {
  if (fromEnd <= INVITED) {
    return 'invited';
  }
  return fromEnd <= INVITED + DEACTIVATED ? 'deactivated' : 'active';
}

function profileOf(
  name: string,
  index: number,
  { length }: string[],
): NewTalent & Pick<Profile, 'status'> {
  const [firstName = '', ...others] = name.trim().split(' ');
  const lastName = others.join(' ');
  const mailbox = `${firstName}.${lastName}`
    .toLowerCase()
    .normalize('NFD')
    .replace('ı', 'i')
    .replace(/[^a-z.]/g, '');
  const status = statusOf(length - index);
  const [street, district] = inTurn(HOMES, index);
  return {
    firstName,
    lastName,
    status,
    email: `${mailbox}@crew.test`,
    phone: `07700 900${100 + ((index * 271) % 900)}`,
    roles: inTurn(ROLE_SETS, index),
    payrollRef: CREW_PREFIX + String(index + 1).padStart(3, '0'),
    ...(status !== 'invited' && {
      dateOfBirth: inDays(-6800 - ((index * 1733) % 8000)),
      addressLine: `${3 + ((index * 37) % 180)} ${street}, London`,
      postcode: `${district} ${1 + (index % 9)}${inTurn(['AB', 'JT', 'QR', 'HN', 'XD'], index)}`,
      bankLast4: String(1000 + ((index * 7919) % 9000)),
      weeklyHoursLimit: index % 13 === 4 ? '20.00' : null,
    }),
  };
}

/** Everybody on the agency's books but the test logins. */
export const PROFILES = NAMES.split(',').map(profileOf);
