title: Dry-fried green beans with tofu
mealType: dinner
cuisine: Chinese
prepMinutes: 20
servings: 2
ingredients:
  green beans: 400 g
  firm tofu: 280 g
  garlic clove: 4
  fresh ginger: 15 g
  sauerkraut: 30 g
  chilli flakes: 1 tsp
  tamari: 2 tsp
  black pepper: 0.25 tsp
  rapeseed oil: 1 tbsp
  quinoa: 60 g
steps:
  - Rinse the quinoa, boil for 14 minutes and drain.
  - Meanwhile, trim and dry the beans. Fry in half the oil in a wok over a high heat for 7 minutes, tossing now and then, until wrinkled and blistered. Lift out.
  - Crumble the tofu into the remaining oil and fry for 5 minutes until crisp. Finely chop the garlic, ginger and sauerkraut and add with the chilli flakes for 1 minute.
  - Return the beans, toss with the tamari and pepper until dry and serve over the quinoa.
illustration: { layout: stir_fry, blended: [] }
