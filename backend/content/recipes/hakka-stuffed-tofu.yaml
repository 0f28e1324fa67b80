title: Hakka stuffed tofu
mealType: dinner
cuisine: Chinese
prepMinutes: 40
servings: 2
ingredients:
  firm tofu: 280 g
  lean pork mince: 120 g
  shiitake mushrooms: 60 g
  spring onion: 3
  fresh ginger: 10 g
  oyster sauce: 2 tsp
  reduced-salt soy sauce: 2 tsp
  cornflour: 2 tsp
  rapeseed oil: 2 tsp
  broccoli: 250 g
  brown basmati rice: 50 g
steps:
  - Boil the rice for 25 minutes and drain. Meanwhile, cut the tofu into matchbox-sized blocks and scoop a hollow in each.
  - Finely chop the mushrooms, ginger, tofu scraps and most of the spring onions. Mix with the pork, soy sauce and half the cornflour and mound into the hollows.
  - Fry meat-side down in the oil over a medium heat for 4 minutes. Turn, add the oyster sauce and 200 ml water, cover and simmer for 10 minutes until cooked through, adding the broccoli florets halfway.
  - Thicken with the remaining cornflour mixed with water. Scatter with the remaining spring onion and serve with the rice.
illustration: { layout: stuffed, blended: [lean pork mince] }
