title: Balsamic mushroom burger
mealType: lunch
cuisine: Everyday
prepMinutes: 20
servings: 2
ingredients:
  slice of wholemeal bread: 4
  portobello mushroom: 4
  tinned cannellini beans (drained): 120 g
  reduced-fat mozzarella: 45 g
  tomato: 1
  rocket: 30 g
  garlic clove: 1
  balsamic vinegar: 4 tsp
  dried thyme: 0.5 tsp
  olive oil: 1 tbsp
steps:
  - Heat the grill to high. Mix the vinegar, thyme, grated garlic and most of the oil and brush all over the mushrooms.
  - Grill for 5 minutes a side until tender. Tip off the juices and save them, top with sliced mozzarella and grill for 1 minute.
  - Mash the rinsed beans with the remaining oil and a spoonful of the juices.
  - Toast the bread, spread with the beans and stack with the rocket, mushrooms and sliced tomato.
illustration: { layout: sandwich, blended: [tinned cannellini beans (drained)] }
