import Ajv from "ajv";
import addFormats from "ajv-formats";

const AJV_OPTIONS = { strict: false, logger: false, unicodeRegExp: false };

// Headers that belong to HTTP or to a security scheme, and so to no operation's parameters.
const TRANSPORT_HEADERS =
  /^(accept(-encoding|-language)?|authorization|connection|content-(length|type)|host|sec-fetch-mode|user-agent)$/;

// The UK definition gives this parameter the date-time format, which needs a time zone, and a
// description that forbids one. The description is normative.
const PARAMETER_SCHEMA_OVERRIDES = {
  fromBookingDateTime: { type: "string", pattern: "^\\d{4}-\\d\\d-\\d\\dT\\d\\d:\\d\\d:\\d\\d$" },
};

/** Returns `node` with its references inlined, in the JSON Schema dialect that Ajv reads. */
function convertNode(node, definition) {
  if (Array.isArray(node)) return node.map((item) => convertNode(item, definition));
  if (node === null || typeof node !== "object") return node;
  if (node.$ref) {
    const keys = node.$ref.split("/").slice(1);
    return convertNode(
      keys.reduce((parent, key) => parent[key], definition),
      definition,
    );
  }
  // In OpenAPI 3.0, `exclusiveMinimum: false` states the default.
  const entries = Object.entries(node).filter(
    ([key, value]) => key !== "exclusiveMinimum" || value !== false,
  );
  const { oneOf, ...converted } = Object.fromEntries(
    entries.map(([key, value]) => [key, convertNode(value, definition)]),
  );
  if (!oneOf) return converted;
  // The Berlin Group's alternatives overlap, so a correct body can match several. One of them is
  // {}, which stands for an empty body and as a schema would match anything.
  const anyOf = oneOf.map((schema) =>
    Object.keys(schema).length === 0 ? { maxProperties: 0 } : schema,
  );
  return { ...converted, anyOf };
}

/** Returns validateExchange(exchange) → `{ operationName, requestProblems, responseProblems }`. */
export function createOpenApiValidator(definition) {
  const bodyAjv = addFormats(new Ajv(AJV_OPTIONS));
  const parameterAjv = addFormats(new Ajv({ ...AJV_OPTIONS, coerceTypes: true }));
  const operationsByName = new Map();

  function findOperation({ method, path }) {
    const template = Object.keys(definition.paths)
      .filter((candidate) => new RegExp(`^${candidate.replace(/{.+?}/g, "[^/]+")}$`).test(path))
      .sort((a, b) => a.split("{").length - b.split("{").length)[0];
    const operation = definition.paths[template]?.[method.toLowerCase()];
    const name = `${method} ${template ?? path}`;
    if (!operationsByName.has(name)) operationsByName.set(name, convertNode(operation, definition));
    return { operationName: name, operation: operationsByName.get(name) };
  }

  function validateValue(ajv, name, { required, schema }, value) {
    if (value === undefined) return required ? [`${name} is missing`] : [];
    return ajv.validate(schema, value) ? [] : [ajv.errorsText(ajv.errors, { dataVar: name })];
  }

  function validateBody({ content, required } = {}, headers, body) {
    if (body === undefined) return required ? ["body is missing"] : [];
    const mediaType = headers["content-type"].split(";")[0];
    if (!content?.[mediaType]) return [`a body of type ${mediaType} is not defined`];
    return validateValue(bodyAjv, "body", content[mediaType], body);
  }

  function validateParameters(operation, location, values) {
    const getKey = ({ name }) => (location === "header" ? name.toLowerCase() : name);
    const parameters = operation.parameters.filter((parameter) => parameter.in === location);
    const undefinedKeys = Object.keys(values).filter(
      (key) => !parameters.map(getKey).includes(key) && !TRANSPORT_HEADERS.test(key),
    );
    return [
      ...undefinedKeys.map((key) => `${location} ${key} is not defined`),
      ...parameters.flatMap((parameter) => {
        const schema = PARAMETER_SCHEMA_OVERRIDES[parameter.name] ?? parameter.schema;
        return validateValue(
          parameterAjv,
          parameter.name,
          { ...parameter, schema },
          values[getKey(parameter)],
        );
      }),
    ];
  }

  function validateResponse(operation, { status, responseHeaders, responseBody }) {
    if (!operation.responses[status]) return [`status ${status} is not defined`];
    const { headers = {}, content } = operation.responses[status];
    return [
      ...Object.entries(headers).flatMap(([name, header]) =>
        validateValue(parameterAjv, name, header, responseHeaders[name.toLowerCase()]),
      ),
      ...validateBody(
        { content, required: content && status < 300 },
        responseHeaders,
        responseBody,
      ),
    ];
  }

  return function validateExchange(exchange) {
    const { operationName, operation } = findOperation(exchange);
    if (!operation)
      return { operationName, requestProblems: ["operation is not defined"], responseProblems: [] };
    return {
      operationName,
      requestProblems: [
        ...validateParameters(operation, "header", exchange.headers),
        ...validateParameters(operation, "query", exchange.query),
        ...validateBody(operation.requestBody, exchange.headers, exchange.body),
      ],
      responseProblems: validateResponse(operation, exchange),
    };
  };
}
