title: Spanish omelette with tomato salad
mealType: lunch
cuisine: Spanish
prepMinutes: 40
servings: 2
ingredients:
  egg: 4
  new potatoes: 320 g
  onion: 1
  tomato: 3
  fresh parsley: 10 g
  garlic clove: 0.5
  olive oil: 5 tsp
  red wine vinegar: 2 tsp
  salt: 0.25 tsp
steps:
  - Thinly slice the unpeeled potatoes and the onion. Cook in most of the oil in a small, covered non-stick pan over a medium-low heat for 20 minutes, turning often, until tender.
  - Beat the eggs with the salt and fold in the hot vegetables.
  - Return to the pan and cook over a low heat for 6 minutes. Invert on to a plate, slide back and cook for 3 minutes until set.
  - Slice the tomatoes and dress with the chopped garlic and parsley, vinegar and remaining oil. Serve with the omelette.
illustration: { layout: omelette, blended: [egg] }
