import { z } from 'zod'

/** Invalid content. Each problem names its file and the reason. */
export class ContentError extends Error {
  constructor(readonly problems: string[]) {
    super(problems.join('\n'))
  }
}

export function describeError(error: unknown): string {
  if (error instanceof z.ZodError) {
    return error.issues.map((issue) => `${issue.path.join('.')}: ${issue.message}`).join('; ')
  }
  // A failed connection to a host name with several addresses has no message of its own.
  if (error instanceof AggregateError) return error.errors.map(describeError).join('; ')
  return error instanceof Error ? error.message : String(error)
}

/** Converts every source and throws one ContentError that lists all the failures. */
export function convertAll<Source, Result>(
  sources: Source[],
  getLabel: (source: Source) => string,
  convert: (source: Source) => Result,
): Result[] {
  const results: Result[] = []
  const problems: string[] = []
  for (const source of sources) {
    try {
      results.push(convert(source))
    } catch (error) {
      problems.push(`${getLabel(source)}: ${describeError(error)}`)
    }
  }
  if (problems.length > 0) throw new ContentError(problems)
  return results
}
