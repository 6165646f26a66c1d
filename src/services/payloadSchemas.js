import Joi from 'joi';
import openApi from '../../server/openapi.json';

// Only types and required keys are checked. A newer server may add keys and
// enum values without breaking the apps that are already installed.
const SCALAR_SCHEMAS = {
  boolean: Joi.boolean(),
  integer: Joi.number().integer(),
  number: Joi.number(),
  string: Joi.string().allow(''),
};

const compiledSchemas = new Map();

const compileObject = ({properties, required = []}) =>
  Joi.object(
    properties &&
      Object.fromEntries(
        Object.entries(properties).map(([key, property]) => [
          key,
          compileSchema(property).presence(
            required.includes(key) ? 'required' : 'optional',
          ),
        ]),
      ),
  ).unknown();

const compileType = definition => {
  switch (definition.type) {
    case 'object':
      return compileObject(definition);
    case 'array':
      return Joi.array().items(compileSchema(definition.items));
    default:
      return SCALAR_SCHEMAS[definition.type];
  }
};

/** Compiles the subset of OpenAPI 3.0 schemas that flask-smorest generates. */
const compileSchema = definition => {
  if (definition.$ref) {
    return getPayloadSchema(definition.$ref.split('/').pop());
  }
  // A nullable nested schema is anyOf a nullable object and a reference.
  if (definition.anyOf) {
    return compileSchema(definition.anyOf.find(({$ref}) => $ref)).allow(null);
  }
  // A described nested schema is allOf one reference.
  const schema = definition.allOf
    ? compileSchema(definition.allOf[0])
    : compileType(definition);
  return definition.nullable ? schema.allow(null) : schema;
};

/** Returns the joi schema of the named component of `openapi.json`. */
export const getPayloadSchema = name => {
  if (!compiledSchemas.has(name)) {
    compiledSchemas.set(name, compileSchema(openApi.components.schemas[name]));
  }
  return compiledSchemas.get(name);
};
