title: Lahmacun with sumac onions
mealType: lunch
cuisine: Turkish
prepMinutes: 50
servings: 2
ingredients:
  wholemeal flour: 110 g
  lean lamb mince: 150 g
  red pepper: 1
  tomato: 1
  red onion: 1
  fresh parsley: 25 g
  tomato purée: 1 tbsp
  garlic clove: 2
  baharat: 1.5 tsp
  sumac: 2 tsp
  lemon: 0.5
  olive oil: 2 tsp
  salt: 0.25 tsp
steps:
  - Knead the flour, oil, half the salt and 70 ml water until smooth. Rest for 20 minutes. Heat the oven to 250 °C (230 °C fan) with a baking sheet inside.
  - Mince the pepper, garlic and half the onion and squeeze dry. Mix with the lamb, tomato purée, baharat and remaining salt.
  - Roll the dough into very thin rounds, spread with the meat and bake for 7–8 minutes until cooked through.
  - Slice the remaining onion and the tomato, toss with the sumac, parsley and lemon juice, and roll up inside.
illustration: { layout: flatbread, blended: [wholemeal flour, lean lamb mince, red pepper, tomato purée] }
