title: Tuna-stuffed avocados
mealType: lunch
cuisine: Mexican
prepMinutes: 12
servings: 2
ingredients:
  avocado: 2
  tinned tuna in spring water (drained): 200 g
  tinned sweetcorn (drained): 100 g
  tomato: 1
  red onion: 0.25
  jalapeño: 1
  fresh coriander: 10 g
  low-fat Greek yogurt: 50 g
  lime: 1
  salt: 0.125 tsp
steps:
  - Halve and stone the avocados. Scoop out a little flesh to widen the hollows and brush the cut sides with some of the lime juice.
  - Mash the scooped flesh with the yogurt, salt and remaining juice.
  - Finely chop the deseeded tomato, onion, jalapeño and most of the coriander. Fold in with the tuna and sweetcorn.
  - Heap into the avocados, letting the extra tumble on to the plate, and top with the remaining coriander.
illustration: { layout: stuffed, blended: [] }
