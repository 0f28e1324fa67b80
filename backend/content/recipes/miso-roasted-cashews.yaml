title: Miso roasted cashews
mealType: snack
cuisine: Japanese
prepMinutes: 20
servings: 6
ingredients:
  cashews: 160 g
  miso paste: 1 tbsp
  sesame seeds: 10 g
  rice vinegar: 1 tsp
  cayenne pepper: 0.125 tsp
steps:
  - Heat the oven to 170 °C (150 °C fan). Loosen the miso with the vinegar and a few drops of hot water, then add the cayenne.
  - Turn the cashews in the paste until coated and toss with the sesame seeds.
  - Spread on a lined tray and roast for 10–12 minutes, stirring once, until dry and golden. Cool for 5 minutes before breaking apart.
illustration: { layout: nibbles, blended: [] }
