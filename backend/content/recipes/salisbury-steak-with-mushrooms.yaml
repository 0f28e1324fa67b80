title: Salisbury steak with mushrooms
mealType: dinner
cuisine: American
prepMinutes: 20
servings: 2
ingredients:
  lean beef mince: 260 g
  chestnut mushrooms: 200 g
  green beans: 250 g
  frozen peas: 150 g
  onion: 0.5
  wholemeal breadcrumbs: 25 g
  reduced-salt beef stock: 200 ml
  Worcestershire sauce: 2 tsp
  cornflour: 2 tsp
  rapeseed oil: 1 tbsp
  black pepper: 0.5 tsp
steps:
  - Mix the mince with the breadcrumbs, pepper and half the Worcestershire sauce and pat into flat ovals. Brown in the oil over a high heat for 2 minutes a side and lift out.
  - Fry the thinly sliced mushrooms and onion for 5 minutes. Add the stock, remaining sauce and the cornflour mixed with a little water.
  - Return the patties, cover and simmer for 5 minutes until cooked through.
  - Meanwhile, boil the beans and peas for 5 minutes and serve with the steaks and gravy.
illustration: { layout: patties, blended: [lean beef mince] }
