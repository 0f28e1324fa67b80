title: Pork colombo
mealType: dinner
cuisine: Martinican
prepMinutes: 70
servings: 2
ingredients:
  lean pork loin steaks: 300 g
  aubergine: 1
  courgette: 1
  new potatoes: 240 g
  onion: 1
  garlic clove: 3
  curry powder: 4 tsp
  mustard seeds: 1 tsp
  ground allspice: 0.25 tsp
  dried thyme: 1 tsp
  Scotch bonnet chilli: 1
  lime: 1
  rapeseed oil: 1 tbsp
  salt: 0.25 tsp
steps:
  - Cube the pork and toss with the crushed garlic, salt and half the lime juice. Leave for 15 minutes.
  - Brown it in the oil over a medium-high heat for 5 minutes. Add the chopped onion and mustard seeds for 4 minutes, then the curry powder, allspice and thyme.
  - Cut the aubergine and potatoes into chunks and add with the whole chilli and 350 ml water. Cover and simmer gently for 25 minutes.
  - Add the thickly sliced courgette and cook uncovered for 12 minutes until everything is tender and cooked through. Remove the chilli and add the remaining lime juice.
illustration: { layout: stew, blended: [] }
