title: Lamb, pea and mint salad
mealType: lunch
cuisine: British
prepMinutes: 20
servings: 2
ingredients:
  lean lamb leg: 250 g
  frozen peas: 250 g
  mangetout: 120 g
  Little Gem lettuce: 1
  shallot: 1
  fresh mint: 20 g
  olive oil: 5 tsp
  white wine vinegar: 1 tbsp
  honey: 0.5 tsp
  salt: 0.25 tsp
steps:
  - Rub the lamb with a little of the oil and half the salt. Sear over a high heat for 3–4 minutes a side until browned and pink inside. Rest for 5 minutes.
  - Boil the peas and mangetout for 2 minutes, then refresh in cold water.
  - Finely chop the mint and shallot and stir with the vinegar, honey and remaining oil and salt.
  - Toss the vegetables and lettuce leaves with half this sauce. Top with the thinly sliced lamb and the rest.
illustration: { layout: salad, blended: [] }
