title: Homity pie
mealType: dinner
cuisine: British
prepMinutes: 70
servings: 4
ingredients:
  potatoes: 350 g
  leek: 2
  onion: 1
  wholemeal flour: 130 g
  frozen peas: 200 g
  spinach: 150 g
  reduced-fat Cheddar: 100 g
  semi-skimmed milk: 80 ml
  garlic clove: 2
  rapeseed oil: 4 tbsp
  salt: 0.25 tsp
  black pepper: 0.5 tsp
steps:
  - Heat the oven to 200 °C (180 °C fan). Mix the flour with three-quarters of the oil and enough cold water to bind. Roll thinly, line a tart tin, prick and bake for 12 minutes.
  - Meanwhile, dice the potatoes and boil for 10 minutes. Soften the sliced leeks, onion and garlic in the remaining oil over a medium heat for 10 minutes, then wilt in the spinach.
  - Roughly crush in the potatoes and add the peas, milk, salt, pepper and half the grated cheese.
  - Pile into the case, top with the remaining cheese and bake for 30 minutes until golden.
illustration: { layout: gratin, blended: [wholemeal flour, potatoes] }
