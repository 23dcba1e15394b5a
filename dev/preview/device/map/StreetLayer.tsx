import { useId, type ReactElement } from 'react';
import type { MapColors } from './mapColors';
import { createStreetPlan } from './streetPlan';

export function StreetLayer({ seed, colors }: { seed: number; colors: MapColors }): ReactElement {
  const patternId = useId();
  const { angle, districts, river, highway } = createStreetPlan(seed);
  const mainRoads = districts.map(({ outline }) => `M ${outline} Z`).join(' ');
  return (
    <g transform={`rotate(${angle})`} fill="none" strokeLinejoin="round">
      {districts.map(({ outline, streetAngle, park }, index) => (
        <g key={outline}>
          <pattern
            id={`${patternId}-${index}`}
            width={index % 3 === 0 ? 15 : 30}
            height={index % 3 === 0 ? 34 : 16}
            patternUnits="userSpaceOnUse"
            patternTransform={`rotate(${streetAngle})`}
          >
            <path d="M 0,2 H 40 M 2,0 V 40" stroke={colors.street} strokeWidth={1.6} />
          </pattern>
          <polygon points={outline} fill={`url(#${patternId}-${index})`} />
          {park && <polygon points={park} fill={colors.park} />}
        </g>
      ))}
      <path d={river} stroke={colors.park} strokeWidth={27} />
      <path d={river} stroke={colors.water} strokeWidth={15} />
      <path d={mainRoads} stroke={colors.roadEdge} strokeWidth={5.5} />
      <path d={mainRoads} stroke={colors.road} strokeWidth={4} />
      <g transform="rotate(-62)">
        <path d={highway} stroke={colors.highwayEdge} strokeWidth={7} />
        <path d={highway} stroke={colors.highway} strokeWidth={5} />
      </g>
    </g>
  );
}
