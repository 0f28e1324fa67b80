title: Char siu pork with pak choi
mealType: dinner
cuisine: Chinese
prepMinutes: 70
servings: 2
ingredients:
  pork fillet: 300 g
  pak choi: 300 g
  frozen edamame beans: 140 g
  brown basmati rice: 70 g
  hoisin sauce: 1 tbsp
  reduced-salt soy sauce: 2 tsp
  honey: 0.5 tsp
  Chinese five-spice: 1 tsp
  paprika: 1 tsp
  garlic clove: 3
  rapeseed oil: 2 tsp
steps:
  - Mix the hoisin, soy sauce, five-spice, paprika and half the garlic, grated. Coat the pork and chill for 30 minutes. Heat the oven to 220 °C (200 °C fan).
  - Roast on a lined tray for 22–25 minutes until cooked through, brushing halfway with the honey and leftover marinade. Rest for 5 minutes.
  - Meanwhile, boil the rice for 25 minutes, adding the edamame for the last 4, and drain.
  - Quarter the pak choi and stir-fry in the oil with the remaining garlic, sliced, over a high heat for 3 minutes. Carve the pork thinly and serve on the rice and greens.
illustration: { layout: plate, blended: [] }
