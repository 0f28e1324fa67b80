title: Steamed prawn and chive dumplings
mealType: snack
cuisine: Chinese
prepMinutes: 55
servings: 4
ingredients:
  raw peeled prawns: 200 g
  wholemeal flour: 90 g
  fresh chives: 25 g
  tinned water chestnuts (drained): 40 g
  fresh ginger: 8 g
  cornflour: 1 tbsp
  toasted sesame oil: 2 tsp
  reduced-salt soy sauce: 1 tbsp
  rice vinegar: 1 tbsp
steps:
  - Stir about 60 ml boiling water into the flour, knead until smooth and rest, covered, for 20 minutes.
  - Finely chop the prawns, chives, water chestnuts and ginger and mix with the oil and a third of the soy sauce.
  - Roll the dough very thinly, dusting with the cornflour, and cut into 8 cm rounds. Fill, fold and pleat shut.
  - Steam on baking paper for 8 minutes, until cooked through. Mix the vinegar and remaining soy sauce for dipping.
illustration: { layout: meatballs, blended: [wholemeal flour, raw peeled prawns] }
