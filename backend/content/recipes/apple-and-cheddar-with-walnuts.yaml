title: Apple and Cheddar with walnuts
mealType: snack
cuisine: British
prepMinutes: 5
servings: 2
ingredients:
  apple: 1
  reduced-fat Cheddar: 35 g
  walnuts: 20 g
  celery stick: 1
  wholegrain mustard: 1 tsp
steps:
  - Quarter and core the apple and cut it into thick slices. Cut the celery into short sticks and shave the Cheddar thinly.
  - Dab each apple slice with a little mustard and lay a shaving of cheese on top. Serve with the walnuts and celery on the side.
illustration: { layout: snack_plate, blended: [] }
