title: Dan dan noodles with lentils
mealType: dinner
cuisine: Chinese
prepMinutes: 20
servings: 2
ingredients:
  wholewheat noodles: 90 g
  tinned green lentils (drained): 200 g
  pak choi: 200 g
  tahini: 30 g
  garlic clove: 2
  spring onion: 3
  reduced-salt soy sauce: 1 tbsp
  rice vinegar: 1 tbsp
  chilli flakes: 1.5 tsp
  Chinese five-spice: 0.5 tsp
  rapeseed oil: 1 tbsp
steps:
  - Warm the oil with the chilli flakes over a low heat for 2 minutes. Pour half into a bowl and whisk with the tahini, vinegar, grated garlic and two-thirds of the soy sauce.
  - Pat the lentils dry and fry in the remaining oil over a high heat with the five-spice for 5 minutes until crisping. Add the remaining soy sauce.
  - Boil the noodles for 5 minutes, adding the quartered pak choi for the last 2. Loosen the sauce with a ladle of the water, then drain.
  - Toss the noodles and greens in the sauce and top with the lentils and sliced spring onions.
illustration: { layout: noodles, blended: [tahini] }
