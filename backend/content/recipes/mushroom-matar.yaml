title: Mushroom matar
mealType: dinner
cuisine: Indian
prepMinutes: 20
servings: 2
ingredients:
  chestnut mushrooms: 400 g
  frozen peas: 250 g
  tinned chopped tomatoes: 200 g
  onion: 1
  garlic clove: 2
  fresh ginger: 15 g
  garam masala: 2 tsp
  ground turmeric: 0.5 tsp
  cayenne pepper: 0.25 tsp
  rapeseed oil: 4 tsp
  salt: 0.25 tsp
  quinoa: 70 g
steps:
  - Rinse the quinoa, boil for 14 minutes and drain.
  - Meanwhile, quarter the mushrooms and finely chop the onion. Fry together in the oil in a wide pan over a high heat for 6 minutes until browned.
  - Grate in the garlic and ginger and add the turmeric and cayenne. After 1 minute, add the tomatoes, salt and 100 ml water and simmer for 4 minutes.
  - Tip in the peas and garam masala and cook for 3 minutes until the peas are hot and the sauce thick. Serve over the quinoa.
illustration: { layout: stew, blended: [tinned chopped tomatoes] }
