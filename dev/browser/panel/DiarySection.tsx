import { useState } from 'react';
import { DIARY_FILE_OPTIONS, SAMPLE_DAY_COUNT_OPTIONS } from './options.constant';
import { SelectField } from './SelectField';

interface DiarySectionProps {
  isDamaged: boolean;
  onDamagedChange(isDamaged: boolean): void;
  onLoadSample(dayCount: number): void;
  onReset(): void;
}

const DEFAULT_SAMPLE_DAY_COUNT = 90;

export function DiarySection({
  isDamaged,
  onDamagedChange,
  onLoadSample,
  onReset,
}: DiarySectionProps) {
  const [dayCount, setDayCount] = useState(DEFAULT_SAMPLE_DAY_COUNT);

  return (
    <section>
      <h2>Diary</h2>
      <SelectField
        label="Diary file"
        options={DIARY_FILE_OPTIONS}
        value={isDamaged}
        onChange={onDamagedChange}
      />
      <SelectField
        label="Sample length"
        options={SAMPLE_DAY_COUNT_OPTIONS}
        value={dayCount}
        onChange={setDayCount}
      />
      <div className="actions">
        <button className="primary" onClick={() => onLoadSample(dayCount)}>
          Load sample diary
        </button>
        <button className="danger" onClick={onReset}>
          Reset
        </button>
      </div>
      <p>Both erase the diary in this browser.</p>
    </section>
  );
}
