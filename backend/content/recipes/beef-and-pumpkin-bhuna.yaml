title: Beef and pumpkin bhuna
mealType: dinner
cuisine: Bangladeshi
prepMinutes: 125
servings: 4
ingredients:
  lean stewing beef: 560 g
  pumpkin: 700 g
  onion: 3
  garlic clove: 6
  fresh ginger: 30 g
  ground cumin: 2 tsp
  ground coriander: 1 tbsp
  ground turmeric: 1 tsp
  cayenne pepper: 1 tsp
  cardamom pod: 4
  bay leaf: 2
  rapeseed oil: 2 tbsp
  salt: 0.5 tsp
  wholemeal chapati: 4
steps:
  - Slice the onions and fry in the oil with the cardamom and bay leaves over a medium heat for 12 minutes until brown.
  - Grate in the garlic and ginger. Add the cubed beef, cumin, coriander, turmeric, cayenne and salt and fry for 12 minutes, splashing in water whenever it sticks.
  - Pour in 350 ml water, cover and simmer gently for 65 minutes.
  - Add the pumpkin, peeled and in large chunks. Cook for 25 minutes, uncovering for the last 10, until the beef is tender and thickly coated. Remove the bay and serve with the warmed chapatis.
illustration: { layout: stew, blended: [onion] }
