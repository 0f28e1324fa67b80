title: Sabich
mealType: lunch
cuisine: Middle Eastern
prepMinutes: 40
servings: 2
ingredients:
  wholemeal pitta: 2
  aubergine: 1
  egg: 2
  tomato: 1
  cucumber: 0.3
  tahini: 25 g
  mango: 0.25
  lemon: 1
  curry powder: 0.5 tsp
  fresh parsley: 10 g
  olive oil: 1 tbsp
  salt: 0.125 tsp
steps:
  - Heat the oven to 220 °C (200 °C fan). Slice the aubergine into 1 cm rounds, brush with the oil, sprinkle with the salt and roast for 25 minutes until soft and brown.
  - Meanwhile, boil the eggs for 9 minutes, then peel and slice. Finely chop the tomato, cucumber and parsley.
  - Mash the mango with the curry powder and half the lemon juice. Loosen the tahini with the remaining juice and a little water.
  - Layer everything inside the warmed pittas, adding both sauces as you go.
illustration: { layout: sandwich, blended: [tahini] }
