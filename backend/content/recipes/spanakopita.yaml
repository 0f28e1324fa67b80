title: Spanakopita
mealType: dinner
cuisine: Greek
prepMinutes: 75
servings: 4
ingredients:
  frozen spinach: 750 g
  wholemeal flour: 200 g
  feta: 90 g
  egg: 2
  leek: 1
  spring onion: 6
  fresh dill: 25 g
  white wine vinegar: 2 tsp
  ground nutmeg: 0.25 tsp
  olive oil: 3 tbsp
  black pepper: 0.5 tsp
steps:
  - Knead the flour with the vinegar, half the oil and about 110 ml water until smooth. Cover and rest for 20 minutes. Heat the oven to 190 °C (170 °C fan).
  - Thaw the spinach in a pan with the finely sliced leek and spring onions, cooking until dry. Cool a little and mix with the eggs, crumbled feta, chopped dill, nutmeg and pepper.
  - Roll the dough into four paper-thin sheets. Layer two in a tin, brushing with the remaining oil, add the filling and cover with the others.
  - Score into squares and bake for 40 minutes until crisp.
illustration: { layout: gratin, blended: [wholemeal flour, frozen spinach] }
