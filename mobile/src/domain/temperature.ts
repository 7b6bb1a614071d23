export type TemperatureUnit = 'celsius' | 'fahrenheit';

const DEGREES_PER_CELSIUS: Record<TemperatureUnit, number> = { celsius: 1, fahrenheit: 1.8 };

/** A change only scales. The 32 degrees between the two zeros cancel out. */
export function fromCelsiusChange(changeCelsius: number, unit: TemperatureUnit): number {
  return changeCelsius * DEGREES_PER_CELSIUS[unit];
}
