title: Tandoori chicken with mint raita
mealType: dinner
cuisine: Indian
prepMinutes: 80
servings: 2
ingredients:
  skinless chicken drumsticks: 500 g
  low-fat Greek yogurt: 180 g
  tinned chickpeas (drained): 200 g
  red onion: 1
  cucumber: 0.5
  fresh mint: 15 g
  garlic clove: 2
  fresh ginger: 15 g
  lemon: 1
  garam masala: 2 tsp
  paprika: 1 tbsp
  rapeseed oil: 2 tsp
  salt: 0.125 tsp
steps:
  - Slash the drumsticks to the bone. Grate the garlic and ginger into half the yogurt, add the garam masala, paprika, salt and half the lemon juice, and rub all over. Chill for 30 minutes.
  - Heat the oven to 220 °C (200 °C fan). Roast the chicken on a lined tray for 15 minutes.
  - Cut the onion into wedges, toss with the chickpeas and oil and add to the tray. Roast for 20 minutes until the chicken is charred and its juices run clear.
  - Grate and squeeze the cucumber, chop the mint and stir both into the remaining yogurt. Serve alongside, with the rest of the lemon.
illustration: { layout: plate, blended: [] }
