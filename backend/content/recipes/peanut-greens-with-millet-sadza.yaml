title: Peanut greens with millet sadza
mealType: dinner
cuisine: Zimbabwean
prepMinutes: 20
servings: 2
ingredients:
  spring greens: 350 g
  millet: 90 g
  peanut butter: 55 g
  tomato: 2
  onion: 1
  chilli flakes: 0.25 tsp
  rapeseed oil: 1 tsp
  salt: 0.25 tsp
steps:
  - Grind the millet to a fine meal in a blender. Whisk with 120 ml cold water, then into 250 ml boiling water. Cook on low for 13 minutes, beating often, until stiff.
  - Meanwhile, chop the onion and tomatoes and fry in the oil over a medium-high heat for 4 minutes.
  - Shred the greens and add with the salt, chilli flakes and 120 ml water. Cover and cook for 4 minutes, then stir in the peanut butter for 2 minutes until it coats the leaves.
  - Shape the sadza with a wet spoon and serve beside the greens.
illustration: { layout: plate, blended: [millet, peanut butter] }
