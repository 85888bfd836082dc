import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';

const INPUT_FORMATS = {
  date: { type: 'date', pattern: 'yyyy-MM-dd' },
  datetime: { type: 'datetime-local', pattern: "yyyy-MM-dd'T'HH:mm" },
};

export function BrowserDateTimePicker({ mode, value, minimumDate, maximumDate, renderSheet }) {
  const { type, pattern } = INPUT_FORMATS[mode];
  const [selectedDate, setSelectedDate] = useState(value);
  const input = (
    <input
      className="date-input"
      type={type}
      defaultValue={format(value, pattern)}
      min={format(minimumDate, pattern)}
      max={format(maximumDate, pattern)}
      onChange={({ target }) => setSelectedDate(target.value ? parseISO(target.value) : value)}
    />
  );
  return renderSheet(input, selectedDate);
}
