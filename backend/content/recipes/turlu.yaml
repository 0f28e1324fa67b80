title: Türlü
mealType: dinner
cuisine: Turkish
prepMinutes: 80
servings: 4
ingredients:
  aubergine: 2
  courgette: 2
  green beans: 250 g
  green pepper: 2
  new potatoes: 350 g
  tinned chickpeas (drained): 360 g
  onion: 1
  tinned chopped tomatoes: 400 g
  garlic clove: 5
  paprika: 2 tsp
  dried mint: 2 tsp
  olive oil: 4 tbsp
  salt: 0.5 tsp
steps:
  - Heat the oven to 210 °C (190 °C fan). Cut the aubergines, courgettes, peppers, potatoes and onion into 3 cm chunks. Toss with the oil and salt in your largest tin and roast for 25 minutes.
  - Add the halved beans, chickpeas, sliced garlic, paprika, tomatoes and 200 ml water and turn gently.
  - Cover, lower the oven to 180 °C (160 °C fan) and bake for 30 minutes, then uncover for 10 until everything is soft.
  - Sprinkle with the mint and serve warm.
illustration: { layout: traybake, blended: [tinned chopped tomatoes] }
