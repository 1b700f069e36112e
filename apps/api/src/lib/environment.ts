import dotenv from "dotenv";
import { z } from "zod";

/** Returns the environment, including `.env`, parsed by `schema`. Exits if it is invalid. */
export function readEnvironment<Schema extends z.ZodType>(schema: Schema): z.output<Schema> {
  dotenv.config({ quiet: true });
  const result = schema.safeParse(process.env);
  if (!result.success) {
    console.error(`Invalid configuration:\n${z.prettifyError(result.error)}`);
    process.exit(1);
  }
  return result.data;
}
