title: Chicken chipolata and tomato bake
mealType: breakfast
cuisine: Everyday
prepMinutes: 35
servings: 2
ingredients:
  chicken mince: 220 g
  cherry tomatoes: 300 g
  tinned cannellini beans (drained): 200 g
  red onion: 1
  gluten-free oats: 15 g
  olive oil: 2 tsp
  dried sage: 1 tsp
  ground nutmeg: 0.125 tsp
  salt: 0.125 tsp
  black pepper: 0.5 tsp
steps:
  - Heat the oven to 210 °C (190 °C fan). Knead the chicken with the oats, sage, nutmeg, salt and pepper and roll into slim sausages with wet hands.
  - Put in a roasting tin with the onion, cut into thin wedges, and brush with the oil. Roast for 10 minutes.
  - Turn the chipolatas and add the tomatoes and rinsed beans.
  - Roast for 12 minutes more, until the chicken is cooked through and the tomatoes have burst.
illustration: { layout: traybake, blended: [chicken mince] }
