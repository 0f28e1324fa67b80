title: Galician tuna empanada
mealType: lunch
cuisine: Spanish
prepMinutes: 105
servings: 4
ingredients:
  wholemeal flour: 240 g
  tinned tuna in spring water (drained): 280 g
  onion: 2
  red pepper: 2
  tinned chopped tomatoes: 300 g
  egg: 1
  dried yeast: 1 tsp
  smoked paprika: 2 tsp
  olive oil: 3 tbsp
  salt: 0.375 tsp
steps:
  - Knead the flour, yeast, salt, half the paprika and half the oil with about 150 ml warm water for 8 minutes. Cover and leave for 45 minutes.
  - Cook the sliced onions and peppers in the remaining oil over a medium-low heat for 20 minutes. Add the tomatoes and remaining paprika, reduce until dry, then cool and fold in the tuna.
  - Heat the oven to 200 °C (180 °C fan). Roll the dough into two thin rectangles, sandwich with the filling and twist the edges shut.
  - Cut a vent, brush with the beaten egg and bake for 30 minutes until brown.
illustration: { layout: flatbread, blended: [wholemeal flour] }
