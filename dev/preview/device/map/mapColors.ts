export const lightMapColors = {
  land: '#eeece6',
  street: '#ffffff',
  roadEdge: '#dcd9d0',
  road: '#ffffff',
  highwayEdge: '#e9c877',
  highway: '#fbe6ac',
  park: '#cfe7c6',
  water: '#b3d7f2',
  label: '#565e69',
};

export type MapColors = typeof lightMapColors;

export const darkMapColors: MapColors = {
  land: '#22272e',
  street: '#2f3640',
  roadEdge: '#1c2026',
  road: '#414a56',
  highwayEdge: '#1c2026',
  highway: '#6b6247',
  park: '#233a2f',
  water: '#17334d',
  label: '#b4bcc7',
};
