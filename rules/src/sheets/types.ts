/** A date is written 2027-03-01, and a time 2027-03-01 19:30:00, as the location's clock shows. */
export type CellKind = 'text' | 'number' | 'date' | 'time';

export type Cell = string | number | null;

export interface Column {
  heading: string;
  kind: CellKind;
  /** In characters, where the cells need more room than their heading. */
  width?: number;
}

export interface Sheet<Rows = Cell[][]> {
  name: string;
  columns: Column[];
  rows: Rows;
}
