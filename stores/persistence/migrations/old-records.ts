/** Records of an earlier format have no type any more. What comes out is checked. */
export type Old = Record<string, any>;

/** For a field that is new in a table's rows. */
export const withFields = (table: Old, fieldsOf: (row: Old) => Old): Old =>
  Object.fromEntries(
    Object.entries(table).map(([key, value]) => {
      const filled = (row: Old): Old => ({ ...row, ...fieldsOf(row) });
      return [key, Array.isArray(value) ? value.map(filled) : filled(value)];
    }),
  );

export const mapTable = (table: Old, valueOf: (value: Old, key: string) => Old): Old =>
  Object.fromEntries(Object.entries(table).map(([key, value]) => [key, valueOf(value, key)]));
