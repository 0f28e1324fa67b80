title: Thin-crust pizza margherita
mealType: dinner
cuisine: Italian
prepMinutes: 90
servings: 2
ingredients:
  wholemeal flour: 140 g
  passata: 150 g
  reduced-fat mozzarella: 90 g
  cherry tomatoes: 150 g
  rocket: 50 g
  fresh basil: 10 g
  dried yeast: 0.75 tsp
  garlic clove: 1
  dried oregano: 0.5 tsp
  olive oil: 1 tbsp
  salt: 0.125 tsp
steps:
  - Mix the flour, yeast, salt and half the oil with about 100 ml warm water to a soft dough. Knead for 8 minutes, cover and leave for 1 hour.
  - Heat the oven to 250 °C (230 °C fan) with a tray inside. Stir the crushed garlic and oregano into the passata.
  - Roll the dough very thinly on baking paper. Spread with the sauce and top with the torn mozzarella and halved tomatoes.
  - Slide on to the hot tray and bake for 9 minutes until crisp. Finish with the basil, rocket and remaining oil.
illustration: { layout: flatbread, blended: [wholemeal flour, passata] }
