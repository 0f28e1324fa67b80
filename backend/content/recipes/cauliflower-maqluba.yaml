title: Cauliflower maqluba
mealType: dinner
cuisine: Palestinian
prepMinutes: 85
servings: 4
ingredients:
  cauliflower: 600 g
  aubergine: 1
  brown basmati rice: 180 g
  tinned chickpeas (drained): 280 g
  tomato: 2
  gluten-free reduced-salt vegetable stock: 400 ml
  garlic clove: 4
  baharat: 1 tbsp
  ground turmeric: 1 tsp
  fresh parsley: 15 g
  olive oil: 4 tbsp
steps:
  - Heat the oven to 220 °C (200 °C fan). Toss the cauliflower florets and sliced aubergine with the oil and roast for 25 minutes until brown. Soak the rice meanwhile.
  - Line a saucepan with baking paper. Layer in the sliced tomatoes, aubergine, cauliflower, sliced garlic, chickpeas and drained rice and press down.
  - Stir the spices into the stock and pour in, adding water to just cover the rice. Bring to the boil, cover and cook on a low heat for 35 minutes until tender.
  - Rest for 10 minutes, invert on to a platter and scatter with the chopped parsley.
illustration: { layout: pilaf, blended: [] }
