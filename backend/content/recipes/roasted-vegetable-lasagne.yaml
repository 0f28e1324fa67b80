title: Roasted vegetable lasagne
mealType: dinner
cuisine: Italian
prepMinutes: 85
servings: 4
ingredients:
  wholewheat lasagne sheets: 170 g
  courgette: 2
  red pepper: 2
  aubergine: 1
  red onion: 1
  passata: 600 g
  ricotta: 200 g
  reduced-fat mozzarella: 80 g
  semi-skimmed milk: 75 ml
  garlic clove: 3
  dried oregano: 2 tsp
  olive oil: 2 tbsp
  salt: 0.375 tsp
steps:
  - Heat the oven to 210 °C (190 °C fan). Cut the courgettes, peppers, aubergine and onion into 2 cm pieces, toss with the oil and salt and roast for 30 minutes.
  - Stir the passata, crushed garlic, oregano and 150 ml water into the vegetables. Beat the ricotta with the milk.
  - Layer the vegetables and pasta in a baking dish, finishing with pasta. Spread with the ricotta and scatter with the torn mozzarella.
  - Lower the oven to 190 °C (170 °C fan) and bake for 35 minutes until golden and tender to a knife.
illustration: { layout: gratin, blended: [passata, ricotta] }
