import type { Point } from './geometry';

/** A single-channel image of floats. */
export class Plane {
  constructor(
    readonly width: number,
    readonly height: number,
    readonly values: Float32Array = new Float32Array(width * height),
  ) {}

  static create(width: number, height: number, getValue: (x: number, y: number) => number): Plane {
    const plane = new Plane(width, height);
    for (let y = 0; y < height; y++) {
      for (let x = 0; x < width; x++) plane.values[y * width + x] = getValue(x, y);
    }
    return plane;
  }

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

  mapValues(getValue: (value: number, x: number, y: number) => number): Plane {
    return Plane.create(this.width, this.height, (x, y) => getValue(this.getValue(x, y), x, y));
  }
}

export function transposePlane({ width, height, values }: Plane): Plane {
  const transposed = new Plane(height, width);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) transposed.values[x * height + y] = values[y * width + x] ?? 0;
  }
  return transposed;
}

function blurRows(plane: Plane, radius: number): Plane {
  const blurred = new Plane(plane.width, plane.height);
  for (let y = 0; y < plane.height; y++) {
    let sum = 0;
    for (let x = -radius; x <= radius; x++) sum += plane.getValue(x, y);
    for (let x = 0; x < plane.width; x++) {
      blurred.values[y * plane.width + x] = sum / (2 * radius + 1);
      sum += plane.getValue(x + radius + 1, y) - plane.getValue(x - radius, y);
    }
  }
  return blurred;
}

/** Box blur. */
export function blurPlane(plane: Plane, xRadius: number, yRadius: number): Plane {
  return transposePlane(blurRows(transposePlane(blurRows(plane, xRadius)), yRadius));
}

function dilateRows(plane: Plane, radius: number): Plane {
  const { width, values } = plane;
  return Plane.create(width, plane.height, (x, y) => {
    let maximum = -Infinity;
    const lastIndex = y * width + Math.min(width - 1, x + radius);
    for (let index = y * width + Math.max(0, x - radius); index <= lastIndex; index++) {
      const value = values[index] ?? 0;
      if (value > maximum) maximum = value;
    }
    return maximum;
  });
}

/** Greyscale dilation by a rectangle. */
export function dilatePlane(plane: Plane, xRadius: number, yRadius = xRadius): Plane {
  const dilated = dilateRows(plane, xRadius);
  return yRadius === 0 ? dilated : transposePlane(dilateRows(transposePlane(dilated), yRadius));
}

export function invertPlane({ width, height, values }: Plane): Plane {
  return new Plane(
    width,
    height,
    values.map((value) => 1 - value),
  );
}

/** Morphological closing: fills the valleys that the rectangle does not fit into. */
export function closePlane(plane: Plane, xRadius: number, yRadius = xRadius): Plane {
  return invertPlane(dilatePlane(invertPlane(dilatePlane(plane, xRadius, yRadius)), xRadius, yRadius));
}

/** Returns the 8-connected components of the pixels above `threshold`. */
export function findComponents(plane: Plane, threshold: number): Point[][] {
  const isVisited = new Uint8Array(plane.values.length);
  const visitPixel = (x: number, y: number): boolean => {
    if (!plane.containsPixel(x, y) || isVisited[y * plane.width + x] || plane.getValue(x, y) <= threshold) return false;
    isVisited[y * plane.width + x] = 1;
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
