title: Pork pozole verde
mealType: lunch
cuisine: Mexican
prepMinutes: 65
servings: 4
ingredients:
  pork fillet: 450 g
  frozen sweetcorn: 300 g
  tinned pinto beans (drained): 240 g
  green pepper: 3
  jalapeño: 2
  onion: 1
  garlic clove: 4
  pumpkin seeds: 50 g
  fresh coriander: 40 g
  reduced-salt chicken stock: 600 ml
  rapeseed oil: 1 tbsp
  dried oregano: 2 tsp
  radishes: 120 g
  lime: 2
steps:
  - Grill the halved, deseeded peppers and jalapeños, quartered onion and garlic under a high heat for 12 minutes, until charred. Toast the seeds in a dry pan.
  - Blend them all with the coriander, oregano and stock.
  - Cube the pork and brown in the oil for 5 minutes. Add the green sauce and 600 ml water and simmer gently for 20 minutes, until the pork is tender and cooked through.
  - Add the sweetcorn and beans for 8 minutes. Serve with the sliced radishes on top and the limes squeezed over.
illustration: { layout: soup, blended: [green pepper, pumpkin seeds, fresh coriander] }
