import iconFontUrl from '@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf?url';
import boldFontUrl from '../../../assets/fonts/Literata-Bold.ttf?url';
import regularFontUrl from '../../../assets/fonts/Literata-Regular.ttf?url';
import semiboldFontUrl from '../../../assets/fonts/Literata-SemiBold.ttf?url';
import { FONT_FAMILIES } from '../../../src/constants/typography.constant';
import { appendStyleElement } from './root.page';

const FONT_URLS = {
  [FONT_FAMILIES.regular]: regularFontUrl,
  [FONT_FAMILIES.semibold]: semiboldFontUrl,
  [FONT_FAMILIES.bold]: boldFontUrl,
  MaterialDesignIcons: iconFontUrl,
};

// Image capture lays text out in a clone of the document. A CSS rule with a blob URL is available
// there, also offline; a `FontFace` object is not.
async function loadFont(family: string, url: string): Promise<void> {
  const response = await fetch(url);
  const blobUrl = URL.createObjectURL(await response.blob());
  appendStyleElement(`@font-face { font-family: "${family}"; src: url("${blobUrl}"); }`);
  await document.fonts.load(`1em "${family}"`);
}

export async function loadFonts(): Promise<void> {
  await Promise.all(Object.entries(FONT_URLS).map(([family, url]) => loadFont(family, url)));
}
