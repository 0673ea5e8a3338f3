import { MAX_SIGNIFICANT_DIGITS } from '@/constants/limits';

const MAX_DECIMAL_PLACES = 20;
const MIN_AVERAGE_DECIMAL_PLACES = 2;

export interface NumberStatistics {
  count: number;
  sum: number;
  average: number;
  minimum: number;
  maximum: number;
}

type NumberList = readonly number[] | Float64Array;

/** Returns the most decimal places that any value has, up to `MAX_DECIMAL_PLACES`. */
function countDecimalPlaces(values: NumberList): number {
  let decimalPlaces = 0;
  let scale = 1;
  for (let index = 0; index < values.length; index += 1) {
    const value = values[index] ?? 0;
    while (decimalPlaces < MAX_DECIMAL_PLACES && Math.round(value * scale) / scale !== value) {
      decimalPlaces += 1;
      scale *= 10;
    }
  }
  return decimalPlaces;
}

/** Removes floating-point error from a result whose exact value has at most `decimalPlaces`. */
function roundToDecimalPlaces(value: number, decimalPlaces: number): number {
  const rounded = decimalPlaces < MAX_DECIMAL_PLACES ? Number(value.toFixed(decimalPlaces)) : value;
  // Adding 0 turns -0 into 0.
  return (Number.isSafeInteger(rounded) ? rounded : Number(rounded.toPrecision(MAX_SIGNIFICANT_DIGITS))) + 0;
}

export function subtractDecimals(minuend: number, subtrahend: number): number {
  return roundToDecimalPlaces(minuend - subtrahend, countDecimalPlaces([minuend, subtrahend]));
}

/** Returns null for an empty list. */
export function computeStatistics(values: NumberList): NumberStatistics | null {
  const count = values.length;
  if (count === 0) return null;
  let minimum = Infinity;
  let maximum = -Infinity;
  let partialSum = 0;
  let compensation = 0;
  for (let index = 0; index < count; index += 1) {
    const value = values[index] ?? 0;
    if (value < minimum) minimum = value;
    if (value > maximum) maximum = value;
    // Knuth's two-sum yields the rounding error of each addition, so that errors do not accumulate.
    const newSum = partialSum + value;
    const addedPart = newSum - partialSum;
    compensation += partialSum - (newSum - addedPart) + (value - addedPart);
    partialSum = newSum;
  }

  const decimalPlaces = countDecimalPlaces(values);
  const sum = Number.isFinite(partialSum)
    ? roundToDecimalPlaces(partialSum + compensation, decimalPlaces)
    : partialSum;
  const average = roundToDecimalPlaces(sum / count, Math.max(decimalPlaces, MIN_AVERAGE_DECIMAL_PLACES));
  return { count, sum, average, minimum, maximum };
}
