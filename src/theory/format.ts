import { roundHalfUp } from './exact';
import type { Range } from './range';

const MINUS = '−';

function roundedSize(value: number, decimals: number): number {
  const scale = 10 ** decimals;
  return roundHalfUp(Math.abs(value) * scale) / scale;
}

/** @example formatFixed(-7.25, 1) // '−7.3' */
export function formatFixed(value: number, decimals: number): string {
  const size = roundedSize(value, decimals);
  return (value < 0 && size > 0 ? MINUS : '') + size.toFixed(decimals);
}

/** Without trailing zeros. @example formatDecimal(400 / 3, 3) // '133.333' */
export function formatDecimal(value: number, maxDecimals: number): string {
  const size = roundedSize(value, maxDecimals);
  return (value < 0 && size > 0 ? MINUS : '') + String(size);
}

/** What rounds to zero has no sign. @example formatSigned(9.36, 1) // '+9.4' */
export function formatSigned(value: number, decimals: number): string {
  return (value > 0 && roundedSize(value, decimals) > 0 ? '+' : '') + formatFixed(value, decimals);
}

/** @example formatRange({ min: 20, max: 20000 }) // '20 to 20,000' */
export function formatRange({ min, max }: Range): string {
  return `${formatGrouped(min)} to ${formatGrouped(max)}`;
}

/** @example formatGrouped(20000) // '20,000' */
export function formatGrouped(value: number): string {
  return formatDecimal(value, 3).replace(/\B(?=(\d{3})+(?!\d))/g, ',');
}

/** Signs sit against the number and words stand apart: '386¢', '440 Hz'. */
export function withUnit(amount: string, unit: string): string {
  return /^[a-z]/i.test(unit) ? `${amount} ${unit}` : amount + unit;
}

/** @example formatCount(3, 'cell') // '3 cells' */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count} ${count === 1 ? singular : plural}`;
}

/** @example formatList([4, 5, 6]) // '4, 5 and 6' */
export function formatList(items: (string | number)[]): string {
  if (items.length < 2) return items.join('');
  return `${items.slice(0, -1).join(', ')} and ${items[items.length - 1]}`;
}

/** Lets a long proportion wrap after its colons, and so never inside a number. */
export function breakingAtColons(proportion: string): string {
  return proportion.replace(/:/g, ':\u200B');
}

/** @example cutShort('Allegro', 3) // 'All…' */
export function cutShort(text: string, keptLength: number): string {
  return text.length > keptLength ? `${text.slice(0, keptLength)}…` : text;
}

export function capitalize(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}
