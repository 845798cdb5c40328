import { compile, type ZodType } from 'zod';

const bySource = new WeakMap<ZodType, ZodType>();

/** The same schema, as generated code. It is compiled on first use, so that the server starts no slower. */
export function compiled(schema: ZodType): ZodType {
  if (!bySource.has(schema)) bySource.set(schema, compile(schema));
  return bySource.get(schema) ?? schema;
}
