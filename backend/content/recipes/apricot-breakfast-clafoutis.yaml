title: Apricot breakfast clafoutis
mealType: breakfast
cuisine: French
prepMinutes: 45
servings: 2
ingredients:
  apricot: 6
  egg: 2
  semi-skimmed milk: 170 ml
  ground almonds: 30 g
  wholemeal flour: 30 g
  honey: 1 tsp
  vanilla extract: 1 tsp
  rapeseed oil: 1 tsp
steps:
  - Heat the oven to 180 °C (160 °C fan) and brush a shallow dish with the oil.
  - Halve and stone the apricots and arrange them in the dish, cut side up.
  - Whisk the eggs, honey and vanilla until frothy, then whisk in the almonds, flour and milk. Pour around the fruit.
  - Bake for 30 minutes, until golden with only a slight wobble. Eat warm, or cold the next day.
illustration: { layout: gratin, blended: [egg, semi-skimmed milk, ground almonds, wholemeal flour] }
