title: Adasi breakfast lentils
mealType: breakfast
cuisine: Persian
prepMinutes: 50
servings: 2
ingredients:
  dried green lentils: 130 g
  onion: 1
  olive oil: 1 tbsp
  ground turmeric: 0.5 tsp
  ground cumin: 0.5 tsp
  ground cinnamon: 0.25 tsp
  lime: 1
  salt: 0.25 tsp
  black pepper: 0.25 tsp
steps:
  - Finely slice the onion and fry in the oil over a medium heat for 10 minutes, until deep gold. Set half aside.
  - Stir the turmeric and cumin into the pan, then add the rinsed lentils and 650 ml water. Cover and simmer for 35 minutes, until very soft.
  - Add the salt and pepper and mash lightly, until thick.
  - Serve topped with the reserved onion, the cinnamon and plenty of lime juice.
illustration: { layout: soup, blended: [] }
