title: Tomato and mustard tart
mealType: lunch
cuisine: French
prepMinutes: 55
servings: 2
ingredients:
  wholemeal flour: 110 g
  tomato: 4
  ricotta: 80 g
  Dijon mustard: 4 tsp
  olive oil: 2 tbsp
  fresh thyme: 3 g
  rocket: 50 g
  salt: 0.125 tsp
  black pepper: 0.25 tsp
steps:
  - Heat the oven to 200 °C (180 °C fan). Slice the tomatoes, sprinkle with the salt and drain on kitchen paper.
  - Mix the flour with most of the oil and about 50 ml water to a firm dough. Rest for 10 minutes, then roll thinly on baking paper.
  - Spread with the mustard and ricotta, leaving a border. Overlap the tomatoes on top, add the thyme leaves and pepper and fold in the edges.
  - Bake for 30 minutes until crisp underneath. Serve with the rocket, dressed in the remaining oil.
illustration: { layout: flatbread, blended: [wholemeal flour, ricotta, Dijon mustard] }
