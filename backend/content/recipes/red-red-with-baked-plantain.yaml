title: Red red with baked plantain
mealType: dinner
cuisine: Ghanaian
prepMinutes: 35
servings: 2
ingredients:
  tinned black-eyed beans (drained): 320 g
  plantain: 0.75
  tinned chopped tomatoes: 250 g
  onion: 1
  fresh ginger: 15 g
  garlic clove: 2
  Scotch bonnet chilli: 0.5
  smoked paprika: 2 tsp
  rapeseed oil: 4 tsp
  salt: 0.125 tsp
steps:
  - Heat the oven to 210 °C (190 °C fan). Peel the plantain, slice on the diagonal and toss with a quarter of the oil. Bake for 20 minutes, turning once, until caramelised.
  - Meanwhile, slice the onion and fry in the remaining oil over a medium heat for 8 minutes. Finely chop the ginger, garlic and deseeded chilli and add with the paprika.
  - Pour in the tomatoes and cook for 8 minutes until deep red.
  - Add the beans, salt and 100 ml water and simmer for 10 minutes, crushing some. Serve with the plantain.
illustration: { layout: stew, blended: [tinned chopped tomatoes] }
