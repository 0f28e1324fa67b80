title: Fish amok
mealType: dinner
cuisine: Cambodian
prepMinutes: 45
servings: 2
ingredients:
  cod fillet: 280 g
  light coconut milk: 130 ml
  egg: 1
  spring greens: 250 g
  lemongrass stalk: 2
  shallot: 2
  garlic clove: 3
  fresh ginger: 15 g
  makrut lime leaf: 3
  red chilli: 1
  ground turmeric: 1 tsp
  fish sauce: 1.5 tsp
  brown basmati rice: 75 g
steps:
  - Boil the rice for 25 minutes and drain. Meanwhile, chop the lemongrass hearts, shallots, garlic, ginger and most of the lime leaves and chilli. Blend smooth with the turmeric and coconut milk.
  - Beat in the egg and fish sauce, then fold in the cod in bite-sized pieces.
  - Shred the greens and boil for 2 minutes. Use half to line heatproof bowls and spoon in the fish mixture.
  - Steam, covered, for 20 minutes until softly set and cooked through. Top with the remaining lime leaf and chilli, finely shredded, and serve with the rice and remaining greens.
illustration: { layout: stew, blended: [light coconut milk, egg] }
