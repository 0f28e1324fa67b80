title: Five-spice pork with plums
mealType: dinner
cuisine: Chinese
prepMinutes: 35
servings: 2
ingredients:
  lean pork loin steaks: 280 g
  plum: 4
  spring greens: 250 g
  brown basmati rice: 70 g
  Chinese five-spice: 1.5 tsp
  star anise: 1
  fresh ginger: 15 g
  reduced-salt soy sauce: 4 tsp
  rice vinegar: 2 tsp
  rapeseed oil: 1 tbsp
steps:
  - Boil the rice for 25 minutes and drain. Meanwhile, rub the pork with the five-spice, stone and quarter the plums and shred the ginger.
  - Fry the pork in the oil over a medium-high heat for 4 minutes a side until cooked through. Rest on a warm plate.
  - Add the plums, ginger, star anise, soy sauce, vinegar and 100 ml water to the pan. Simmer for 6 minutes until the fruit slumps, then remove the anise.
  - Shred the greens and steam for 3 minutes. Slice the pork, spoon over the plums and serve with the greens and rice.
illustration: { layout: plate, blended: [] }
