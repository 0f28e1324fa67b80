title: Beef taco salad
mealType: lunch
cuisine: Mexican
prepMinutes: 20
servings: 2
ingredients:
  lean beef mince: 220 g
  tinned kidney beans (drained): 140 g
  romaine lettuce: 220 g
  cherry tomatoes: 160 g
  corn tortilla: 2
  reduced-fat Cheddar: 25 g
  low-fat Greek yogurt: 60 g
  tomato salsa: 40 g
  chilli powder: 1 tsp
  ground cumin: 1.5 tsp
  lime: 0.5
  rapeseed oil: 2 tsp
steps:
  - Cut the tortillas into strips and fry in the oil over a medium heat for 3 minutes until crisp. Tip out.
  - Brown the beef in the same pan over a high heat for 5 minutes. Add the spices, rinsed beans and 60 ml water and simmer for 3 minutes until cooked through.
  - Stir the yogurt, salsa and lime juice together.
  - Spoon the beef over the chopped lettuce and halved tomatoes and top with the dressing, grated cheese and tortilla strips.
illustration: { layout: salad, blended: [] }
