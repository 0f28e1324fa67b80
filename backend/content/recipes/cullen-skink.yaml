title: Cullen skink
mealType: lunch
cuisine: Scottish
prepMinutes: 35
servings: 2
ingredients:
  smoked haddock: 100 g
  cod fillet: 120 g
  potatoes: 220 g
  leek: 1
  tinned haricot beans (drained): 100 g
  semi-skimmed milk: 350 ml
  rapeseed oil: 2 tsp
  bay leaf: 1
  fresh chives: 8 g
  black pepper: 0.25 tsp
steps:
  - Put both fish in a pan with the milk and bay. Bring just to a simmer, cover and leave off the heat for 8 minutes, until the flesh flakes.
  - Meanwhile, soften the sliced leek in the oil over a medium heat for 6 minutes. Add the diced potatoes and 300 ml water and simmer for 12 minutes, until tender.
  - Add the beans, strain in the milk and mash lightly to thicken.
  - Flake in the fish, discarding skin and bones, and heat through. Finish with the pepper and snipped chives.
illustration: { layout: soup, blended: [semi-skimmed milk, potatoes] }
