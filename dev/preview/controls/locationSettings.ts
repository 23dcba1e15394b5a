import type { Coordinates } from '@bluewren/contract/places';
import { definePreviewSetting } from './previewControls';

type SimulatedPosition = Coordinates | 'unavailable';

export const simulatedPositions = {
  'Sydney NSW': { lat: -33.8731, lng: 151.1852 },
  'Melbourne VIC': { lat: -37.8102, lng: 144.9541 },
  'Brisbane QLD': { lat: -27.4812, lng: 153.0123 },
  'Perth WA': { lat: -31.9614, lng: 115.8432 },
  'Alice Springs NT': { lat: -23.7064, lng: 133.8673 },
  'Coober Pedy SA': { lat: -29.0135, lng: 134.7544 },
  'No position': 'unavailable',
} satisfies Record<string, SimulatedPosition>;

export const positionSetting = definePreviewSetting<SimulatedPosition>(
  'position',
  simulatedPositions['Sydney NSW'],
);
