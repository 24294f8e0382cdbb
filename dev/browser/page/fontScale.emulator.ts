import { Dimensions, StyleSheet, type TextStyle } from 'react-native';
import { FONT_FAMILIES, TEXT_SIZES } from '../../../src/constants/typography.constant';
import { previewSettings } from '../state/settings.state';
import { appendStyleElement } from './root.page';

/** On the web, `StyleSheet` is also the function that resolves styles to class names. */
const resolveStyles = StyleSheet as unknown as (styles: TextStyle[]) => [className: string];

function getClassSelector(style: TextStyle): string {
  const [className] = resolveStyles([StyleSheet.create({ style }).style]);
  return `.${className}`;
}

/** App text is selected by its style: a Literata family and a size from `TEXT_SIZES`. */
function createFontScaleCss(fontScale: number): string {
  if (fontScale === 1) {
    return '';
  }
  const families = Object.values(FONT_FAMILIES).map(fontFamily => getClassSelector({ fontFamily }));
  const rules = Object.values(TEXT_SIZES).map(({ fontSize, lineHeight, maxFontSizeMultiplier }) => {
    const multiplier = Math.min(fontScale, maxFontSizeMultiplier);
    const selector = `:is(${families.join(', ')})${getClassSelector({ fontSize })}`;
    return `
      ${selector} { font-size: ${fontSize * multiplier}px !important; }
      ${selector}${getClassSelector({ lineHeight })} { line-height: ${lineHeight * multiplier}px !important; }`;
  });
  return rules.join('');
}

function overrideReportedFontScale(): void {
  const { fontScale } = previewSettings.read();
  Dimensions.get('window').fontScale = fontScale;
  Dimensions.get('screen').fontScale = fontScale;
}

/** Applies the panel's text size as a phone would. react-native-web always uses a scale of 1. */
export function emulateFontScale(): void {
  const styleElement = appendStyleElement('');

  function applyFontScale(): void {
    styleElement.textContent = createFontScaleCss(previewSettings.read().fontScale);
    window.visualViewport?.dispatchEvent(new Event('resize'));
  }

  // A resize replaces the dimension objects. This listener corrects them before the app's run.
  Dimensions.addEventListener('change', overrideReportedFontScale);
  previewSettings.subscribe(applyFontScale);
  applyFontScale();
}
