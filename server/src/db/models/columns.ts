import {
  DataTypes,
  type Model,
  type ModelAttributeColumnOptions,
  type ModelStatic,
} from 'sequelize';
import { v7 } from 'uuid';

/** A model whose `Generated` attributes may be left out when a row is created. */
export type Table<
  Attributes extends object,
  Generated extends keyof Attributes = never,
> = ModelStatic<
  Model<Attributes, Omit<Attributes, Generated> & Partial<Pick<Attributes, Generated>>> & Attributes
>;

export function idColumn(): ModelAttributeColumnOptions {
  return { type: DataTypes.UUID, primaryKey: true, defaultValue: () => v7() };
}
