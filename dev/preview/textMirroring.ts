import { findStyleSelector } from './styleSelectors';

/** A phone mirrors text alignment in a right-to-left layout; a browser does not. */
export function mirrorTextAlignment(): void {
  const styleElement = document.createElement('style');
  styleElement.textContent = `
    [dir='rtl'] ${findStyleSelector('text-align', 'left')} { text-align: right; }
    [dir='rtl'] ${findStyleSelector('text-align', 'right')} { text-align: left; }`;
  document.head.append(styleElement);
}
