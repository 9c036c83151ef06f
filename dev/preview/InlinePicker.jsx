import dayjs from 'dayjs';

const INPUT_FORMATS = { date: 'YYYY-MM-DD', time: 'HH:mm' };

/** Stands in for the iOS picker with the browser's date or time input. */
export function InlinePicker({ mode, value, onChange }) {
  const parts = {
    date: dayjs(value).format(INPUT_FORMATS.date),
    time: dayjs(value).format(INPUT_FORMATS.time),
  };

  function handleChange({ target }) {
    if (target.value !== '' && target.validity.valid) {
      const { date, time } = { ...parts, [mode]: target.value };
      onChange(new Date(`${date}T${time}`));
    }
  }

  return (
    <input
      key={mode}
      type={mode}
      aria-label={`Pick the ${mode}`}
      min={mode === 'date' ? '1970-01-01' : undefined}
      max={mode === 'date' ? '2999-12-31' : undefined}
      defaultValue={parts[mode]}
      onChange={handleChange}
      style={{ margin: 16, padding: 12, font: '20px Inter-Medium' }}
    />
  );
}
