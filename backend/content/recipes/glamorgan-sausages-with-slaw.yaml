title: Glamorgan sausages with slaw
mealType: lunch
cuisine: British
prepMinutes: 40
servings: 2
ingredients:
  leek: 1.5
  wholemeal breadcrumbs: 110 g
  reduced-fat Cheddar: 55 g
  egg: 1
  red cabbage: 200 g
  carrot: 2
  low-fat natural yogurt: 60 g
  Dijon mustard: 2 tsp
  dried thyme: 0.5 tsp
  rapeseed oil: 1 tbsp
steps:
  - Heat the oven to 200 °C (180 °C fan). Soften the finely chopped leek in half the oil over a medium heat for 6 minutes, then cool slightly.
  - Mix with the grated cheese, egg, thyme, half the mustard and three quarters of the crumbs. Squeeze into sausages and roll in the remaining crumbs.
  - Brush with the remaining oil and bake for 20 minutes, turning once, until golden.
  - Shred the cabbage, grate the carrots and bind with the yogurt and remaining mustard to serve alongside.
illustration: { layout: patties, blended: [wholemeal breadcrumbs, reduced-fat Cheddar, leek, egg] }
