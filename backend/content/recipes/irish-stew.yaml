title: Irish stew
mealType: dinner
cuisine: Irish
prepMinutes: 115
servings: 4
ingredients:
  lean lamb leg: 600 g
  potatoes: 500 g
  carrot: 4
  onion: 2
  pearl barley: 50 g
  Savoy cabbage: 250 g
  reduced-salt chicken stock: 500 ml
  fresh thyme: 5 g
  fresh parsley: 15 g
  rapeseed oil: 1 tbsp
  salt: 0.125 tsp
  black pepper: 0.5 tsp
steps:
  - Cut the lamb into large pieces and brown lightly in the oil in a heavy pan over a medium-high heat.
  - Add the thickly sliced onions, barley, thyme, stock, salt, pepper and 500 ml water. Skim, cover and simmer gently for 1 hour.
  - Add the carrots and peeled potatoes in big chunks and cook for 30 minutes, until the potato edges crumble into the broth.
  - Push in the shredded cabbage, simmer for 5 minutes and finish with the chopped parsley.
illustration: { layout: stew, blended: [] }
