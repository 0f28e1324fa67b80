title: Mushroom and Cheddar omelette
mealType: lunch
cuisine: French
prepMinutes: 15
servings: 2
ingredients:
  egg: 4
  chestnut mushrooms: 250 g
  reduced-fat Cheddar: 25 g
  shallot: 1
  fresh chives: 5 g
  head of chicory: 2
  slice of wholemeal bread: 2
  rapeseed oil: 1 tbsp
  white wine vinegar: 1 tsp
  black pepper: 0.25 tsp
steps:
  - Fry the sliced mushrooms and chopped shallot in half the oil over a high heat for 6 minutes until browned. Tip out.
  - Beat the eggs with the pepper and snipped chives. For each omelette, heat a little more oil over a medium heat, pour in a portion of egg and stir for 1–2 minutes until just set.
  - Fill with mushrooms and grated cheese and fold over.
  - Serve with the toasted bread and the chicory, shredded and sprinkled with the vinegar.
illustration: { layout: omelette, blended: [egg] }
