/**
 * A selector for the elements whose `StyleSheet` style sets the CSS `property` to `value`.
 * react-native-web writes one class for each such declaration when a module creates its styles.
 */
export function findStyleSelector(property: string, value: string): string {
  const selectors = Array.from(document.styleSheets)
    .flatMap((sheet) => Array.from(sheet.cssRules))
    .filter((rule) => rule instanceof CSSStyleRule)
    .filter(({ style }) => style.length === 1 && style.getPropertyValue(property) === value)
    .map((rule) => rule.selectorText);
  return `:is(${selectors.join(', ')})`;
}
