title: Polenta with mushrooms and egg
mealType: breakfast
cuisine: Italian
prepMinutes: 35
servings: 2
ingredients:
  polenta: 70 g
  oyster mushrooms: 250 g
  egg: 2
  semi-skimmed milk: 150 ml
  garlic clove: 1
  olive oil: 1 tbsp
  nutritional yeast: 1 tbsp
  fresh rosemary: 2 g
  salt: 0.25 tsp
steps:
  - Bring the milk, half the salt and 300 ml water to a simmer. Whisk in the polenta and cook gently for 25 minutes, stirring often, then beat in the nutritional yeast.
  - Tear the mushrooms and fry in the oil over a high heat for 6 minutes. Add the chopped garlic, rosemary and remaining salt for the final minute.
  - Poach the eggs in barely simmering water for 3 minutes.
  - Top the polenta with the mushrooms and eggs.
illustration: { layout: porridge, blended: [polenta, semi-skimmed milk] }
