import { z } from 'zod'

const databaseSettingsSchema = z.object({ DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }) })

const settingsSchema = databaseSettingsSchema
  .extend({
    SMTP_URL: z.url({ protocol: /^smtps?$/ }),
    MAIL_FROM: z.string().includes('@'),
    SUPPORT_EMAIL: z.email(),
    AUTH_SECRET: z.string().min(32),
    PUBLIC_URL: z.url({ protocol: /^https?$/ }),
    HOST: z.string().default('127.0.0.1'),
    PORT: z.coerce.number().int().min(0).max(65535).default(4000),
    TRUST_PROXY_HOPS: z.coerce.number().int().min(0).default(0),
  })
  .transform((environment) => ({
    databaseUrl: environment.DATABASE_URL,
    smtpUrl: environment.SMTP_URL,
    mailFrom: environment.MAIL_FROM,
    supportEmail: environment.SUPPORT_EMAIL,
    authSecret: environment.AUTH_SECRET,
    publicUrl: environment.PUBLIC_URL.replace(/\/+$/, ''),
    host: environment.HOST,
    port: environment.PORT,
    trustProxyHops: environment.TRUST_PROXY_HOPS,
  }))

export type Settings = z.infer<typeof settingsSchema>

function parseEnvironment<Output>(
  schema: z.ZodType<Output>,
  environment: NodeJS.ProcessEnv,
): Output {
  const result = schema.safeParse(environment, {
    error: (issue) => (issue.input === undefined ? 'A value is required' : undefined),
  })
  if (!result.success) throw new Error(`Invalid environment:\n${z.prettifyError(result.error)}`)
  return result.data
}

export function readSettings(environment: NodeJS.ProcessEnv): Settings {
  return parseEnvironment(settingsSchema, environment)
}

/** Operator commands need no setting other than DATABASE_URL. */
export function readDatabaseUrl(environment: NodeJS.ProcessEnv): string {
  return parseEnvironment(databaseSettingsSchema, environment).DATABASE_URL
}
