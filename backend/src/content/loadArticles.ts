import { readdirSync, readFileSync } from 'node:fs'
import { basename, join } from 'node:path'
import { parse } from 'yaml'
import { articleSchema, type StoredArticle } from '../articles/schemas.js'
import { languageSchema, type Language } from '../language.js'
import { convertAll } from './ContentError.js'

const FRONT_MATTER_PATTERN = /^\s*---\r?\n(.*?)\r?\n---\r?\n(.*)$/s

const frontMatterSchema = articleSchema.pick({
  section: true,
  position: true,
  icon: true,
  title: true,
  summary: true,
})

function readArticle(path: string, language: Language): StoredArticle {
  const [, frontMatter, body] = FRONT_MATTER_PATTERN.exec(readFileSync(path, 'utf8')) ?? []
  if (!frontMatter || !body?.trim())
    throw new Error('expected front matter between --- lines, then a body')

  const slug = basename(path, '.md')
  return {
    id: `${slug}.${language}`,
    slug,
    language,
    ...frontMatterSchema.parse(parse(frontMatter)),
    body: body.trim(),
  }
}

export function loadArticles(contentDirectory: string): StoredArticle[] {
  const files = languageSchema.options.flatMap((language) =>
    readdirSync(join(contentDirectory, 'articles', language))
      .filter((fileName) => fileName.endsWith('.md'))
      .map((fileName) => ({ language, path: join('articles', language, fileName) })),
  )
  return convertAll(
    files,
    ({ path }) => path,
    ({ path, language }) => readArticle(join(contentDirectory, path), language),
  )
}
