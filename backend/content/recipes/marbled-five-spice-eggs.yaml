title: Marbled five-spice eggs
mealType: snack
cuisine: Chinese
prepMinutes: 270
servings: 4
ingredients:
  egg: 4
  cucumber: 0.5
  reduced-salt soy sauce: 4 tsp
  Shaoxing wine: 1 tbsp
  fresh ginger: 10 g
  star anise: 2
  Chinese five-spice: 1 tsp
steps:
  - Boil the eggs for 8 minutes and cool in cold water. Tap the shells all over with a spoon to craze them, but do not peel.
  - Simmer the soy sauce, wine, sliced ginger, star anise and five-spice with 200 ml water for 5 minutes, then leave to cool.
  - Submerge the eggs in the liquid in a snug jar and chill for at least 4 hours, or overnight for a bolder pattern.
  - Peel and serve with the sliced cucumber.
illustration: { layout: snack_plate, blended: [] }
