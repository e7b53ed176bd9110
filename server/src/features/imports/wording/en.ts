export const en = {
  // The file
  not_utf8:
    'This is not UTF-8 text, from line {line}. Say which encoding it has (Excel on Windows saves Windows-1252), or save the sheet again as .xlsx or "CSV UTF-8".',
  is_utf8: 'This is UTF-8 text, which {encoding} would garble.',
  not_in_encoding: 'This is not {encoding} text.',
  unknown_encoding: 'No encoding is called "{encoding}".',
  old_workbook:
    'This is an .xls workbook, or one with a password. Save it as .xlsx, without a password.',
  bad_workbook:
    'This is not an .xlsx workbook, or it is damaged. Save it again as .xlsx or CSV.',
  workbook_too_large:
    'This workbook is too large to read. Copy the rows that you need into a new one, or save them as CSV.',
  too_many_rows: 'The file has more than 100,000 rows. Split it.',
  unknown_sheet: 'There is no sheet called "{sheet}".',
  unpaired_quotes:
    'The quotation marks here do not pair up, so the rest was not read. Within a quoted cell, write " as "".',

  // The header
  no_header:
    'The file has no header: a row near the top must name its columns, such as {examples}.',
  talent_examples: 'Name and Email',
  shifts_examples: 'Date, Start, Finish, Role, Venue and Rate',
  grid: 'This is a grid of people by days. It needs a row for each shift, or for each person on a shift, with columns such as Date, Start, Finish, Role, Venue, Rate and Email.',
  repeated_column: 'Column {letter} holds the same thing. Ignore one of them.',
  missing_column: 'The header lacks a column for {field}.',
  field_fullName: 'the name',
  field_email: 'the email',
  field_role: 'the role',
  field_date: 'the date',
  field_callTime: 'the start time',
  field_endTime: 'the finish time',
  field_payRate: 'the pay rate',
  field_venueName: 'the venue',
  field_venueLat: 'the latitude',
  field_venueLng: 'the longitude',
  unknown_column: 'No column is headed "{heading}".',
  unknown_target: 'A column cannot hold "{field}". Choose from {fields}.',

  // A row
  too_many_cells:
    'This row has more cells than the header. Put a cell that holds the separator in quotation marks.',
  empty_or_merged:
    'This is required. If it is the same as above, as under a merged cell, fill it down.',
  crossed_out: 'This is crossed out. Delete it, or take the line off it.',
  formula_error: "This is a spreadsheet's error, not a value.",
  formula_unsaved:
    'This formula was saved without its result. Open the workbook in a spreadsheet, and save it again.',
  at_most: 'The most is {limit}.',
  at_least: 'The least is {limit}.',
  rounded_number:
    'Scientific notation may have lost digits. Format the column as numbers, and save again.',
  not_whole: 'Enter a whole number.',
  ambiguous_count: 'That mark could mean thousands or decimals. Leave it out.',
  foreign_money: 'This agency pays in {currency}.',
  not_a_unit: 'Write hour or shift.',
  two_rates: 'This row is paid both by the hour and by the shift. Keep one.',
  not_a_language: 'Write English or Spanish.',
  not_a_break: 'Write a length, such as 45 min or 1 h.',
  ambiguous_break: 'This could be minutes or hours. Add min or h.',
  lost_digits:
    'The spreadsheet took this for a number and dropped digits. Format the column as text, and type it again.',
  lost_zeros:
    'Enter exactly four digits. A spreadsheet drops leading zeros unless the column is formatted as text, or as 0000.',

  // Dates and times
  not_a_date: 'Write a real date, such as 2027-06-14 or 14 Jun 2027.',
  other_date_order: 'This is no date in the order {order}.',
  no_year: 'This date has no year. Write it as 14 Jun 2027.',
  ambiguous_date:
    'This date is ambiguous, and the other rows do not settle the order of day and month.',
  day_number:
    "This is a spreadsheet's day number. Format the column as dates or times, and save again.",
  wrong_weekday: '{day} is not on that day of the week.',
  not_a_time:
    'Write a time such as 18:00 or 6pm, or a date and a time such as 2027-06-14 18:00.',
  not_a_span: 'Write a start and a finish, such as 18:00–23:00.',
  not_an_offset:
    '"{zone}" is not an offset such as +01:00. Without one, the time is the agency\'s.',
  morning_or_evening:
    'This could be morning or evening. Add am or pm, or use the 24-hour clock.',
  decimal_hours:
    'This could be hours and minutes, or a decimal. Write it with a colon, such as 17:30.',
  run_of_days:
    'This would be one shift of more than a day. Give each day its own row. If it is one shift, write every finish with its date in one cell.',
  skipped_time:
    'A clock change skips {clock} on that day in {zone}. Write a time that exists.',
  repeated_time:
    'A clock change repeats {clock} on that day in {zone}. Add {first} for the first, or {second} for the second.',
  ends_next_day:
    "The end must be after the start. A shift that runs past midnight ends on the next day's date.",

  // People
  same_person: 'Row {row} is the same person. Keep one.',
  same_payroll_ref: 'Row {row} has the same payroll reference.',
  payroll_ref_of_other: 'This is the payroll reference of {name} ({email}).',

  // Shifts
  same_shift:
    "Row {row} has the same title, role, venue and times. Keep one, or add a column with each person's email.",
  differs_within_shift: 'Row {row} is the same shift, with another value here.',
  same_reference:
    "Row {row} is another shift with the same reference. If it is the job's, make this column the event's reference.",
  ambiguous_reference:
    '{count} shifts have this reference. Give each its own, in the schedule and in the file.',
  venue_unplaced:
    'The venue {name} has no position. Save it as a venue, or give its coordinates or a map link. Rows that name it: {rows}. {why}',
  ambiguous_venue:
    'The file places this venue at another address, or at several. Give this row its coordinates or a map link.',
  unknown_forms: "Write the ids of this agency's forms.",
  unknown_qualification: 'The agency has no qualification called "{name}".',
  unknown_person:
    'Nobody at the agency has the email, name or payroll reference "{person}". Add them first.',
  ambiguous_person: 'Several people are called {person}. Write their email.',
  person_twice: '{name} is already on this shift in row {row}.',
  cannot_book: '{name} cannot be booked. {why}',
  cannot_change: 'This shift cannot be changed. {why}',
  cannot_move: 'This shift cannot move while {names} is booked on it. {why}',

  // Warnings
  other_sheets:
    'Only the sheet "{sheet}" was read. These also have rows to import: {others}.',
  hidden_rows: 'Hidden rows were read like the rest.',
  not_data: 'Totals, notes and section headings were left out.',
  day_off: 'Days off were left out.',
  skipped: 'Left out, as asked.',
  left_out_by_status: 'Left out because of "{status}".',
  status_not_applied:
    'Left out because of "{status}". An import cancels no shift and deactivates nobody.',
  no_birth_year:
    'No birth date is stored, since the date of birth has no year.',
  deactivated: 'Deactivated people stay so, unless they are taken on again.',
  erased_left_out:
    'Left out because their data was erased. Take them out of your sheet too. If they have come back, add them by hand in People.',
  erased_not_booked:
    'Someone named here was not booked, because their data was erased. Take them out of your sheet too.',
  dates_may_be_swapped:
    'In column {letter}, the spreadsheet made dates of only those cells that could be read either way round. Check that it has not swapped day and month.',
  long_shift: 'The finish is read as the next day, over 16 hours later.',
  split_shift:
    'Column {letter} looks like a second shift on the same day, and was not read. Give each shift its own row.',
  high_hourly_rate:
    'The rate is read as hourly, and is high for an hour. If it is for the whole shift, add "per shift" or head the column Day rate.',
  name_divided:
    'In names of three words or more, two were taken as the last name. To divide one otherwise, write it as "Last name, First name".',
  past_shift: 'New shifts that have already ended.',
  looks_moved:
    'This new shift looks like one that has moved: {title} ({role}), {when}, which stays as it is. Cancel that one, or give shifts a reference and update them.',
  rough_position:
    'The position of {name} is so rough that every check-in may be flagged. Give a map link with a pin, or coordinates to four decimals.',
  saved_venue_used:
    'The saved venue {name} was used, whose address is {address}.',
  saved_venue_differs:
    'The saved venue {name} has another address or position. These shifts have the ones in the file.',
  not_booked_again:
    '{name} was not booked again, having dropped out or been taken off this shift.',
  still_booked: '{name} is not in the file for this shift, and stays booked.',
};

export type ImportCode = keyof typeof en;
