title: Baked pumpkin kibbeh
mealType: dinner
cuisine: Lebanese
prepMinutes: 85
servings: 4
ingredients:
  pumpkin: 600 g
  bulgur wheat: 170 g
  spinach: 300 g
  tinned chickpeas (drained): 240 g
  onion: 2
  walnuts: 40 g
  wholemeal flour: 20 g
  baharat: 2 tsp
  sumac: 1 tbsp
  olive oil: 3 tbsp
  salt: 0.5 tsp
steps:
  - Steam the peeled, cubed pumpkin for 15 minutes. Mash while hot with the bulgur (fine if possible), baharat and most of the salt. Cover for 20 minutes, then knead in the flour.
  - Heat the oven to 200 °C (180 °C fan). Brown the sliced onions in a third of the oil, wilt in the spinach and add the chickpeas, chopped walnuts, sumac and remaining salt.
  - Press half the dough into an oiled tin, spread with the filling and pat the rest on top.
  - Score into diamonds, brush with the remaining oil and bake for 35 minutes until crisp.
illustration: { layout: gratin, blended: [pumpkin, bulgur wheat] }
