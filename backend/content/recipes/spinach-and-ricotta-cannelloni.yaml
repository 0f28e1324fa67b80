title: Spinach and ricotta cannelloni
mealType: dinner
cuisine: Italian
prepMinutes: 60
servings: 4
ingredients:
  wholewheat lasagne sheets: 200 g
  frozen spinach: 600 g
  ricotta: 250 g
  passata: 600 g
  reduced-fat mozzarella: 60 g
  egg: 1
  garlic clove: 3
  lemon: 0.5
  ground nutmeg: 0.5 tsp
  olive oil: 1 tbsp
  salt: 0.25 tsp
steps:
  - Heat the oven to 190 °C (170 °C fan). Fry the sliced garlic in the oil over a medium heat for a minute, add the passata and simmer for 8 minutes.
  - Thaw the spinach in a pan, squeeze dry and chop. Beat with the ricotta, egg, nutmeg, lemon zest and salt.
  - Boil the lasagne sheets for 4 minutes until pliable and cool in cold water. Roll each around a line of filling.
  - Lay seam down on half the sauce in a baking dish. Cover with the rest and the torn mozzarella and bake for 30 minutes until bubbling.
illustration: { layout: gratin, blended: [passata, ricotta] }
