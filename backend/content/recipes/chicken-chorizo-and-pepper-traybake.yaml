title: Chicken, chorizo and pepper traybake
mealType: dinner
cuisine: Spanish
prepMinutes: 50
servings: 4
ingredients:
  skinless boneless chicken thighs: 550 g
  chorizo: 50 g
  red pepper: 3
  tinned chickpeas (drained): 400 g
  red onion: 2
  cherry tomatoes: 250 g
  garlic clove: 6
  smoked paprika: 2 tsp
  red wine vinegar: 1 tbsp
  fresh parsley: 10 g
  olive oil: 1 tbsp
steps:
  - Heat the oven to 210 °C (190 °C fan). Cut the peppers into wide strips and the onions into wedges.
  - Toss in a large tin with the chicken, unpeeled garlic, paprika and oil. Roast for 20 minutes.
  - Slice the chorizo thinly and stir in with the chickpeas and tomatoes. Roast for 18 minutes more until the chicken is cooked through and the peppers are charred at the edges.
  - Splash in the vinegar, scrape up the red juices and scatter with the chopped parsley.
illustration: { layout: traybake, blended: [] }
