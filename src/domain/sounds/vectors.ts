// Plain loops: a phone interprets these some hundred thousand times for one night.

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

export function squaredDistance(a: number[], b: number[], length = a.length) {
  let sum = 0;
  for (let at = 0; at < length; at++) {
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
