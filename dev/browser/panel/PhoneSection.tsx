import { createClockOverride, type PreviewSettings } from '../state/settings.state';
import { ClockField } from './ClockField';
import {
  DISK_OPTIONS,
  FONT_SCALE_OPTIONS,
  LOCALE_OPTIONS,
  PHOTO_PERMISSION_OPTIONS,
  SHARE_OUTCOME_OPTIONS,
} from './options.constant';
import { SelectField } from './SelectField';

interface PhoneSectionProps {
  settings: PreviewSettings;
  onChange(changes: Partial<PreviewSettings>): void;
}

export function PhoneSection({ settings, onChange }: PhoneSectionProps) {
  function setDateTime(dateTime: string | null): void {
    onChange({ clockOverride: dateTime === null ? null : createClockOverride(dateTime) });
  }

  return (
    <section>
      <h2>Phone</h2>
      <ClockField isOverridden={settings.clockOverride !== null} onChange={setDateTime} />
      <SelectField
        label="Language, region"
        options={LOCALE_OPTIONS}
        value={settings.locale}
        onChange={locale => onChange({ locale })}
      />
      <SelectField
        label="Text size"
        options={FONT_SCALE_OPTIONS}
        value={settings.fontScale}
        onChange={fontScale => onChange({ fontScale })}
      />
      <SelectField
        label="Photo access"
        options={PHOTO_PERMISSION_OPTIONS}
        value={settings.photoPermission}
        onChange={photoPermission => onChange({ photoPermission })}
      />
      <SelectField
        label="Sharing"
        options={SHARE_OUTCOME_OPTIONS}
        value={settings.shareOutcome}
        onChange={shareOutcome => onChange({ shareOutcome })}
      />
      <SelectField
        label="Disk"
        options={DISK_OPTIONS}
        value={settings.isDiskFull}
        onChange={isDiskFull => onChange({ isDiskFull })}
      />
    </section>
  );
}
