title: Artichoke and bean barigoule
mealType: dinner
cuisine: French
prepMinutes: 35
servings: 2
ingredients:
  tinned artichoke hearts (drained): 200 g
  tinned haricot beans (drained): 220 g
  carrot: 2
  fennel bulb: 0.5
  onion: 1
  dry white wine: 125 ml
  garlic clove: 3
  ground coriander: 1 tsp
  fresh thyme: 3 g
  fresh basil: 10 g
  lemon: 0.5
  olive oil: 2 tbsp
steps:
  - Slice the onion, carrots, fennel and garlic thinly. Sweat in most of the oil over a medium-low heat for 10 minutes without colouring.
  - Add the coriander, thyme and wine and boil for 2 minutes.
  - Rinse and halve the artichokes and add with the beans and 200 ml water. Cover and simmer for 12 minutes until the carrots are tender and the broth is slightly cloudy.
  - Finish with the lemon juice, torn basil and the remaining oil.
illustration: { layout: stew, blended: [] }
