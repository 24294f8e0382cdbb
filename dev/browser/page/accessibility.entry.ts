// Adds what a web page needs and a phone app does not: landmarks, a top heading and a language.
import { AccessibilityInfo } from 'react-native';
import { i18n } from '../../../src/locales/i18n';

const rootElement = document.getElementById('root')!;
const pageHeader = document.getElementById('page-header')!;

/** The dev panel has landmarks of its own. */
function updateLandmarks(): void {
  const isPanelPage = rootElement.querySelector('main') !== null;
  rootElement.role = isPanelPage ? null : 'main';
  pageHeader.hidden = isPanelPage;
}

new MutationObserver(updateLandmarks).observe(rootElement, { childList: true });

i18n.on('languageChanged', language => {
  document.documentElement.lang = language;
});

// react-native-web discards what VoiceOver and TalkBack would speak.
AccessibilityInfo.announceForAccessibility = message => {
  document.body.dataset.announcement = message;
};
