title: Chicken waterzooi
mealType: dinner
cuisine: Belgian
prepMinutes: 45
servings: 4
ingredients:
  skinless chicken breast: 550 g
  leek: 3
  carrot: 4
  celeriac: 300 g
  new potatoes: 450 g
  reduced-salt chicken stock: 500 ml
  half-fat crème fraîche: 100 g
  egg: 1
  fresh parsley: 20 g
  bay leaf: 2
  rapeseed oil: 1 tbsp
  black pepper: 0.25 tsp
steps:
  - Cut the leeks, carrots and peeled celeriac into matchsticks. Sweat in the oil over a medium-low heat for 6 minutes.
  - Add the quartered potatoes, stock, bay and 400 ml water and bring to a simmer. Add the chicken, cover and poach gently for 18 minutes until cooked through. Lift out and slice.
  - Beat the egg with the crème fraîche and a ladle of broth. Stir into the pan over a very low heat for 3 minutes until lightly thickened; do not boil.
  - Remove the bay and return the chicken with the chopped parsley and pepper.
illustration: { layout: soup, blended: [half-fat crème fraîche] }
