title: Curd rice with cucumber
mealType: lunch
cuisine: Indian
prepMinutes: 45
servings: 2
ingredients:
  brown basmati rice: 60 g
  dried moong dal: 50 g
  low-fat natural yogurt: 280 g
  cucumber: 0.5
  carrot: 1
  pomegranate seeds: 40 g
  fresh ginger: 10 g
  green chilli: 1
  curry leaf: 8
  mustard seeds: 1 tsp
  rapeseed oil: 1 tbsp
  salt: 0.25 tsp
steps:
  - Simmer the rinsed rice and dal in plenty of water for 30 minutes until very soft. Drain, cool under the tap and mash lightly.
  - Stir in the yogurt, salt, diced cucumber and grated carrot, adding a splash of water to keep it loose.
  - Heat the oil over a medium heat and fry the mustard seeds until they crackle. Add the curry leaves, chopped ginger and chilli for 30 seconds.
  - Pour over the rice, top with pomegranate seeds and serve at once.
illustration: { layout: pilaf, blended: [low-fat natural yogurt] }
