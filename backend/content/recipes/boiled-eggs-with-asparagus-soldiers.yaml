title: Boiled eggs with asparagus soldiers
mealType: breakfast
cuisine: British
prepMinutes: 15
servings: 2
ingredients:
  egg: 4
  asparagus: 250 g
  slice of wholemeal bread: 2
  olive oil: 2 tsp
  lemon: 0.25
  salt: 0.125 tsp
  black pepper: 0.25 tsp
steps:
  - Snap the woody ends off the asparagus and roll the spears in the oil. Griddle over a high heat for 5 minutes, turning, until charred but still firm.
  - Meanwhile, lower the eggs into boiling water and cook for 5 minutes for runny yolks.
  - Toast the bread and cut it into fingers. Squeeze the lemon over the asparagus.
  - Slice the tops off the eggs, season with the salt and pepper and dip in.
illustration: { layout: plate, blended: [] }
