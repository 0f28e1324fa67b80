title: Cock-a-leekie
mealType: lunch
cuisine: Scottish
prepMinutes: 70
servings: 4
ingredients:
  skinless chicken drumsticks: 800 g
  leek: 4
  pearl barley: 130 g
  carrot: 2
  prunes: 50 g
  reduced-salt chicken stock: 600 ml
  rapeseed oil: 1 tbsp
  bay leaf: 2
  fresh thyme: 3 g
  black pepper: 0.5 tsp
steps:
  - Brown the drumsticks in the oil over a medium-high heat for 6 minutes. Slice the leeks, keeping the green and white parts separate.
  - Add the leek greens, diced carrots, barley, bay, thyme, stock and 1.2 litres water. Simmer for 40 minutes, until the chicken falls from the bone.
  - Lift out the drumsticks and herbs. Add the leek whites and sliced prunes and simmer for 10 minutes.
  - Remove the bay, shred the meat back into the pan and season with the pepper.
illustration: { layout: soup, blended: [] }
