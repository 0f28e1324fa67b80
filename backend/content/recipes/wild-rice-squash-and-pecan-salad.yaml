title: Wild rice, squash and pecan salad
mealType: lunch
cuisine: American
prepMinutes: 55
servings: 2
ingredients:
  wild rice: 80 g
  butternut squash: 350 g
  kale: 100 g
  pecans: 35 g
  pumpkin seeds: 15 g
  red onion: 0.5
  olive oil: 1 tbsp
  cider vinegar: 1 tbsp
  Dijon mustard: 2 tsp
  dried sage: 1 tsp
  salt: 0.25 tsp
steps:
  - Simmer the rice in plenty of water for 45 minutes until the grains split. Drain.
  - Meanwhile, heat the oven to 200 °C (180 °C fan). Toss the peeled, cubed squash and sliced onion with the sage and half the oil. Roast for 30 minutes, adding the pecans and seeds for the last 5.
  - Shred the kale and massage with the vinegar, mustard, salt and remaining oil.
  - Fold in the warm rice and everything from the tray.
illustration: { layout: grain_bowl, blended: [] }
