import type { LayoutName } from './Dish.js'

/** What a recipe says about its dish, in lower case. */
export interface RecipeText {
  title: string
  method: string
  layout: LayoutName
}

/** Words of an ingredient name that a title or step leaves out. */
const QUALIFIER_PATTERN =
  /\(.*\)| in .*|\b(fresh|frozen|tinned|dried|lean|skinless|boneless|raw|cooked|peeled|fillet|breast|steaks?|stick|bulb|fruit|leg|loin|thighs|meat|slice of|head of)\b/g

/** The noun by which a recipe refers to an ingredient: "tomato" for "cherry tomatoes". */
export function getKeyword(ingredientName: string): string {
  const words = ingredientName.toLowerCase().replace(QUALIFIER_PATTERN, '').trim().split(/\s+/)
  return (words.at(-1) ?? ingredientName).replace(/(ies|(?<=o|sh)es|s|y)$/, '')
}

/** Whether `verbs` (regular expression alternatives) closely precede `keyword` in one clause. */
export function isObjectOf(text: string, keyword: string, verbs: string): boolean {
  return new RegExp(`\\b(${verbs})\\w*(?:(?! and | then )[^.,;]){0,24}${keyword}`).test(text)
}

/** Whether a sentence mentions both `keyword` and `pattern`. */
export function sharesSentence(text: string, keyword: string, pattern: RegExp): boolean {
  return text.split('.').some((sentence) => sentence.includes(keyword) && pattern.test(sentence))
}

/** Whether a title names an ingredient before any "with", as part of the dish and not a side. */
export function isInDishName(title: string, ingredientName: string): boolean {
  const [dishName = title] = title.split(/ with | and rice| on /)
  return dishName.includes(getKeyword(ingredientName))
}
