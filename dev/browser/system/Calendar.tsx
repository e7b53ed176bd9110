import { addDays, type Day, LIMITS, weekdayOf } from '@callmark/contract';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { numerals } from './numerals';

interface CalendarProps {
  value: Day;
  min?: Day;
  max?: Day;
  locale: string;
  onChange: (day: Day) => void;
}

/** Six weeks, from the Monday on or before the first of a `YYYY-MM`. */
function weeksAround(month: string): Day[] {
  const first = `${month}-01`;
  const sinceMonday = (weekdayOf(first) + 6) % 7;
  return Array.from({ length: 42 }, (_, index) =>
    addDays(first, index - sinceMonday),
  );
}

export function Calendar({
  value,
  min = `${LIMITS.earliestYear}-01-01`,
  max = `${LIMITS.latestYear}-12-31`,
  locale,
  onChange,
}: CalendarProps): React.JSX.Element {
  const [shown, setShown] = useState(value.slice(0, 7));
  const [year, month] = shown.split('-');
  const days = weeksAround(shown);
  const step = (count: number): void =>
    setShown(addDays(`${shown}-15`, 30 * count).slice(0, 7));
  const word = (day: Day, style: Intl.DateTimeFormatOptions): string =>
    new Date(day).toLocaleDateString(locale, { ...style, timeZone: 'UTC' });

  return (
    <div className="calendar">
      <nav>
        <select
          aria-label="Month"
          value={month}
          onChange={({ target }) => setShown(`${year}-${target.value}`)}
        >
          {numerals(1, 12).map(each => (
            <option key={each} value={each}>
              {word(`2000-${each}-01`, { month: 'long' })}
            </option>
          ))}
        </select>
        <select
          aria-label="Year"
          value={year}
          onChange={({ target }) => setShown(`${target.value}-${month}`)}
        >
          {numerals(parseInt(min, 10), parseInt(max, 10)).map(each => (
            <option key={each}>{each}</option>
          ))}
        </select>
        <button
          aria-label="Previous month"
          disabled={shown <= min.slice(0, 7)}
          onClick={() => step(-1)}
        >
          <ChevronLeft />
        </button>
        <button
          aria-label="Next month"
          disabled={shown >= max.slice(0, 7)}
          onClick={() => step(1)}
        >
          <ChevronRight />
        </button>
      </nav>
      {days.slice(0, 7).map(day => (
        <small key={day}>{word(day, { weekday: 'short' })}</small>
      ))}
      {days.map(day =>
        day.startsWith(shown) ? (
          <button
            key={day}
            value={day}
            aria-label={word(day, { dateStyle: 'full' })}
            aria-pressed={day === value}
            disabled={day < min || day > max}
            onClick={() => onChange(day)}
          >
            {Number(day.slice(8))}
          </button>
        ) : (
          <span key={day} />
        ),
      )}
    </div>
  );
}
