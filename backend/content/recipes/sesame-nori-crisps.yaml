title: Sesame nori crisps
mealType: snack
cuisine: Japanese
prepMinutes: 20
servings: 2
ingredients:
  nori sheet: 3
  rice paper wrapper: 3
  sesame seeds: 15 g
  toasted sesame oil: 2 tsp
  gochugaru: 0.5 tsp
  salt: 0.125 tsp
steps:
  - Heat the oven to 190 °C (170 °C fan). Dip each rice paper briefly in water and smooth it onto a sheet of nori.
  - Brush with the oil and press on the sesame seeds, gochugaru and salt. Snip into wide strips with scissors.
  - Bake on a lined tray for 9–11 minutes, until dry and puckered. Leave for a few minutes to turn brittle.
illustration: { layout: nibbles, blended: [] }
