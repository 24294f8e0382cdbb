import { useId } from 'react';

interface SelectFieldProps<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange(value: Value): void;
}

export function SelectField<Value>({ label, options, value, onChange }: SelectFieldProps<Value>) {
  const selectId = useId();

  function selectOption(index: number): void {
    const option = options[index];
    if (option) {
      onChange(option.value);
    }
  }

  return (
    <div className="field">
      <label htmlFor={selectId}>{label}</label>
      <select
        id={selectId}
        value={String(value)}
        onChange={event => selectOption(event.target.selectedIndex)}
      >
        {options.map(option => (
          <option key={option.label} value={String(option.value)}>
            {option.label}
          </option>
        ))}
      </select>
    </div>
  );
}
