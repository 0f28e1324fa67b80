import escapeHtml from 'escape-html'

export interface Markup {
  html: string
}

type Content = string | number | Markup | Markup[]

function serializeContent(content: Content): string {
  if (Array.isArray(content)) return content.map(({ html }) => html).join('')
  return typeof content === 'object' ? content.html : escapeHtml(String(content))
}

/** A template tag that escapes every interpolated value other than nested markup. */
export function markup(literals: TemplateStringsArray, ...contents: Content[]): Markup {
  const parts = literals.map((literal, index) => literal + serializeContent(contents[index] ?? ''))
  return { html: parts.join('') }
}
