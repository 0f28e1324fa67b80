title: Cod in Basque green sauce
mealType: dinner
cuisine: Spanish
prepMinutes: 20
servings: 2
ingredients:
  cod fillet: 300 g
  frozen peas: 220 g
  asparagus: 200 g
  new potatoes: 200 g
  fish stock: 200 ml
  dry white wine: 75 ml
  fresh parsley: 30 g
  garlic clove: 3
  wholemeal flour: 10 g
  olive oil: 5 tsp
steps:
  - Slice the potatoes thinly and boil for 8 minutes, adding the halved asparagus for the last 2. Drain.
  - Meanwhile, soften the chopped garlic in the oil over a medium-low heat without browning. Stir in the flour, then the wine and stock, and simmer for 2 minutes.
  - Add the peas and cod, cover and cook gently for 6 minutes until the fish flakes, swirling the pan now and then to thicken the sauce.
  - Add the very finely chopped parsley and tuck in the potatoes and asparagus.
illustration: { layout: stew, blended: [fresh parsley] }
