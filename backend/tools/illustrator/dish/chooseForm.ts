import type { Appearance, Role } from '../appearance/Appearance.js'
import type { FormName } from '../appearance/pieceForms.js'
import type { Component, LayoutName } from './Dish.js'
import { isObjectOf, sharesSentence } from './recipeText.js'

const CUBED_PATTERN = /cubes?\b|chunks?\b|pieces|dice|bite-size|strips|flake|shred/
const GRATEABLE_FORMS: readonly FormName[] = ['coin', 'cube', 'slice', 'wedge', 'cucumberSlice']
const DICEABLE_FORMS: readonly FormName[] = [
  'strip',
  'tomatoSlice',
  'cucumberSlice',
  'slice',
  'coin',
  'wedge',
  'ribbon',
]

interface RecipeText {
  title: string
  method: string
  layout: LayoutName
}

export function chooseEggForm({ title, method, layout }: RecipeText): FormName {
  if (layout === 'skillet_eggs') return /fried/.test(title) ? 'friedEgg' : 'bakedEgg'
  if (/scrambl|bhurji/.test(title)) return 'curd'
  if (/poached|benedict|florentine/.test(title) && /poach|vinegar/.test(method)) return 'poachedEgg'
  if (/fried egg/.test(title)) return 'friedEgg'
  if (sharesSentence(method, 'egg', /scrambl|beat|whisk/)) return 'curd'
  if (sharesSentence(method, 'egg', /poach|slide|slip/)) return 'poachedEgg'
  if (sharesSentence(method, 'egg', /peel|boil|lower|halve|quarter/)) return 'boiledEgg'
  return /yolk/.test(method) ? 'friedEgg' : 'curd'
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
  if (usualForm === 'paleChunk' && isObjectOf(method, keyword, 'flake')) return 'fishFlake'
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
  const useOnly = (form: FormName) => ({ form, wholeForm: form })

  if (role === 'egg') return useOnly(chooseEggForm(text))
  if (usualForm === 'shortPasta' && !/penne/.test(text.title) && /salad/.test(text.title))
    return useOnly('twistedPasta')
  if (role === 'protein') {
    const form = chooseProteinForm(usualForm, keyword, text)
    const isCut = form !== usualForm || sharesSentence(text.method, keyword, CUBED_PATTERN)
    return isCut ? useOnly(form) : { form, wholeForm: appearance.wholeForm ?? form }
  }
  if (role === 'vegetable' || role === 'fruit' || role === 'starch') {
    if (usualForm === 'floret' && text.title.includes(`${keyword} rice`)) return useOnly('crumb')
    if (
      GRATEABLE_FORMS.includes(usualForm) &&
      isObjectOf(text.method, keyword, 'grate|shred|julienne')
    )
      return useOnly('shred')
    if (isObjectOf(text.method, keyword, 'dice|finely chop')) {
      if (usualForm === 'halfRing') return useOnly('fineDice')
      if (DICEABLE_FORMS.includes(usualForm)) return useOnly('dice')
    }
    if (usualForm === 'halfRing' && isObjectOf(text.method, keyword, 'chop'))
      return useOnly('fineDice')
  }
  return { form: usualForm, wholeForm: appearance.wholeForm ?? usualForm }
}
