title: Callaloo with plantain
mealType: breakfast
cuisine: Jamaican
prepMinutes: 20
servings: 2
ingredients:
  spring greens: 200 g
  spinach: 150 g
  plantain: 1
  tomato: 1
  spring onion: 3
  garlic clove: 2
  Scotch bonnet chilli: 0.25
  pumpkin seeds: 25 g
  rapeseed oil: 1 tbsp
  fresh thyme: 3 g
  salt: 0.25 tsp
steps:
  - Chop the spring onions, garlic, tomato and deseeded chilli. Soften in a third of the oil with the thyme leaves over a medium heat for 3 minutes.
  - Add the shredded greens, salt and a splash of water. Cover for 6 minutes, then wilt in the spinach.
  - Meanwhile, peel the plantain, slice on the diagonal and fry in the remaining oil for 3 minutes a side, until golden and tender.
  - Serve with the greens, scattered with the pumpkin seeds.
illustration: { layout: plate, blended: [] }
