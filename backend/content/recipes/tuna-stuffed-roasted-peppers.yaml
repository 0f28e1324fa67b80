title: Tuna-stuffed roasted peppers
mealType: snack
cuisine: Spanish
prepMinutes: 12
servings: 3
ingredients:
  jarred roasted red peppers (drained): 200 g
  tinned tuna in spring water (drained): 110 g
  0% Greek yogurt: 50 g
  shallot: 0.5
  olive oil: 1 tbsp
  red wine vinegar: 1 tsp
  fresh parsley: 6 g
  smoked paprika: 0.25 tsp
steps:
  - Rinse the peppers, pat them dry and cut into wide pieces. Chop any ragged trimmings.
  - Finely chop the shallot and parsley and mash with the tuna, yogurt, paprika and trimmings.
  - Curl each piece of pepper into a cone, fill with the tuna and lay seam down on a plate. Whisk the oil with the vinegar and spoon over.
illustration: { layout: stuffed, blended: [tinned tuna in spring water (drained), 0% Greek yogurt] }
