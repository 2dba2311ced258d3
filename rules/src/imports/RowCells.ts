import type { Problem } from '../refusal';
import type { ColumnTarget, ImportColumn, ImportProblem } from '../types/imports';
import { excerpt } from './columns';
import type { SheetRow } from './table';

export type RowProblem = Omit<ImportProblem, 'message'>;

const NOTHING = /^([-–—?]+|#?n\/?a|none|null|nan|unknown|tbd|no phone)$/i;

/** A row's cells by what they are read as, and the problems found with them. */
export class RowCells {
  readonly row: number;
  readonly problems: RowProblem[] = [];
  private readonly cells: string[];
  private readonly columns: ImportColumn[];

  constructor({ row, cells }: SheetRow, columns: ImportColumn[]) {
    this.row = row;
    this.cells = cells;
    this.columns = columns;
  }

  get filled(): string[] {
    return this.cells.filter(Boolean);
  }

  get name(): string {
    const [whole, last] = [this.text('name'), this.text('lastName')];
    // Beside a surname, a column called "Name" holds either the first name or both.
    if (whole && ` ${whole.replace(',', '')} `.includes(` ${last} `)) return whole;
    return `${whole || this.text('firstName')} ${last}`.trim();
  }

  text(target: ColumnTarget): string {
    return this.cells
      .filter((cell, column) => cell && this.columns[column]?.target === target)
      .join('\n');
  }

  /** For numbers and dates, where "n/a" or a dash means that there is none. */
  value(...targets: ColumnTarget[]): string {
    return targets
      .map((target) => this.text(target))
      .filter((text) => text && !NOTHING.test(text))
      .join(' ');
  }

  /** Without a target, the problem is with the whole row. */
  refuse(problem: Problem, ...targets: ColumnTarget[]): null {
    const column = this.columns.find(({ target }) => targets.includes(target));
    this.problems.push({
      ...problem,
      row: this.row,
      name: excerpt(this.name),
      column: column ? column.header || column.letter : null,
      value: excerpt(column ? this.value(...targets) : this.filled.join(', ')),
    });
    return null;
  }
}
