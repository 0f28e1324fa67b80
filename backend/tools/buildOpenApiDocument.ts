import { OpenApiGeneratorV31, type RouteConfig } from '@asteasolutions/zod-to-openapi'
import { z } from 'zod'
import { articlePageSchema, articleQuerySchema } from '../src/articles/schemas.js'
import {
  codeRequestSchema,
  codeVerificationSchema,
  signInResultSchema,
} from '../src/auth/schemas.js'
import { healthSchema } from '../src/health/routes.js'
import { errorResponseSchema } from '../src/http/errors.js'
import { productParamsSchema, productSchema } from '../src/products/schemas.js'
import { recipePageSchema, recipeQuerySchema } from '../src/recipes/schemas.js'
import { supportMessageSchema } from '../src/support/schemas.js'

const describeJson = (description: string, schema: z.ZodType) => ({
  description,
  content: { 'application/json': { schema } },
})

const PUBLIC = { security: [] }
const ERROR_RESPONSE = { default: describeJson('An error', errorResponseSchema) }
const EMPTY_RESPONSES = { 204: { description: 'Done' }, ...ERROR_RESPONSE }

const ROUTES: RouteConfig[] = [
  {
    ...PUBLIC,
    method: 'get',
    path: '/health',
    summary: 'Check the server and its database',
    responses: { 200: describeJson('Healthy', healthSchema), ...ERROR_RESPONSE },
  },
  {
    ...PUBLIC,
    method: 'post',
    path: '/auth/request',
    summary: 'Mail a sign-in code',
    request: { body: describeJson('The recipient', codeRequestSchema) },
    responses: EMPTY_RESPONSES,
  },
  {
    ...PUBLIC,
    method: 'post',
    path: '/auth/verify',
    summary: 'Exchange a sign-in code for a token',
    request: { body: describeJson('The mailed code', codeVerificationSchema) },
    responses: { 200: describeJson('A new session', signInResultSchema), ...ERROR_RESPONSE },
  },
  { method: 'post', path: '/auth/logout', summary: 'Revoke the token', responses: EMPTY_RESPONSES },
  {
    method: 'delete',
    path: '/account',
    summary: 'Delete the account, its sessions and its support messages',
    responses: EMPTY_RESPONSES,
  },
  {
    method: 'get',
    path: '/recipes',
    summary: 'List recipe changes after a version',
    request: { query: recipeQuerySchema },
    responses: { 200: describeJson('One page', recipePageSchema), ...ERROR_RESPONSE },
  },
  {
    ...PUBLIC,
    method: 'get',
    path: '/images/{fileName}',
    summary: 'Get a recipe image',
    request: { params: z.object({ fileName: z.string() }) },
    responses: { 200: { description: 'The image' }, ...ERROR_RESPONSE },
  },
  {
    method: 'get',
    path: '/articles',
    summary: 'List article changes after an instant',
    request: { query: articleQuerySchema },
    responses: { 200: describeJson('One page', articlePageSchema), ...ERROR_RESPONSE },
  },
  {
    method: 'get',
    path: '/products/{barcode}',
    summary: 'Look up a product and its grade',
    request: { params: productParamsSchema },
    responses: {
      200: describeJson('The product', productSchema),
      400: describeJson('The barcode does not have 8 or 13 digits', errorResponseSchema),
      404: describeJson('No product has this barcode', errorResponseSchema),
      ...ERROR_RESPONSE,
    },
  },
  {
    method: 'post',
    path: '/support',
    summary: 'Store a message and mail it to support',
    request: { body: describeJson('The message', supportMessageSchema) },
    responses: EMPTY_RESPONSES,
  },
]

export function buildOpenApiDocument() {
  const generator = new OpenApiGeneratorV31([
    {
      type: 'component',
      componentType: 'securitySchemes',
      name: 'bearer',
      component: { type: 'http', scheme: 'bearer' },
    },
    ...ROUTES.map((route) => ({ type: 'route' as const, route })),
  ])
  return generator.generateDocument({
    openapi: '3.1.0',
    info: { title: 'Steadyfork API', version: '1.0.0' },
    security: [{ bearer: [] }],
  })
}
