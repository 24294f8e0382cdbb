import { BackHandler } from 'react-native';
import { enableScreens } from 'react-native-screens';
import { App } from '../../src/App';
import appStyles from './page/app.style.css?inline';
import { loadFonts } from './page/font.loader';
import { emulateFontScale } from './page/fontScale.emulator';
import { Notice } from './page/Notice';
import { appendStyleElement, pageRoot } from './page/root.page';
import { acquireTabLock } from './page/tab.lock';
import { openBrowserPlatform } from './platform/platform.browser';
import { previewSettings } from './state/settings.state';

/** react-native-web reports this event as `AppState` becoming active. */
function emulateAppResume(): void {
  document.dispatchEvent(new Event('visibilitychange'));
}

/** There is no hardware back button, and react-native-web logs an error for each listener. */
function ignoreBackButtonListeners(): void {
  BackHandler.addEventListener = () => ({ remove() {} });
}

function showSecondTabNotice(): void {
  pageRoot.render(
    <Notice
      title="Lupini is open in another tab"
      message="The diary can be open in only one tab. Close the other tab and Lupini will start here."
    />,
  );
}

async function startApp(): Promise<void> {
  appendStyleElement(appStyles);
  emulateFontScale();
  // Phones detach inactive tabs by default, and the web does so only on request.
  enableScreens();
  ignoreBackButtonListeners();
  previewSettings.subscribe(emulateAppResume);

  const [platform] = await Promise.all([
    acquireTabLock(showSecondTabNotice).then(openBrowserPlatform),
    loadFonts(),
  ]);
  pageRoot.render(<App platform={platform} />);
}

startApp().catch(error => {
  console.error(error);
  pageRoot.render(<Notice title="The preview could not start" message={String(error)} />);
});
