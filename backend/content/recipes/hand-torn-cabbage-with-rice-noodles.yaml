title: Hand-torn cabbage with rice noodles
mealType: lunch
cuisine: Chinese
prepMinutes: 20
servings: 2
ingredients:
  white cabbage: 450 g
  brown rice noodles: 70 g
  firm tofu: 220 g
  garlic clove: 4
  chilli flakes: 1 tsp
  tamari: 1 tbsp
  rice vinegar: 1.5 tbsp
  rapeseed oil: 1 tbsp
  toasted sesame oil: 1 tsp
steps:
  - Boil the noodles for 3 minutes, rinse and snip into shorter lengths. Tear the cabbage leaves into rough pieces, leaving out the thick ribs. Slice the garlic and cut the tofu into thin strips.
  - Fry the tofu in half the rapeseed oil in a wok over a high heat for 4 minutes and lift out.
  - Add the remaining rapeseed oil, garlic, chilli and cabbage. Stir-fry for 4 minutes until scorched but still crunchy.
  - Toss in the noodles, tofu and tamari for 1 minute, then splash in the vinegar and sesame oil.
illustration: { layout: noodles, blended: [] }
