title: Yellow split pea and lime khoresh
mealType: dinner
cuisine: Persian
prepMinutes: 80
servings: 4
ingredients:
  dried yellow split peas: 260 g
  aubergine: 2
  onion: 2
  tinned chopped tomatoes: 400 g
  tomato purée: 2 tbsp
  lime: 2
  ground turmeric: 1 tsp
  ground cinnamon: 0.5 tsp
  saffron: 0.25 tsp
  olive oil: 4 tbsp
  salt: 0.75 tsp
steps:
  - Fry the chopped onions in half the oil over a medium heat for 10 minutes until golden. Add the turmeric, cinnamon, rinsed split peas and 1 litre water. Boil for 10 minutes, then cover and simmer for 35.
  - Meanwhile, heat the oven to 220 °C (200 °C fan). Cut the aubergines into long wedges, toss with the remaining oil and roast for 25 minutes.
  - Add the tomatoes, purée, saffron, salt and a few strips of lime zest to the peas. Simmer for 20 minutes until soft.
  - Stir in the lime juice and lay the aubergines on top.
illustration: { layout: stew, blended: [] }
