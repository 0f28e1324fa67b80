title: Beef bourguignon
mealType: dinner
cuisine: French
prepMinutes: 170
servings: 4
ingredients:
  lean stewing beef: 600 g
  chestnut mushrooms: 250 g
  shallot: 8
  carrot: 3
  red wine: 350 ml
  reduced-salt beef stock: 200 ml
  celeriac: 400 g
  tinned cannellini beans (drained): 240 g
  tomato purée: 1 tbsp
  garlic clove: 3
  bay leaf: 2
  olive oil: 2 tbsp
  black pepper: 0.5 tsp
steps:
  - Heat the oven to 160 °C (140 °C fan). Cut the beef into big cubes and brown in batches in half the oil over a high heat.
  - Add the chunked carrots, crushed garlic, purée, wine, stock, bay and pepper. Bring to the boil, cover and bake for 2 hours.
  - Brown the peeled shallots and halved mushrooms in the remaining oil, stir into the casserole and bake uncovered for 30 minutes.
  - Meanwhile, boil the peeled, diced celeriac for 15 minutes, add the beans to heat through, then drain and blend. Remove the bay and ladle the beef over the purée.
illustration: { layout: stew, blended: [celeriac, tinned cannellini beans (drained)] }
