import { textVariants } from '../../src/theme/typography';
import { fontScaleSetting } from './controls/phoneSettings';
import { findStyleSelector } from './styleSelectors';

function createScalingRules(fontScale: number): string {
  const variantRules = Object.values(textVariants).map(
    ({ fontSize, lineHeight, maxScale }) =>
      `${findStyleSelector('font-size', `${fontSize}px`)}${findStyleSelector('line-height', `${lineHeight}px`)} {
        font-size: ${fontSize * Math.min(fontScale, maxScale)}px !important;
        line-height: ${lineHeight * Math.min(fontScale, maxScale)}px !important;
      }`,
  );
  const inputRule = `input, textarea, select { font-size: ${textVariants.body.fontSize * fontScale}px !important; }`;
  return [...variantRules, inputRule].join('\n');
}

/** Emulates the system text size, which react-native-web does not apply. */
export function startFontScaling(): void {
  const styleElement = document.head.appendChild(document.createElement('style'));
  const applyFontScale = (): void => {
    const fontScale = fontScaleSetting.getValue();
    styleElement.textContent = fontScale === 1 ? '' : createScalingRules(fontScale);
    // A phone reports a new text size as a change of dimensions.
    window.visualViewport?.dispatchEvent(new Event('resize'));
  };
  applyFontScale();
  fontScaleSetting.subscribe(applyFontScale);
}
