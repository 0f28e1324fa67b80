title: Hazelnut and mushroom nut roast
mealType: dinner
cuisine: British
prepMinutes: 95
servings: 6
ingredients:
  hazelnuts: 180 g
  chestnut mushrooms: 400 g
  dried red lentils: 150 g
  onion: 1
  parsnip: 2
  egg: 3
  wholemeal breadcrumbs: 80 g
  Brussels sprouts: 600 g
  garlic clove: 2
  fresh thyme: 6 g
  olive oil: 2 tbsp
  salt: 0.75 tsp
  black pepper: 0.5 tsp
steps:
  - Heat the oven to 180 °C (160 °C fan). Simmer the lentils in 350 ml water for 15 minutes until soft and dry. Toast the hazelnuts in the oven for 8 minutes, then chop finely.
  - Finely chop the onion, garlic and mushrooms and grate the parsnips. Fry in the oil over a medium-high heat for 10 minutes until no liquid remains.
  - Mix with the lentils, nuts, breadcrumbs, beaten eggs, thyme leaves, salt and pepper. Press into a lined loaf tin and bake for 45 minutes until firm.
  - Rest for 10 minutes while you steam the sprouts, then slice thickly.
illustration: { layout: plate, blended: [hazelnuts, chestnut mushrooms, dried red lentils] }
