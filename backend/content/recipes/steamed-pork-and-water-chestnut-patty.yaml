title: Steamed pork and water chestnut patty
mealType: lunch
cuisine: Chinese
prepMinutes: 35
servings: 2
ingredients:
  lean pork mince: 260 g
  tinned water chestnuts (drained): 100 g
  shiitake mushrooms: 80 g
  fresh ginger: 15 g
  spring onion: 2
  reduced-salt soy sauce: 4 tsp
  cornflour: 2 tsp
  toasted sesame oil: 2 tsp
  broccoli: 280 g
  brown basmati rice: 65 g
steps:
  - Boil the rice for 25 minutes and drain. Meanwhile, finely chop the water chestnuts, mushrooms and ginger.
  - Mix with the pork, cornflour, half the soy sauce, half the sesame oil and 2 tbsp water, stirring in one direction until sticky.
  - Pat loosely into a shallow heatproof dish, 2 cm thick. Steam, covered, for 15 minutes until firm and cooked through. Boil the broccoli florets for 3 minutes.
  - Dress the patty with the sliced spring onions and remaining soy sauce and oil. Serve with the broccoli, spooning the juices over the rice.
illustration: { layout: patties, blended: [lean pork mince] }
