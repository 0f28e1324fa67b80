import type { Appearance, Role } from '../appearance/Appearance.js'
import type { FormName } from '../appearance/pieceForms.js'
import type { Component, LayoutName } from './Dish.js'
import { isObjectOf, type RecipeText, sharesSentence } from './recipeText.js'

const CUBED_PATTERN =
  /cubes?\b|chunks?\b|\bdice|bite-size|strips|(cm|small|large) pieces|into pieces/
const GRATEABLE_FORMS: readonly FormName[] = ['coin', 'cube', 'slice', 'wedge', 'cucumberSlice']
const DICEABLE_FORMS: readonly FormName[] = [
  'strip',
  'cucumberSlice',
  'slice',
  'coin',
  'wedge',
  'ribbon',
]

const SIMMERED_LAYOUTS: readonly LayoutName[] = ['soup', 'stew', 'gratin', 'stuffed']

function chooseEggForm({ title, method, layout }: RecipeText): FormName {
  if (layout === 'skillet_eggs') return /fried/.test(title) ? 'friedEgg' : 'bakedEgg'
  if (/scrambl|bhurji/.test(title)) return 'curd'
  if (/fried egg/.test(title)) return 'friedEgg'
  if (sharesSentence(method, 'egg', /scrambl|beat|whisk/)) return 'curd'
  if (/poached egg/.test(title) || sharesSentence(method, 'egg', /poach|slide|slip|vinegar/))
    return 'poachedEgg'
  if (sharesSentence(method, 'egg', /peel|boil|lower|halve|quarter/)) return 'boiledEgg'
  return /yolk|whites? (is|are|has|have)|fry the egg|crack/.test(method) ? 'friedEgg' : 'curd'
}

/** Mince that the recipe shapes, in a layout that does not shape it itself. */
function chooseMinceForm({ title, method, layout }: RecipeText): FormName {
  const isShapedByLayout = [
    'patties',
    'meatballs',
    'skewers',
    'bites',
    'muffins',
    'bars',
    'stuffed',
    'flatbread',
  ].includes(layout)
  if (isShapedByLayout || !/\b(shape|roll|form|press|pat)\b[^.]*\b(into|balls)/.test(method))
    return 'mince'
  if (/sausage|chipolata|kebab|k[oö]ft/.test(title + method)) return 'sausage'
  return /patt(y|ies)|burger|loaf/.test(title + method) ? 'patty' : 'meatball'
}

function chooseProteinForm(
  usualForm: FormName,
  keyword: string,
  { title, method }: RecipeText,
): FormName {
  const isMeat = usualForm === 'chunk' || usualForm === 'meatStrip'
  if (isMeat && (/pulled|shredded/.test(title) || isObjectOf(method, keyword, 'shred')))
    return 'pulledMeat'
  if (isMeat && sharesSentence(method, keyword, /strips|thinly/)) return 'meatStrip'
  if (usualForm === 'searedCube' && isObjectOf(method, keyword, 'crumble')) return 'crumble'
  if (usualForm === 'paleChunk' && isObjectOf(method, keyword, 'flake the')) return 'fishFlake'
  return usualForm
}

/** Adapts an ingredient's usual forms to the way that the recipe cuts it. */
export function chooseForms(
  appearance: Appearance & { role: Role },
  keyword: string,
  isCooked: boolean,
  text: RecipeText,
): Pick<Component, 'form' | 'wholeForm'> {
  const { role } = appearance
  const usualForm = (isCooked ? appearance.cookedForm : undefined) ?? appearance.form ?? 'speck'
  const forceForm = (form: FormName) => ({ form, wholeForm: form })

  if (role === 'egg') return forceForm(chooseEggForm(text))
  if (usualForm === 'mince') return forceForm(chooseMinceForm(text))
  if (usualForm === 'ribbon' && isObjectOf(text.method, keyword, 'chop|dice|snip'))
    return forceForm('fineDice')
  if (usualForm === 'shortPasta' && !/penne/.test(text.title) && /salad/.test(text.title))
    return forceForm('twistedPasta')
  if (role === 'protein') {
    const form = chooseProteinForm(usualForm, keyword, text)
    const isCut = form !== usualForm || sharesSentence(text.method, keyword, CUBED_PATTERN)
    return isCut ? forceForm(form) : { form, wholeForm: appearance.wholeForm ?? form }
  }
  if (role === 'vegetable' || role === 'fruit' || role === 'starch') {
    if (text.title.includes(`${keyword} fries`) || (role === 'starch' && /chips/.test(text.title)))
      return forceForm('baton')
    if (SIMMERED_LAYOUTS.includes(text.layout)) {
      if (usualForm === 'halfRing') return forceForm('fineDice')
      if (usualForm === 'strip' && !sharesSentence(text.method, keyword, /strips/))
        return forceForm('dice')
    }
    if (usualForm === 'floret' && /cauliflower (egg-|egg )?(fried )?rice/.test(text.title))
      return forceForm('crumb')
    if (role === 'starch' && usualForm === 'cube' && isObjectOf(text.method, keyword, 'slice'))
      return forceForm('slice')
    if (
      role === 'vegetable' &&
      GRATEABLE_FORMS.includes(usualForm) &&
      isObjectOf(text.method, keyword, 'grate|shred|julienne')
    )
      return forceForm('shred')
    if (isObjectOf(text.method, keyword, 'dice|finely chop')) {
      if (usualForm === 'halfRing') return forceForm('fineDice')
      if (usualForm === 'tomatoSlice') return forceForm('softChunk')
      if (DICEABLE_FORMS.includes(usualForm)) return forceForm('dice')
    }
    if (usualForm === 'halfRing' && isObjectOf(text.method, keyword, 'chop'))
      return forceForm('fineDice')
  }
  return { form: usualForm, wholeForm: appearance.wholeForm ?? usualForm }
}
