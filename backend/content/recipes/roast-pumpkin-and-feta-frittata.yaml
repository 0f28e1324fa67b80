title: Roast pumpkin and feta frittata
mealType: lunch
cuisine: Australian
prepMinutes: 50
servings: 2
ingredients:
  egg: 4
  pumpkin: 400 g
  red onion: 1
  spinach: 120 g
  tinned chickpeas (drained): 140 g
  feta: 30 g
  fresh thyme: 2 g
  olive oil: 2 tsp
  black pepper: 0.25 tsp
steps:
  - Heat the oven to 200 °C (180 °C fan). Peel and cube the pumpkin and cut the onion into wedges. Toss with the oil and thyme leaves in a lined baking dish and roast for 22 minutes.
  - Wilt the spinach with boiling water, squeeze dry and tuck in with the rinsed chickpeas.
  - Beat the eggs with the pepper and 2 tbsp water, pour over and crumble on the feta.
  - Bake for 15–18 minutes until puffed and set in the centre.
illustration: { layout: omelette, blended: [egg] }
