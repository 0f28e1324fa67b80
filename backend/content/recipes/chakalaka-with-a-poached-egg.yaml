title: Chakalaka with a poached egg
mealType: breakfast
cuisine: South African
prepMinutes: 20
servings: 2
ingredients:
  egg: 2
  tinned haricot beans (drained): 200 g
  tinned chopped tomatoes: 200 g
  carrot: 2
  green pepper: 1
  onion: 0.5
  fresh ginger: 8 g
  rapeseed oil: 2 tsp
  curry powder: 2 tsp
  chilli flakes: 0.5 tsp
  salt: 0.125 tsp
steps:
  - Dice the onion and pepper and fry in the oil over a medium-high heat for 4 minutes.
  - Grate in the carrots and ginger, add the curry powder, chilli flakes and salt and stir for 2 minutes.
  - Add the tomatoes, rinsed beans and a splash of water and simmer for 8 minutes.
  - Meanwhile, poach the eggs in barely simmering water for 3 minutes, until the whites are set. Serve on top of the chakalaka.
illustration: { layout: stew, blended: [tinned chopped tomatoes] }
