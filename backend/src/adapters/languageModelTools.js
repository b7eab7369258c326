import { AppError } from "@bideworth/domain/errors";
import { z } from "zod";

// A tool raises these for arguments that the model can correct.
const ARGUMENT_ERROR_CODES = ["not_found", "invalid_request"];

export function listToolDefinitions(tools) {
  return Object.entries(tools).map(([name, { description, schema }]) => {
    const { properties, required } = z.toJSONSchema(schema, {
      io: "input",
      unrepresentable: "any",
      // The patterns for dates and UUIDs repeat `format`, and would fill a small context.
      override: ({ jsonSchema }) => {
        if (jsonSchema.format) delete jsonSchema.pattern;
      },
    });
    const parameters = { type: "object", properties, required };
    return { type: "function", function: { name, description, parameters } };
  });
}

/** Servers send a JSON string, an object or nothing. Returns null when the JSON is malformed. */
export function parseToolArguments(rawArguments) {
  try {
    const parsed =
      typeof rawArguments === "string" ? JSON.parse(rawArguments || "{}") : rawArguments;
    // Models write null for an optional argument that they mean to omit.
    return Object.fromEntries(Object.entries(parsed ?? {}).filter(([, value]) => value !== null));
  } catch {
    return null;
  }
}

/** Returns `{ name, arguments, result }`, or `{ error }` for a mistake that the model can correct. */
export async function runToolCall(tools, { name, toolArguments }) {
  if (!Object.hasOwn(tools, name)) return { error: `There is no tool named ${name}` };
  if (toolArguments === null) return { error: "arguments is not valid JSON" };
  const { data, error } = tools[name].schema.safeParse(toolArguments);
  if (error) return { error: z.prettifyError(error) };
  try {
    return { name, arguments: data, result: await tools[name].run(data) };
  } catch (runError) {
    if (runError instanceof AppError && ARGUMENT_ERROR_CODES.includes(runError.code)) {
      return { error: runError.message };
    }
    throw runError;
  }
}
