title: Lamb kleftiko
mealType: dinner
cuisine: Greek
prepMinutes: 170
servings: 4
ingredients:
  lean lamb leg: 600 g
  new potatoes: 600 g
  red pepper: 2
  tomato: 3
  red onion: 2
  feta: 50 g
  garlic clove: 6
  lemon: 1
  dried oregano: 1 tbsp
  ground cinnamon: 0.25 tsp
  olive oil: 2 tbsp
  salt: 0.25 tsp
steps:
  - Heat the oven to 160 °C (140 °C fan). Cut the lamb into large pieces and rub with the crushed garlic, oregano, cinnamon, salt, lemon juice and oil.
  - Line a tin with two long, crossed sheets of baking paper. Pile in the halved potatoes and the peppers, tomatoes and onions in wedges.
  - Set the lamb on top, add 100 ml water and seal the parcel tightly. Bake for 2 hours 15 minutes until the meat falls apart.
  - Open, crumble over the feta and brown at 220 °C (200 °C fan) for 15 minutes.
illustration: { layout: traybake, blended: [] }
