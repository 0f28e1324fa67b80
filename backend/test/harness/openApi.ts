import addFormats from 'ajv-formats'
import { Ajv2020 } from 'ajv/dist/2020.js'
import openApiDocument from '../../openapi.json' with { type: 'json' }

const ajv = addFormats(new Ajv2020({ strict: false })).addSchema(openApiDocument, 'openapi')

/** Validates a response body against a component schema of openapi.json. */
export function findSchemaErrors(schemaName: string, body: unknown) {
  ajv.validate({ $ref: `openapi#/components/schemas/${schemaName}` }, body)
  return ajv.errors ?? []
}
