title: Nikujaga
mealType: dinner
cuisine: Japanese
prepMinutes: 40
servings: 2
ingredients:
  lean beef steak: 250 g
  new potatoes: 320 g
  carrot: 2
  onion: 1
  green beans: 150 g
  dashi: 150 ml
  reduced-salt soy sauce: 1 tbsp
  mirin: 2 tbsp
  rapeseed oil: 1 tbsp
steps:
  - Slice the beef as thinly as you can. Halve the potatoes, cut the carrots into angled chunks and the onion into wedges.
  - Brown the beef in the oil over a medium-high heat for 2 minutes. Add the potatoes, carrots and onion and turn for 3 minutes.
  - Add the dashi, soy sauce, mirin and 150 ml water. Press a circle of baking paper onto the surface and simmer for 18 minutes until tender, adding the halved beans for the last 6.
  - Rest off the heat for 10 minutes so the potatoes soak up the broth.
illustration: { layout: stew, blended: [] }
