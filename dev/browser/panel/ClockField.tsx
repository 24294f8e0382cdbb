import { format } from 'date-fns';
import { useId, useState } from 'react';
import { usePhoneTime } from './clock.hook';

interface ClockFieldProps {
  isOverridden: boolean;
  /** `null` selects the real time. */
  onChange(dateTime: string | null): void;
}

export function ClockField({ isOverridden, onChange }: ClockFieldProps) {
  const inputId = useId();
  const phoneTime = usePhoneTime();
  // While the field is being edited, the advancing clock must not overwrite it.
  const [draft, setDraft] = useState<string | null>(null);

  function editDateTime(input: HTMLInputElement): void {
    setDraft(input.value);
    if (input.validity.valid) {
      onChange(input.value);
    }
  }

  return (
    <div className="field">
      <span>
        <label htmlFor={inputId}>Date and time</label>
        {isOverridden && (
          <button className="link" title="Use the real time" onClick={() => onChange(null)}>
            Now
          </button>
        )}
      </span>
      <input
        id={inputId}
        type="datetime-local"
        required
        min="2000-01-01T00:00"
        max="2099-12-31T23:59"
        value={draft ?? format(phoneTime, "yyyy-MM-dd'T'HH:mm")}
        onChange={event => editDateTime(event.target)}
        onBlur={() => setDraft(null)}
      />
    </div>
  );
}
