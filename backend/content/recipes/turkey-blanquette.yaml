title: Turkey blanquette
mealType: dinner
cuisine: French
prepMinutes: 60
servings: 4
ingredients:
  turkey breast: 550 g
  carrot: 4
  leek: 2
  chestnut mushrooms: 250 g
  brown basmati rice: 140 g
  frozen peas: 200 g
  half-fat crème fraîche: 120 g
  reduced-salt chicken stock: 450 ml
  cornflour: 2 tbsp
  bay leaf: 2
  ground cloves: 0.125 tsp
  lemon: 0.5
steps:
  - Slice the carrots and leeks thickly and simmer with the stock, bay, cloves and 200 ml water for 15 minutes.
  - Add the turkey, in large cubes, and the quartered mushrooms. Poach very gently for 20 minutes until cooked through. Meanwhile, boil the rice for 25 minutes, adding the peas for the last 3.
  - Lift out the meat and vegetables and boil the broth down by a third. Whisk the cornflour into the crème fraîche, then into the broth, and simmer until it coats a spoon.
  - Return everything but the bay, sharpen with the lemon juice and serve over the rice.
illustration: { layout: stew, blended: [half-fat crème fraîche] }
