title: Musakhan
mealType: dinner
cuisine: Palestinian
prepMinutes: 60
servings: 4
ingredients:
  skinless boneless chicken thighs: 550 g
  red onion: 5
  wholemeal pitta: 3
  sumac: 3 tbsp
  pine nuts: 25 g
  ground allspice: 1 tsp
  ground cardamom: 0.5 tsp
  lemon: 1
  fresh parsley: 20 g
  olive oil: 3 tbsp
  salt: 0.25 tsp
steps:
  - Heat the oven to 200 °C (180 °C fan). Rub the chicken with the allspice, cardamom, salt, lemon juice and a little of the sumac and oil. Roast for 28 minutes until cooked through.
  - Meanwhile, cook the chopped onions in the remaining oil over a medium-low heat for 30 minutes until very soft. Stir in the rest of the sumac.
  - Split the pittas into rounds and lay on trays. Moisten with the chicken juices and cover with the onions, torn chicken and pine nuts.
  - Bake for 6 minutes until the edges crisp and scatter with the chopped parsley.
illustration: { layout: flatbread, blended: [] }
