title: Azifa green lentil salad
mealType: lunch
cuisine: Ethiopian
prepMinutes: 15
servings: 2
ingredients:
  tinned green lentils (drained): 400 g
  tomato: 2
  red onion: 0.5
  jalapeño: 2
  Little Gem lettuce: 1
  mustard seeds: 2 tsp
  fresh ginger: 5 g
  lemon: 1
  olive oil: 5 tsp
  salt: 0.125 tsp
steps:
  - Grind the mustard seeds with the salt, stir in 1 tbsp cold water and leave for 5 minutes to grow hot.
  - Whisk in the lemon juice, oil and grated ginger.
  - Rinse and drain the lentils, add to the dressing and crush about a third with a fork.
  - Finely chop the tomatoes, onion and deseeded jalapeños and mix in. Serve cool, with the lettuce leaves for scooping.
illustration: { layout: salad, blended: [] }
