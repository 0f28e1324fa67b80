title: Cabbage and shiitake potstickers
mealType: dinner
cuisine: Chinese
prepMinutes: 60
servings: 2
ingredients:
  wholemeal flour: 110 g
  Savoy cabbage: 200 g
  shiitake mushrooms: 120 g
  firm tofu: 160 g
  spring onion: 3
  fresh ginger: 15 g
  reduced-salt soy sauce: 5 tsp
  rice vinegar: 1 tbsp
  toasted sesame oil: 1 tsp
  rapeseed oil: 1 tbsp
steps:
  - Stir 75 ml just-boiled water into the flour, knead when cool enough and rest, covered, for 20 minutes.
  - Finely chop the cabbage, mushrooms, spring onions and ginger. Fry in half the rapeseed oil over a high heat for 6 minutes until dry. Crumble in the tofu, add the sesame oil and half the soy sauce, and cool.
  - Roll the dough thinly, cut 9 cm rounds, fill and pleat into crescents.
  - Brown the bases in the remaining oil for 2 minutes, add 100 ml water and cover for 6. Uncover to crisp. Dip in the vinegar mixed with the remaining soy sauce.
illustration: { layout: meatballs, blended: [wholemeal flour, firm tofu] }
