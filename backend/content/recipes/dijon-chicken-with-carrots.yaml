title: Dijon chicken with carrots
mealType: dinner
cuisine: French
prepMinutes: 55
servings: 4
ingredients:
  skinless boneless chicken thighs: 600 g
  carrot: 6
  shallot: 6
  pearled spelt: 160 g
  Dijon mustard: 2 tbsp
  wholegrain mustard: 1 tbsp
  dry white wine: 200 ml
  half-fat crème fraîche: 80 g
  fresh thyme: 5 g
  olive oil: 1 tbsp
  black pepper: 0.5 tsp
steps:
  - Smear the chicken with half the Dijon mustard and the pepper. Brown in the oil over a medium heat for 4 minutes a side, then lift out.
  - Add the halved shallots and the carrots, sliced on the slant, and cook for 5 minutes. Pour in the wine and 200 ml water, scraping the pan.
  - Return the chicken with the thyme, cover and simmer for 30 minutes until tender and cooked through. Meanwhile, boil the spelt for 20 minutes and drain.
  - Stir the crème fraîche and all the remaining mustard into the sauce, warm without boiling and serve over the spelt.
illustration: { layout: stew, blended: [half-fat crème fraîche] }
