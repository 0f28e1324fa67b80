title: Cochinita pibil
mealType: dinner
cuisine: Mexican
prepMinutes: 120
servings: 4
ingredients:
  lean pork loin steaks: 600 g
  corn tortilla: 8
  tinned black beans (drained): 300 g
  orange: 1
  lime: 3
  red onion: 2
  garlic clove: 5
  paprika: 1.5 tbsp
  ground cumin: 1 tsp
  ground allspice: 0.5 tsp
  dried oregano: 2 tsp
  Scotch bonnet chilli: 0.5
  rapeseed oil: 1.5 tbsp
  salt: 0.5 tsp
steps:
  - Heat the oven to 150 °C (130 °C fan). Blend the peeled orange with the garlic, paprika, cumin, allspice, oregano, oil, salt and a third of the lime juice.
  - Coat the pork and pack into a small casserole with 100 ml water. Seal with foil and a lid and bake for 1 hour 40 minutes until it pulls apart.
  - Meanwhile, finely slice the onions and deseeded chilli. Scald with boiling water, drain and steep in the remaining lime juice.
  - Shred the pork into its juices. Warm and crush the beans, spread on hot tortillas and top with the pork and pink onions.
illustration: { layout: tacos, blended: [] }
