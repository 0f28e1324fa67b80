title: Sweet potato and peanut soup
mealType: lunch
cuisine: West African
prepMinutes: 35
servings: 2
ingredients:
  sweet potatoes: 280 g
  tinned chopped tomatoes: 200 g
  peanut butter: 50 g
  tinned black-eyed beans (drained): 120 g
  spring greens: 80 g
  onion: 0.5
  fresh ginger: 20 g
  garlic clove: 2
  gluten-free reduced-salt vegetable stock: 300 ml
  rapeseed oil: 1 tsp
  cayenne pepper: 0.25 tsp
  lime: 0.5
steps:
  - Chop the onion, ginger and garlic and fry in the oil with the cayenne over a medium heat for 5 minutes.
  - Add the peeled, cubed sweet potatoes, tomatoes, stock and 400 ml water. Simmer for 15 minutes, until soft.
  - Add the peanut butter and blend until smooth.
  - Stir in the beans and finely shredded greens and simmer for 5 minutes, until tender. Finish with the lime juice.
illustration: { layout: soup, blended: [sweet potatoes, tinned chopped tomatoes, peanut butter] }
