title: Ribollita
mealType: lunch
cuisine: Italian
prepMinutes: 60
servings: 4
ingredients:
  tinned cannellini beans (drained): 480 g
  kale: 300 g
  tinned chopped tomatoes: 400 g
  slice of wholemeal bread: 3
  onion: 1
  carrot: 2
  celery stick: 2
  garlic clove: 3
  olive oil: 4 tbsp
  fresh rosemary: 3 g
  chilli flakes: 0.25 tsp
  salt: 0.25 tsp
steps:
  - Finely chop the onion, carrots, celery, garlic and rosemary. Cook gently in half the oil with the chilli and salt for 12 minutes.
  - Mash half the beans and add with the tomatoes, shredded kale and 1 litre water. Simmer for 25 minutes.
  - Stir in the whole beans and torn bread, stale if possible, and simmer for 5 minutes, until very thick.
  - Rest for 10 minutes, bring back to the boil and serve with the remaining oil.
illustration: { layout: stew, blended: [tinned chopped tomatoes, slice of wholemeal bread] }
