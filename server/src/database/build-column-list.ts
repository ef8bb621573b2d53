import type { Model, ModelStatic } from 'sequelize';

/** Returns a SELECT list that names the columns of `model` like its attributes. The default is all attributes. */
export function buildColumnList(model: ModelStatic<Model>, attributeNames?: readonly string[]): string {
  const attributes = model.getAttributes();
  return (attributeNames ?? Object.keys(attributes))
    .map((name) => `${attributes[name]?.field} AS "${name}"`)
    .join(', ');
}
