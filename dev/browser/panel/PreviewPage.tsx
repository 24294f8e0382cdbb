import { useRef } from 'react';
import {
  COMPLETED_WELCOME_VALUES,
  pendingReinstall,
  type ReinstallRequest,
} from '../state/reinstall.state';
import {
  DEFAULT_PREVIEW_SETTINGS,
  type PreviewSettings,
  previewSettings,
} from '../state/settings.state';
import { DiarySection } from './DiarySection';
import { PhoneSection } from './PhoneSection';
import { useSharedState } from './state.hook';
import { StoreSection } from './StoreSection';
import { WidgetSection } from './WidgetSection';

export function PreviewPage() {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const [settings, writeSettings] = useSharedState(previewSettings);

  function changeSettings(changes: Partial<PreviewSettings>): void {
    writeSettings({ ...settings, ...changes });
  }

  function restartApp(): void {
    frameRef.current?.contentWindow?.location.reload();
  }

  function reinstallApp(request: ReinstallRequest): void {
    pendingReinstall.write(request);
    restartApp();
  }

  function setDiaryDamaged(isDiaryDamaged: boolean): void {
    changeSettings({ isDiaryDamaged });
    // The running app keeps its connection, so only a restart detects the corruption.
    if (isDiaryDamaged) {
      restartApp();
    }
  }

  function loadSampleDiary(sampleDayCount: number): void {
    changeSettings({ isDiskFull: false, isDiaryDamaged: false });
    reinstallApp({ storedValues: COMPLETED_WELCOME_VALUES, sampleDayCount });
  }

  function resetPreview(): void {
    writeSettings(DEFAULT_PREVIEW_SETTINGS);
    reinstallApp({ storedValues: {}, sampleDayCount: 0 });
  }

  return (
    <main>
      <iframe ref={frameRef} className="phone" title="Lupini" src="/app.html" />
      <div className="panel">
        <header>
          <h1>Lupini preview</h1>
          <p>These controls simulate the phone. They are not part of the app.</p>
        </header>
        <div className="column">
          <DiarySection
            isDamaged={settings.isDiaryDamaged}
            onDamagedChange={setDiaryDamaged}
            onLoadSample={loadSampleDiary}
            onReset={resetPreview}
          />
          <WidgetSection />
        </div>
        <div className="column">
          <PhoneSection settings={settings} onChange={changeSettings} />
          <StoreSection settings={settings} onChange={changeSettings} />
        </div>
      </div>
    </main>
  );
}
