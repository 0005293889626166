export type Measurement = { name: string; value: number; unit: string; minimum?: number; maximum?: number };

/** Prints one line for `subject`, and sets exit code 1 if a value is outside its limits. */
export const reportMeasurements = (subject: string, measurements: Measurement[]) => {
  const columns = measurements.map(({ name, value, unit, minimum = -Infinity, maximum = Infinity }) => {
    const column = `${name} ${value.toFixed(1)} ${unit}`;
    if (value >= minimum && value <= maximum) return column;
    process.exitCode = 1;
    return `${column} (FAILED: ${value < minimum ? `minimum ${minimum}` : `maximum ${maximum}`})`;
  });
  console.log(`${subject}: ${columns.join(', ')}`);
};
