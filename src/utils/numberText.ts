export interface NumberRules {
  readonly min?: number;
  readonly max?: number;
  readonly integer?: boolean;
}

const DECIMAL = /^[-+]?(\d+\.?\d*|\.\d+)(e[-+]?\d+)?$/i;

/** Without trailing zeros or a negative zero. */
export function formatNumber(value: number, decimals = 4): string {
  return String(Number(value.toFixed(decimals)));
}

function describeRange(min: number, max: number): string {
  if (max === Infinity) return `Enter ${min} or more.`;
  if (min === -Infinity) return `Enter ${max} or less.`;
  return `Enter ${min} to ${max}.`;
}

/** Reads what a user typed, with a decimal point or comma. */
export function readNumber(
  text: string,
  { min = -Infinity, max = Infinity, integer = false }: NumberRules,
): { value: number } | { error: string } {
  const plain = text.trim().replace(',', '.').replace('−', '-');
  const value = Number(plain);
  if (!DECIMAL.test(plain) || !Number.isFinite(value)) return { error: 'Enter a number.' };
  if (integer && !Number.isInteger(value)) return { error: 'Enter a whole number.' };
  if (value < min || value > max) return { error: describeRange(min, max) };
  return { value };
}
