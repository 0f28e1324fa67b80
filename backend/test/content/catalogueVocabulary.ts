import type { Tag } from './catalogueRecipes.js'

/** Words and phrases that imply a tag, in the singular. */
const TERMS_BY_TAG: Record<Tag, string[]> = {
  gluten: [
    'wheat',
    'wholewheat',
    'wholemeal',
    'barley',
    'rye',
    'spelt',
    'bulgur',
    'freekeh',
    'couscous',
    'semolina',
    'bread',
    'breadcrumb',
    'crouton',
    'crispbread',
    'oatcake',
    'pitta',
    'chapati',
    'pasta',
    'spaghetti',
    'penne',
    'orzo',
    'lasagne',
    'soba',
    'soy sauce',
    'hoisin',
    'miso',
    'gochujang',
    'Worcestershire',
    'beer',
  ],
  lactose: [
    'milk',
    'buttermilk',
    'butter',
    'ghee',
    'yogurt',
    'kefir',
    'skyr',
    'quark',
    'crème fraîche',
    'soured cream',
    'cheese',
    'Cheddar',
    'feta',
    'halloumi',
    'mozzarella',
    'paneer',
    'ricotta',
    'Parmesan',
    'pecorino',
    'Gruyère',
  ],
  egg: ['egg', 'yolk', 'mayonnaise'],
  nuts: ['nut', 'almond', 'cashew', 'hazelnut', 'peanut', 'pecan', 'pistachio', 'walnut'],
  fish: [
    'fish',
    'anchovy',
    'cod',
    'haddock',
    'mackerel',
    'salmon',
    'sardine',
    'sea bass',
    'trout',
    'tuna',
    'dashi',
    'Worcestershire',
  ],
  shellfish: ['prawn', 'shrimp', 'crab', 'mussel', 'squid', 'scallop', 'clam', 'oyster sauce'],
  soy: ['soy', 'soya', 'tofu', 'tempeh', 'edamame', 'miso', 'tamari', 'hoisin', 'gochujang'],
  meat: [
    'meat',
    'beef',
    'lamb',
    'chicken',
    'turkey',
    'duck',
    'pork',
    'bacon',
    'ham',
    'chorizo',
    'gelatine',
  ],
  pork: ['pork', 'bacon', 'ham', 'chorizo', 'lard'],
  animal_rennet: ['Parmesan', 'pecorino', 'Gruyère', 'blue cheese'],
}

/** Occurrences of a term of `TERMS_BY_TAG` that do not imply its tag, such as "butter beans". */
const MISLEADING_PHRASE_PATTERN =
  /butter bean|(?<=almond |peanut )butter|(?<=almond |coconut |soya )(milk|yogurt)|(?<=crab )meat|(walnut|egg)-sized|garden egg|nut-brown|fish out/gi

/** Words of ingredient names that do not identify the ingredient. */
const QUALIFIERS = new Set([
  'black',
  'boneless',
  'brown',
  'chopped',
  'cooked',
  'drained',
  'dried',
  'dry',
  'firm',
  'fresh',
  'frozen',
  'green',
  'ground',
  'head',
  'in',
  'lean',
  'light',
  'mixed',
  'of',
  'paste',
  'peeled',
  'powder',
  'raw',
  'red',
  'sauce',
  'seeds',
  'skinless',
  'slice',
  'smoked',
  'soft',
  'spring',
  'the',
  'tinned',
  'toasted',
  'water',
  'white',
])

/** Words that steps use for one or more ingredients, with a pattern of the names they cover. */
const COLLECTIVE_TERMS: Record<string, RegExp> = {
  cheese: /Cheddar/,
  crumb: /breadcrumbs/,
  berry: /berries/,
  fish: /^(cod|salmon|sea bass) fillet|haddock/,
  herb: /^fresh (?!ginger)/,
  pasta: /penne|lasagne/,
  seed: /seeds?$/,
  spice:
    /^ground (?!almonds|flaxseed)|paprika|cayenne|cumin|chilli (flakes|powder)|anise|masala|baharat|hanout/,
}

/** Matches `term` as a whole word, in the singular or the plural. */
function containsTerm(text: string, term: string): boolean {
  const singular = term.replace(/ies$/, 'y').replace(/(?<=o|sh)es$|s$/, '')
  const forms = [singular, `${singular}s`, `${singular}es`, singular.replace(/y$/, 'ies')]
  return new RegExp(`(?<!\\p{L})(${forms.join('|')})(?!\\p{L})`, 'iu').test(text)
}

/** Returns the terms in `text` that imply a tag outside `declaredTags`. */
export function findUndeclaredTerms(text: string, declaredTags: Tag[]): string[] {
  const searchedText = text.replace(MISLEADING_PHRASE_PATTERN, '')
  return Object.entries(TERMS_BY_TAG)
    .filter(([tag]) => !declaredTags.some((declaredTag) => declaredTag === tag))
    .flatMap(([, terms]) => terms)
    .filter((term) => containsTerm(searchedText, term))
}

export function mentionsIngredient(text: string, name: string): boolean {
  const nameWords = name.split(/[ ()]+/).filter((word) => word && !QUALIFIERS.has(word))
  const collectiveTerms = Object.entries(COLLECTIVE_TERMS)
    .filter(([, namePattern]) => namePattern.test(name))
    .map(([term]) => term)
  return [...nameWords, ...collectiveTerms].some((term) => containsTerm(text, term))
}
