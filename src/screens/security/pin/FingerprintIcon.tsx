import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';
import { usePalette } from '../../../theme/theme';

const RIDGES = [
  'M3 14v-2.5a9 9 0 0 1 15.4-6.4',
  'M20.4 8.3A9 9 0 0 1 21 11.5V15',
  'M5.5 19c1.4-2 2-4.5 2-7.5a4.5 4.5 0 0 1 9 0c0 3.5-.3 6.5-1.7 9.5',
  'M12 11.5c0 4-.6 7-2.4 10',
].join(' ');

/** Drawn in Feather's style, which has no fingerprint. */
export function FingerprintIcon({ size }: { size: number }): ReactElement {
  const color = usePalette().brand;
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 24 24">
      <Path d={RIDGES} fill="none" stroke={color} strokeWidth={1.8} strokeLinecap="round" />
    </Svg>
  );
}
