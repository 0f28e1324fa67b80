title: Prawn machboos
mealType: dinner
cuisine: Emirati
prepMinutes: 55
servings: 4
ingredients:
  raw peeled prawns: 500 g
  brown basmati rice: 200 g
  onion: 2
  tomato: 3
  frozen peas: 240 g
  green chilli: 2
  garlic clove: 4
  baharat: 1 tbsp
  ground turmeric: 1 tsp
  cardamom pod: 5
  lime: 2
  fresh coriander: 20 g
  rapeseed oil: 3 tbsp
  salt: 0.375 tsp
steps:
  - Toss the prawns with the turmeric and half the lime juice and chill.
  - Fry the sliced onions in the oil over a medium heat for 12 minutes until brown. Add the chopped garlic, chillies and tomatoes, the baharat, bruised cardamom and strips of lime zest and cook for 4 minutes.
  - Stir in the rinsed rice, salt and 450 ml water. Cover and cook on a low heat for 23 minutes.
  - Lay the prawns and peas on top and cover for 7 minutes until pink and the rice is tender. Fork through the chopped coriander and remaining juice.
illustration: { layout: pilaf, blended: [] }
