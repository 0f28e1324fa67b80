title: Oven-baked full English
mealType: breakfast
cuisine: British
prepMinutes: 30
servings: 2
ingredients:
  lean back bacon: 80 g
  egg: 2
  portobello mushroom: 2
  tomato: 2
  tinned haricot beans (drained): 200 g
  passata: 120 g
  olive oil: 2 tsp
  smoked paprika: 0.5 tsp
  black pepper: 0.25 tsp
steps:
  - Heat the oven to 200 °C (180 °C fan). Halve the tomatoes and put them in an oiled roasting tin with the mushrooms. Brush with the remaining oil and add the pepper.
  - Mix the rinsed beans, passata and paprika in a small dish, cover and set it in the tin. Bake for 10 minutes.
  - Add the bacon and bake for 6 minutes.
  - Crack the eggs into the gaps and bake for 6 minutes more, until the whites are set.
illustration: { layout: traybake, blended: [] }
