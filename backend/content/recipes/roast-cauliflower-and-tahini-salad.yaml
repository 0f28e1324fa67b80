title: Roast cauliflower and tahini salad
mealType: lunch
cuisine: Middle Eastern
prepMinutes: 40
servings: 2
ingredients:
  cauliflower: 500 g
  tinned green lentils (drained): 180 g
  red onion: 1
  tahini: 35 g
  dates: 25 g
  fresh parsley: 20 g
  lemon: 1
  cumin seeds: 1.5 tsp
  olive oil: 4 tsp
  salt: 0.125 tsp
steps:
  - Heat the oven to 220 °C (200 °C fan). Break the cauliflower into florets, keeping the tender leaves, and cut the onion into wedges.
  - Toss with the oil, cumin and salt and roast for 25 minutes until deeply browned at the tips. Stir in the rinsed lentils for the last 3.
  - Whisk the tahini and lemon juice with 3 tbsp water until pourable.
  - Fold the parsley leaves and slivered dates through the vegetables and drizzle with the sauce.
illustration: { layout: salad, blended: [tahini] }
