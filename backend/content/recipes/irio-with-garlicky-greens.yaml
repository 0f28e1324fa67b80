title: Irio with garlicky greens
mealType: lunch
cuisine: Kenyan
prepMinutes: 35
servings: 2
ingredients:
  potatoes: 240 g
  frozen peas: 220 g
  frozen sweetcorn: 70 g
  tinned kidney beans (drained): 120 g
  kale: 150 g
  spring onion: 4
  garlic clove: 4
  black pepper: 0.5 tsp
  olive oil: 5 tsp
  salt: 0.25 tsp
steps:
  - Peel and cube the potatoes and boil for 15 minutes, adding the peas for the last 4. Drain and mash together with the salt and pepper until green.
  - Slice the spring onions and soften in half the oil over a medium heat for 2 minutes. Add the sweetcorn and beans, heat for 4 minutes and fold into the mash.
  - Slice the garlic and fry in the remaining oil until pale gold. Add the shredded kale and a splash of water and toss for 5 minutes until tender.
  - Mound the irio, hollow the top and fill with the greens.
illustration: { layout: plate, blended: [potatoes, frozen peas] }
