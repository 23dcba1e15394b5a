type Point = [x: number, y: number];

export interface District {
  outline: string;
  streetAngle: number;
  /** The outline of the district's park, if it has one. */
  park?: string;
}

/** SVG geometry in pixels, with the origin at the centre of the map. */
export interface StreetPlan {
  angle: number;
  districts: District[];
  river: string;
  highway: string;
}

const DISTRICT_SIZE = 118;
const GRID_INDEXES = [-4, -3, -2, -1, 0, 1, 2, 3];

/** Generates an invented town. The same `seed` always gives the same one. */
export function createStreetPlan(seed: number): StreetPlan {
  /** A number from -0.5 to 0.5 that depends only on the arguments and the seed. */
  function getNoise(column: number, row: number, channel: number): number {
    const value = Math.sin(column * 127.1 + row * 311.7 + channel * 74.7 + seed) * 43758.5;
    return value - Math.floor(value) - 0.5;
  }

  function getCorner(column: number, row: number): Point {
    return [
      (column + getNoise(column, row, 0) * 0.4) * DISTRICT_SIZE,
      (row + getNoise(column, row, 1) * 0.4) * DISTRICT_SIZE,
    ];
  }

  function createDistrict(column: number, row: number): District {
    const [startX, startY] = getCorner(column, row);
    const [endX, endY] = getCorner(column + 1, row);
    const corners: Point[] = [
      [startX, startY],
      [endX, endY],
      getCorner(column + 1, row + 1),
      getCorner(column, row + 1),
    ];
    const parkScale = 0.3 + getNoise(column, row, 2) * 0.5;
    const parkCorners = corners.map(([x, y]) => [
      startX + (x - startX) * parkScale,
      startY + (y - startY) * parkScale,
    ]);
    return {
      outline: corners.join(' '),
      streetAngle: (Math.atan2(endY - startY, endX - startX) * 180) / Math.PI,
      park: parkScale > 0.27 ? parkCorners.join(' ') : undefined,
    };
  }

  /** A smooth horizontal curve that stays within `amplitude` of `baseY`. */
  function createCurve(baseY: number, amplitude: number): string {
    const getY = (column: number): number =>
      baseY + amplitude * ((-1) ** column * 0.5 + getNoise(column, baseY, 3));
    const segments = GRID_INDEXES.map((column) => {
      const endY = (getY(column) + getY(column + 1)) / 2;
      return `Q ${column * DISTRICT_SIZE},${getY(column)} ${(column + 0.5) * DISTRICT_SIZE},${endY}`;
    });
    return `M ${-4.5 * DISTRICT_SIZE},${baseY} ${segments.join(' ')}`;
  }

  return {
    angle: getNoise(0, 0, 4) * 50,
    districts: GRID_INDEXES.flatMap((row) =>
      GRID_INDEXES.map((column) => createDistrict(column, row)),
    ),
    river: createCurve(-58, 44),
    highway: createCurve(84, 10),
  };
}
