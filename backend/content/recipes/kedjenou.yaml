title: Kedjenou
mealType: dinner
cuisine: Ivorian
prepMinutes: 65
servings: 2
ingredients:
  skinless chicken drumsticks: 520 g
  aubergine: 1
  tomato: 3
  onion: 1
  green pepper: 1
  garlic clove: 3
  fresh ginger: 20 g
  red chilli: 1
  dried thyme: 1 tsp
  bay leaf: 1
  rapeseed oil: 2 tsp
  salt: 0.25 tsp
  wholewheat couscous: 70 g
steps:
  - Chop the aubergine, tomatoes, onion and pepper into chunks. Grate the garlic and ginger and slit the chilli.
  - Toss them in a heavy casserole with the chicken, thyme, bay leaf, oil and salt. Add no water, and seal with foil under the lid.
  - Set over a medium heat for 5 minutes, then cook on low for 45, shaking the pot every 10 minutes, until the chicken falls from the bone in its own juices.
  - Cover the couscous with 100 ml boiling water for 5 minutes and fluff up. Remove the bay and ladle the stew over.
illustration: { layout: stew, blended: [tomato] }
