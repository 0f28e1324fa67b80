title: Fennel roast pork with cannellini
mealType: dinner
cuisine: Italian
prepMinutes: 55
servings: 4
ingredients:
  pork fillet: 600 g
  tinned cannellini beans (drained): 480 g
  fennel bulb: 2
  red onion: 1
  garlic clove: 4
  fennel seeds: 1 tbsp
  fresh rosemary: 6 g
  lemon: 1
  olive oil: 3 tbsp
  salt: 0.25 tsp
  black pepper: 0.5 tsp
steps:
  - Heat the oven to 210 °C (190 °C fan). Cut the fennel bulbs and onion into thin wedges, toss with half the oil and roast for 18 minutes.
  - Pound the garlic, fennel seeds, rosemary leaves, lemon zest, salt and pepper with the remaining oil and rub over the pork.
  - Stir the beans and 150 ml water into the tin, lay the pork on top and roast for 22–25 minutes until cooked through.
  - Rest the meat for 5 minutes, then slice. Stir the lemon juice through the beans.
illustration: { layout: traybake, blended: [] }
