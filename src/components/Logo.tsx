import { memo, type ComponentType, type ReactElement } from 'react';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

interface LogoProps {
  size: number;
}

export const Logo: ComponentType<LogoProps> = memo(function Logo({
  size,
}: LogoProps): ReactElement {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 64 64">
      <Rect width={64} height={64} rx={16} fill="#1560cf" />
      <Path
        d="M20.5 38 12.5 13.5a2.6 2.6 0 0 1 1.9-3.3l2.4-.5a2.6 2.6 0 0 1 3 2L27 33z"
        fill="#9cc8ff"
      />
      <Path
        d="M19.5 35.5c3.5-1.2 8.2-2.9 11.7-7.7A9 9 0 0 1 48 27.6l6 2.4-5.7 2.4C48 43 42 49 33.5 49c-7.5 0-13-5.5-14-13.5z"
        fill="#fff"
      />
      <Path d="M25 38.5c4.5-.5 7.5-2.2 10.5-5 2.5 5.5-3.5 11-10.5 5z" fill="#9cc8ff" />
      <Circle cx={42.2} cy={28.6} r={1.6} fill="#0d3f8f" />
      <Path d="M31 48v6M37 48v6" stroke="#fff" strokeWidth={1.8} strokeLinecap="round" />
    </Svg>
  );
});
