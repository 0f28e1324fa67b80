title: Morning glory muffins
mealType: breakfast
cuisine: American
prepMinutes: 45
servings: 6
ingredients:
  wholemeal flour: 200 g
  carrot: 2
  apple: 1
  banana: 1
  egg: 3
  low-fat natural yogurt: 150 g
  walnuts: 60 g
  raisins: 40 g
  desiccated coconut: 20 g
  rapeseed oil: 2 tbsp
  baking powder: 2.5 tsp
  ground cinnamon: 2 tsp
steps:
  - Heat the oven to 190 °C (170 °C fan) and line a muffin tin with two cases per person.
  - Mash the banana and whisk in the eggs, yogurt and oil. Grate in the carrots and apple.
  - Mix the flour, baking powder, cinnamon, coconut, raisins and chopped walnuts, then fold into the wet mixture until just combined.
  - Fill the cases and bake for 22–25 minutes, until a skewer comes out clean. Cool for 5 minutes on a rack.
illustration: { layout: muffins, blended: [wholemeal flour, egg, low-fat natural yogurt, banana] }
