// Plain loops: a phone interprets these some hundred thousand times for one night.

/** Math.round can give −0, which is stored as a fraction and slows its whole list. */
export const toWhole = (value: number) => Math.floor(value + 0.5);

export function sumOf(values: number[]) {
  let sum = 0;
  for (let at = 0; at < values.length; at++) {
    sum += values[at];
  }
  return sum;
}

export function dot(a: number[], b: number[]) {
  let sum = 0;
  for (let at = 0, end = a.length; at < end; at++) {
    sum += a[at] * b[at];
  }
  return sum;
}

/** Stops adding once the sum has passed `limit`. */
export function squaredDistance(a: number[], b: number[], limit = 2 ** 29) {
  let sum = 0;
  for (let at = a.length - 1; at >= 0 && sum <= limit; at--) {
    const difference = a[at] - b[at];
    sum += difference * difference;
  }
  return sum;
}

export function addTo(sum: number[], vector: number[], weight: number) {
  for (let at = 0, end = sum.length; at < end; at++) {
    sum[at] += vector[at] * weight;
  }
  return sum;
}

export const differenceOf = (a: number[], b: number[]) => addTo([...a], b, -1);

export function meanOf(vectors: number[][]) {
  const sum = vectors[0].map(() => 0);
  vectors.forEach(vector => addTo(sum, vector, 1));
  return sum.map(value => value / vectors.length);
}

/** An interpreter works on whole numbers about twice as fast. */
export const wholeMeanOf = (vectors: number[][]) => meanOf(vectors).map(toWhole);
