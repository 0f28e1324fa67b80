title: Spinach gnudi with tomato sauce
mealType: lunch
cuisine: Italian
prepMinutes: 55
servings: 2
ingredients:
  spinach: 400 g
  ricotta: 170 g
  wholemeal flour: 70 g
  egg: 1
  passata: 300 g
  garlic clove: 2
  nutritional yeast: 1 tbsp
  ground nutmeg: 0.25 tsp
  fresh basil: 8 g
  olive oil: 2 tsp
  salt: 0.125 tsp
steps:
  - Wilt the spinach, cool, wring completely dry and chop finely. Mix with the drained ricotta, egg, yeast, nutmeg, salt and two-thirds of the flour.
  - Shape into walnut-sized balls, roll in the remaining flour and chill for 20 minutes.
  - Sizzle the sliced garlic in the oil over a medium heat, add the passata and simmer for 10 minutes.
  - Poach the gnudi in barely simmering water for 4–5 minutes until they float and feel firm. Lift on to the sauce and top with the basil.
illustration: { layout: meatballs, blended: [ricotta, spinach, passata] }
