title: New England mussel chowder
mealType: lunch
cuisine: American
prepMinutes: 40
servings: 2
ingredients:
  mussels in the shell: 650 g
  potatoes: 220 g
  tinned haricot beans (drained): 110 g
  lean back bacon: 25 g
  onion: 1
  celery stick: 2
  semi-skimmed milk: 250 ml
  rapeseed oil: 2 tsp
  dried thyme: 0.5 tsp
  fresh parsley: 8 g
  black pepper: 0.25 tsp
steps:
  - Scrub the mussels, discarding any that stay open when tapped. Steam with 300 ml water in a covered pan for 4 minutes. Strain, keeping the liquid. Discard any mussels still shut and shell the rest.
  - Dice the bacon, onion and celery and fry in the oil over a medium heat for 6 minutes.
  - Add the cubed potatoes, thyme and mussel liquid and simmer for 12 minutes, until soft. Add the beans and crush lightly.
  - Stir in the milk and mussels, heat without boiling and add the pepper and chopped parsley.
illustration: { layout: soup, blended: [semi-skimmed milk, potatoes] }
