export interface Point {
  x: number;
  y: number;
}

export interface Domain {
  min: number;
  max: number;
}

export type Scale = (value: number) => number;

/** Maps `domain.min` to `start` and `domain.max` to `end`. Clamps values outside the domain. */
export function createScale({ min, max }: Domain, start: number, end: number): Scale {
  return (value) => {
    const fraction = Math.min(Math.max((value - min) / (max - min), 0), 1);
    return start + fraction * (end - start);
  };
}

export function findDomain(values: number[]): Domain {
  return {
    min: values.reduce((min, value) => Math.min(min, value), Infinity),
    max: values.reduce((max, value) => Math.max(max, value), -Infinity),
  };
}

export function padDomain({ min, max }: Domain, padding: number): Domain {
  return { min: min - padding, max: max + padding };
}
