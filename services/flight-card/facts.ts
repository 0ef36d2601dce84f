export type Fact = [label: string, value: string];

export const UNKNOWN = '–';
