/** Returns stored data in the current format, or undefined if it is damaged. */
export type Parser<Value> = (data: unknown) => Value | undefined;

/** `nullable` accepts any value, but not a missing field. */
type FieldType = 'string' | 'number' | 'boolean' | 'array' | 'object' | 'nullable';

function hasType(value: unknown, type: FieldType): boolean {
  if (type === 'nullable') return value !== undefined;
  if (type === 'array') return Array.isArray(value);
  return value !== null && typeof value === type;
}

/**
 * Builds a parser that checks `requiredFields`, and takes each field that an earlier format lacks from
 * `getDefaults`. It uses no schema library, because stored data is read before the first render.
 */
export function createParser<Value extends object>(
  requiredFields: Partial<Record<keyof Value, FieldType>>,
  getDefaults?: (stored: Value) => Partial<Value>,
): Parser<Value> {
  const fieldTypes = Object.entries(requiredFields) as [keyof Value, FieldType][];
  return (data) => {
    const stored = data as Value;
    const isValid =
      hasType(data, 'object') && fieldTypes.every(([field, type]) => hasType(stored[field], type));
    return isValid ? { ...getDefaults?.(stored), ...stored } : undefined;
  };
}

/** Parses each item of a stored list, omitting the damaged ones. */
export function parseItems<Item>(data: unknown, parseItem: Parser<Item>): Item[] {
  return Array.isArray(data) ? data.map(parseItem).filter((item) => item !== undefined) : [];
}
