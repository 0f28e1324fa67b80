title: Baked chard and egg empanadas
mealType: lunch
cuisine: Argentinian
prepMinutes: 65
servings: 2
ingredients:
  wholemeal flour: 110 g
  Swiss chard: 300 g
  egg: 3
  ricotta: 60 g
  onion: 1
  garlic clove: 2
  ground nutmeg: 0.25 tsp
  paprika: 1 tsp
  olive oil: 4 tsp
  salt: 0.125 tsp
steps:
  - Rub three-quarters of the oil into the flour and salt. Knead with about 60 ml water and rest for 20 minutes. Boil two-thirds of the eggs for 9 minutes, peel and chop.
  - Heat the oven to 200 °C (180 °C fan). Chop the onion, garlic and chard and fry in the remaining oil over a medium heat for 10 minutes until dry. Cool, then add the chopped egg, ricotta, nutmeg and paprika.
  - Beat the remaining egg and stir most into the filling. Roll the dough into thin 14 cm rounds, fill, fold and crimp.
  - Glaze with the last of the egg and bake for 22 minutes until golden.
illustration: { layout: patties, blended: [wholemeal flour] }
