import { clampNumber } from '../statistics';
import type { Point } from './geometry';

/** A single-channel image of floats. */
export class Plane {
  constructor(
    readonly width: number,
    readonly height: number,
    readonly values: Float32Array = new Float32Array(width * height),
  ) {}

  /** `x` and `y` are integers. Edge pixels repeat outside the plane. */
  getValue(x: number, y: number): number {
    const column = Math.min(this.width - 1, Math.max(0, x));
    const row = Math.min(this.height - 1, Math.max(0, y));
    return this.values[row * this.width + column] ?? 0;
  }

  setValue(x: number, y: number, value: number): void {
    if (this.containsPixel(x, y)) this.values[y * this.width + x] = value;
  }

  containsPixel(x: number, y: number): boolean {
    return x >= 0 && y >= 0 && x < this.width && y < this.height;
  }

  getSum(): number {
    let sum = 0;
    for (const value of this.values) sum += value;
    return sum;
  }

  mapValues(getValue: (value: number, x: number, y: number) => number): Plane {
    const { width, height, values } = this;
    const mapped = new Float32Array(values.length);
    for (let y = 0; y < height; y++) {
      for (let x = 0; x < width; x++) mapped[y * width + x] = getValue(values[y * width + x] ?? 0, x, y);
    }
    return new Plane(width, height, mapped);
  }
}

export function transposePlane({ width, height, values }: Plane): Plane {
  const transposed = new Plane(height, width);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) transposed.values[x * height + y] = values[y * width + x] ?? 0;
  }
  return transposed;
}

/** Box blur along y. */
export function blurColumns({ width, height, values }: Plane, radius: number): Plane {
  const blurred = new Float32Array(values.length);
  const weight = 1 / (2 * radius + 1);
  for (let y = 0; y < height; y++) {
    for (let offset = -radius; offset <= radius; offset++) {
      const shift = (clampNumber(y + offset, 0, height - 1) - y) * width;
      for (let index = y * width; index < (y + 1) * width; index++) {
        blurred[index] = (blurred[index] ?? 0) + (values[index + shift] ?? 0) * weight;
      }
    }
  }
  return new Plane(width, height, blurred);
}

/** Dilates each row and transposes the result, so that two calls dilate both ways. */
function dilateAndTranspose({ width, height, values }: Plane, radius: number): Plane {
  const dilated = new Float32Array(values.length);
  for (let y = 0; y < height; y++) {
    let maximumIndex = -1;
    let maximum = -Infinity;
    for (let x = 0; x < width; x++) {
      const firstIndex = y * width + Math.max(0, x - radius);
      const lastIndex = y * width + Math.min(width - 1, x + radius);
      // The window is scanned again only when its maximum has left it.
      const isStale = maximumIndex < firstIndex;
      if (isStale) maximum = -Infinity;
      for (let index = isStale ? firstIndex : lastIndex; index <= lastIndex; index++) {
        const value = values[index] ?? 0;
        if (value < maximum) continue;
        maximum = value;
        maximumIndex = index;
      }
      dilated[x * height + y] = maximum;
    }
  }
  return new Plane(height, width, dilated);
}

/** Greyscale dilation by a rectangle. */
export function dilatePlane(plane: Plane, xRadius: number, yRadius = xRadius): Plane {
  return dilateAndTranspose(dilateAndTranspose(plane, xRadius), yRadius);
}

export function invertPlane({ width, height, values }: Plane): Plane {
  const inverted = new Float32Array(values.length);
  for (let index = 0; index < values.length; index++) inverted[index] = 1 - (values[index] ?? 0);
  return new Plane(width, height, inverted);
}

/** Morphological closing: fills the valleys that are narrower than `2 * radius`. */
export function closePlane(plane: Plane, radius: number): Plane {
  return invertPlane(dilatePlane(invertPlane(dilatePlane(plane, radius)), radius));
}

/** Returns the 8-connected components of the pixels above `threshold`. */
export function findComponents(plane: Plane, threshold: number): Point[][] {
  const isVisited = new Uint8Array(plane.values.length);
  const visitPixel = (x: number, y: number): boolean => {
    const index = y * plane.width + x;
    if (!plane.containsPixel(x, y) || isVisited[index] || (plane.values[index] ?? 0) <= threshold) return false;
    isVisited[index] = 1;
    return true;
  };
  const growComponent = (seed: Point): Point[] => {
    const component = [seed];
    for (const pixel of component) {
      for (let y = pixel.y - 1; y <= pixel.y + 1; y++) {
        for (let x = pixel.x - 1; x <= pixel.x + 1; x++) if (visitPixel(x, y)) component.push({ x, y });
      }
    }
    return component;
  };

  const components: Point[][] = [];
  for (let y = 0; y < plane.height; y++) {
    for (let x = 0; x < plane.width; x++) if (visitPixel(x, y)) components.push(growComponent({ x, y }));
  }
  return components;
}
