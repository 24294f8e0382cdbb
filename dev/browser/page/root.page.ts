import { createRoot } from 'react-dom/client';

export const pageRoot = createRoot(document.getElementById('root')!);

/** Image capture clones the document, and a linked style sheet would need the network again. */
export function appendStyleElement(css: string): HTMLStyleElement {
  const styleElement = document.createElement('style');
  styleElement.textContent = css;
  return document.head.appendChild(styleElement);
}
