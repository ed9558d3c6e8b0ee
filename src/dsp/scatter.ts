import { sum } from '@/src/theory/sum';

interface WeightedPoint {
  x: number;
  y: number;
  weight: number;
}

/** The least-squares line passes through the means, at a slope of `covariance` ÷ `varianceX`. */
interface Scatter {
  totalWeight: number;
  meanX: number;
  meanY: number;
  varianceX: number;
  varianceY: number;
  covariance: number;
}

export function scatterOf(points: WeightedPoint[]): Scatter {
  const totalWeight = sum(points.map(({ weight }) => weight));
  const mean = (term: (point: WeightedPoint) => number): number =>
    sum(points.map((point) => (point.weight / totalWeight) * term(point)));

  const meanX = mean(({ x }) => x);
  const meanY = mean(({ y }) => y);
  return {
    totalWeight,
    meanX,
    meanY,
    varianceX: mean(({ x }) => (x - meanX) ** 2),
    varianceY: mean(({ y }) => (y - meanY) ** 2),
    covariance: mean(({ x, y }) => (x - meanX) * (y - meanY)),
  };
}
