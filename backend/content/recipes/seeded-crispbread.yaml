title: Seeded crispbread
mealType: snack
cuisine: Swedish
prepMinutes: 90
servings: 10
ingredients:
  sunflower seeds: 80 g
  pumpkin seeds: 60 g
  sesame seeds: 50 g
  ground flaxseed: 50 g
  buckwheat flour: 60 g
  rapeseed oil: 2 tbsp
  caraway seeds: 1 tsp
  salt: 0.5 tsp
steps:
  - Heat the oven to 150 °C (130 °C fan). Mix all the seeds with the flaxseed, flour and salt. Stir in the oil and 200 ml boiling water and leave for 10 minutes to thicken.
  - Roll out 2–3 mm thick between sheets of baking paper. Slide onto trays, peel off the top sheet and score into rectangles.
  - Bake for 55–60 minutes, until dry right to the centre. Cool, then snap apart and store airtight.
illustration: { layout: bars, blended: [ground flaxseed, buckwheat flour] }
