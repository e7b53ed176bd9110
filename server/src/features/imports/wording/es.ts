import type { en } from './en';

export const es: typeof en = {
  not_utf8:
    'Este texto no está en UTF-8, desde la línea {line}. Indica su codificación (Excel para Windows guarda en Windows-1252) o vuelve a guardar la hoja como .xlsx o «CSV UTF-8».',
  is_utf8: 'Este texto está en UTF-8, y {encoding} lo estropearía.',
  not_in_encoding: 'Este texto no está en {encoding}.',
  unknown_encoding: 'No existe la codificación «{encoding}».',
  old_workbook:
    'Es un libro .xls o tiene contraseña. Guárdalo como .xlsx, sin contraseña.',
  bad_workbook:
    'No es un libro .xlsx o está dañado. Vuelve a guardarlo como .xlsx o CSV.',
  workbook_too_large:
    'Este libro es demasiado grande. Copia las filas que necesites en uno nuevo o guárdalas como CSV.',
  too_many_rows: 'El archivo tiene más de 100.000 filas. Divídelo.',
  unknown_sheet: 'No hay ninguna hoja llamada «{sheet}».',
  unpaired_quotes:
    'Aquí hay comillas sin cerrar, así que no se leyó el resto. Dentro de una celda entrecomillada, escribe " como "".',

  no_header:
    'El archivo no tiene encabezado: una de las primeras filas debe nombrar sus columnas, como {examples}.',
  talent_examples: 'Nombre y Correo',
  shifts_examples: 'Fecha, Inicio, Fin, Puesto, Recinto y Tarifa',
  grid: 'Esto es un cuadrante de personas por días. Hace falta una fila por turno, o por persona y turno, con columnas como Fecha, Inicio, Fin, Puesto, Recinto, Tarifa y Correo.',
  repeated_column:
    'La columna {letter} contiene lo mismo. Ignora una de las dos.',
  missing_column: 'Falta una columna para {field}.',
  field_fullName: 'el nombre',
  field_email: 'el correo',
  field_role: 'el puesto',
  field_date: 'la fecha',
  field_callTime: 'la hora de inicio',
  field_endTime: 'la hora de fin',
  field_payRate: 'la tarifa',
  field_venueName: 'el recinto',
  field_venueLat: 'la latitud',
  field_venueLng: 'la longitud',
  unknown_column: 'Ninguna columna se llama «{heading}».',
  unknown_target: 'Una columna no puede ser «{field}». Elige entre {fields}.',

  too_many_cells:
    'Esta fila tiene más celdas que el encabezado. Pon entre comillas las que contengan el separador.',
  empty_or_merged:
    'Es obligatorio. Si es igual que arriba, como bajo una celda combinada, rellena hacia abajo.',
  crossed_out: 'Esto está tachado. Bórralo o quita el tachado.',
  formula_error: 'Esto es un error de la hoja de cálculo, no un valor.',
  formula_unsaved:
    'Esta fórmula se guardó sin su resultado. Abre el libro en una hoja de cálculo y vuelve a guardarlo.',
  at_most: 'El máximo es {limit}.',
  at_least: 'El mínimo es {limit}.',
  rounded_number:
    'La notación científica puede haber perdido cifras. Da formato de número a la columna y vuelve a guardar.',
  not_whole: 'Introduce un número entero.',
  ambiguous_count: 'Ese signo puede indicar miles o decimales. Quítalo.',
  foreign_money: 'Esta agencia paga en {currency}.',
  not_a_unit: 'Escribe hora o turno.',
  two_rates: 'Esta fila se paga por hora y por turno. Deja solo una.',
  not_a_language: 'Escribe español o inglés.',
  not_a_break: 'Escribe una duración, como 45 min o 1 h.',
  ambiguous_break: 'Pueden ser minutos u horas. Añade min o h.',
  lost_digits:
    'La hoja de cálculo lo tomó por un número y perdió cifras. Da formato de texto a la columna y escríbelo de nuevo.',
  lost_zeros:
    'Introduce exactamente cuatro cifras. La hoja de cálculo quita los ceros iniciales si la columna no tiene formato de texto o 0000.',

  not_a_date: 'Escribe una fecha real, como 2027-06-14 o 14 jun 2027.',
  other_date_order: 'Esto no es una fecha en el orden {order}.',
  no_year: 'A esta fecha le falta el año. Escríbela como 14 jun 2027.',
  ambiguous_date:
    'Esta fecha es ambigua, y las demás filas no aclaran el orden del día y el mes.',
  day_number:
    'Es un número de serie de la hoja de cálculo. Da formato de fecha u hora a la columna y vuelve a guardar.',
  wrong_weekday: 'El {day} no cae en ese día de la semana.',
  not_a_time:
    'Escribe una hora como 18:00, o una fecha y una hora como 2027-06-14 18:00.',
  not_a_span: 'Escribe un inicio y un fin, como 18:00–23:00.',
  not_an_offset:
    '«{zone}» no es un desfase como +01:00. Sin él, la hora es la de la agencia.',
  morning_or_evening:
    'Puede ser de mañana o de tarde. Usa el reloj de 24 horas, o añade am o pm.',
  decimal_hours:
    'Pueden ser horas y minutos, o un decimal. Escríbelo con dos puntos, como 17:30.',
  run_of_days:
    'Sería un solo turno de más de un día. Pon cada día en su fila. Si es un solo turno, escribe cada fin con su fecha en una misma celda.',
  skipped_time:
    'Ese día el cambio de hora se salta las {clock} en {zone}. Escribe una hora que exista.',
  repeated_time:
    'Ese día el cambio de hora repite las {clock} en {zone}. Añade {first} para la primera o {second} para la segunda.',
  ends_next_day:
    'El fin debe ser posterior al inicio. Un turno que pasa de medianoche termina con la fecha del día siguiente.',

  same_person: 'La fila {row} es la misma persona. Deja solo una.',
  same_payroll_ref: 'La fila {row} tiene la misma referencia de nómina.',
  payroll_ref_of_other: 'Es la referencia de nómina de {name} ({email}).',

  same_shift:
    'La fila {row} tiene el mismo título, puesto, recinto y horario. Deja solo una, o añade una columna con el correo de cada persona.',
  differs_within_shift: 'La fila {row} es el mismo turno, con otro valor aquí.',
  same_reference:
    'La fila {row} es otro turno con la misma referencia. Si es la del encargo, usa esta columna como referencia del evento.',
  ambiguous_reference:
    'Hay {count} turnos con esta referencia. Da a cada uno la suya, en la agenda y en el archivo.',
  venue_unplaced:
    'El recinto {name} no tiene ubicación. Guárdalo como recinto, o indica sus coordenadas o un enlace de mapa. Filas que lo nombran: {rows}. {why}',
  ambiguous_venue:
    'El archivo sitúa este recinto en otra dirección, o en varias. Indica en esta fila sus coordenadas o un enlace de mapa.',
  unknown_forms: 'Escribe los identificadores de formularios de esta agencia.',
  unknown_qualification: 'La agencia no tiene la acreditación «{name}».',
  unknown_person:
    'Nadie de la agencia tiene el correo, el nombre o la referencia de nómina «{person}». Añade antes a esa persona.',
  ambiguous_person: 'Hay varias personas llamadas {person}. Escribe su correo.',
  person_twice: '{name} ya está en este turno en la fila {row}.',
  cannot_book: 'No se puede asignar a {name}. {why}',
  cannot_change: 'Este turno no se puede cambiar. {why}',
  cannot_move: 'Este turno no se puede mover mientras lo tenga {names}. {why}',

  other_sheets:
    'Solo se leyó la hoja «{sheet}». También hay filas que importar en: {others}.',
  hidden_rows: 'Las filas ocultas se leyeron como las demás.',
  not_data: 'Se omitieron totales, notas y títulos de sección.',
  day_off: 'Se omitieron los días libres.',
  skipped: 'Fuera de la importación, como se pidió.',
  left_out_by_status: 'Se omite por «{status}».',
  status_not_applied:
    'Se omite por «{status}». Una importación no cancela turnos ni desactiva a nadie.',
  no_birth_year: 'No se guarda la fecha de nacimiento, porque le falta el año.',
  deactivated:
    'Las personas desactivadas siguen así, salvo que se las reincorpore.',
  erased_left_out:
    'Se omite porque sus datos se borraron. Quita a esa persona también de tu hoja. Si ha vuelto, añádela a mano en Personas.',
  erased_not_booked:
    'No se asigna a una persona que figura aquí, porque sus datos se borraron. Quítala también de tu hoja.',
  dates_may_be_swapped:
    'En la columna {letter}, la hoja de cálculo solo convirtió en fechas las celdas que se pueden leer en ambos órdenes. Comprueba que no haya intercambiado el día y el mes.',
  long_shift: 'El fin se lee como del día siguiente, más de 16 horas después.',
  split_shift:
    'La columna {letter} parece un segundo turno del mismo día, y no se leyó. Pon cada turno en su fila.',
  high_hourly_rate:
    'La tarifa se lee por hora, y es alta para una hora. Si es por el turno entero, añade «por turno» o titula la columna Tarifa por turno.',
  name_divided:
    'En los nombres de tres palabras o más, se tomaron dos como apellidos. Para dividir uno de otro modo, escríbelo como «Apellidos, Nombre».',
  past_shift: 'Turnos nuevos que ya han terminado.',
  looks_moved:
    'Este turno nuevo parece uno que se ha movido: {title} ({role}), {when}, que sigue como está. Cancélalo, o da una referencia a los turnos y actualízalos.',
  rough_position:
    'La posición de {name} es tan imprecisa que podrían marcarse todos los fichajes. Indica un enlace de mapa con marcador o unas coordenadas con cuatro decimales.',
  saved_venue_used:
    'Se usó el recinto guardado {name}, cuya dirección es {address}.',
  saved_venue_differs:
    'El recinto guardado {name} tiene otra dirección o ubicación. Estos turnos llevan las del archivo.',
  not_booked_again:
    'No se volvió a asignar a {name}, que dejó este turno o a quien se le quitó.',
  still_booked:
    '{name} no figura en el archivo para este turno, y lo conserva.',
};
