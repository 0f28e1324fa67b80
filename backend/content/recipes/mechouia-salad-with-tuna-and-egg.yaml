title: Mechouia salad with tuna and egg
mealType: lunch
cuisine: Tunisian
prepMinutes: 40
servings: 2
ingredients:
  green pepper: 3
  tomato: 3
  green chilli: 1
  garlic clove: 3
  tinned tuna in spring water (drained): 120 g
  egg: 2
  black olives: 15 g
  wholemeal pitta: 1
  caraway seeds: 1 tsp
  ground coriander: 1 tsp
  lemon: 0.5
  olive oil: 5 tsp
steps:
  - Grill the whole peppers, tomatoes, chilli and unpeeled garlic under a high heat for 20 minutes, turning and removing each as it blackens. Cover for 10 minutes.
  - Meanwhile, boil the eggs for 9 minutes, then cool, peel and quarter.
  - Peel and deseed the vegetables and chop finely together. Season with the crushed caraway, coriander, lemon juice and half the oil.
  - Spread on plates and top with the tuna, eggs, olives and remaining oil. Serve with the warmed pitta.
illustration: { layout: salad, blended: [] }
