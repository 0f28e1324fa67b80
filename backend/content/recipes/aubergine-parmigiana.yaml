title: Aubergine parmigiana
mealType: dinner
cuisine: Italian
prepMinutes: 75
servings: 4
ingredients:
  aubergine: 4
  passata: 600 g
  tinned green lentils (drained): 400 g
  reduced-fat mozzarella: 150 g
  wholemeal breadcrumbs: 40 g
  garlic clove: 3
  fresh basil: 20 g
  dried oregano: 1 tsp
  olive oil: 3 tbsp
  black pepper: 0.5 tsp
steps:
  - Heat the oven to 220 °C (200 °C fan). Slice the aubergines lengthways 1 cm thick, brush with most of the oil and roast on lined trays for 25 minutes, turning once.
  - Sizzle the sliced garlic in the remaining oil, add the passata, lentils, oregano and pepper and simmer for 10 minutes.
  - Layer the aubergines, sauce, basil leaves and torn mozzarella in a baking dish, ending with cheese and the breadcrumbs.
  - Bake at 190 °C (170 °C fan) for 25 minutes until bubbling. Stand for 10 minutes before cutting.
illustration: { layout: gratin, blended: [passata] }
