title: Beef massaman
mealType: dinner
cuisine: Thai
prepMinutes: 130
servings: 4
ingredients:
  lean stewing beef: 520 g
  new potatoes: 500 g
  green beans: 400 g
  onion: 2
  light coconut milk: 200 ml
  Thai red curry paste: 2.5 tbsp
  unsalted peanuts: 40 g
  cardamom pod: 5
  ground cinnamon: 1 tsp
  star anise: 1
  tamarind paste: 1 tbsp
  fish sauce: 2 tsp
  rapeseed oil: 2 tsp
steps:
  - Cube the beef and brown in the oil in a casserole over a high heat. Lower the heat and stir in the curry paste, bruised cardamom, cinnamon and star anise for 2 minutes.
  - Add half the coconut milk and 500 ml water. Cover and simmer gently for 80 minutes.
  - Halve the potatoes, cut the onions into wedges and add with the peanuts and remaining coconut milk. Simmer uncovered for 30 minutes until everything is tender, adding the halved beans for the last 8.
  - Remove the whole spices and season with the tamarind and fish sauce.
illustration: { layout: stew, blended: [light coconut milk, Thai red curry paste] }
