title: Cod brandade with chicory salad
mealType: lunch
cuisine: French
prepMinutes: 45
servings: 2
ingredients:
  cod fillet: 240 g
  potatoes: 300 g
  head of chicory: 3
  semi-skimmed milk: 150 ml
  garlic clove: 4
  bay leaf: 1
  lemon: 0.5
  Dijon mustard: 1 tsp
  fresh parsley: 10 g
  olive oil: 2 tbsp
  salt: 0.25 tsp
steps:
  - Peel and cube the potatoes and boil for 15 minutes. Heat the grill to high.
  - Meanwhile, simmer the sliced garlic and bay in the milk for 5 minutes. Add the cod, cover and poach gently for 6 minutes until it flakes. Discard the bay and any skin.
  - Mash the drained potatoes with the fish, garlic, salt, two-thirds of the oil and enough milk to make it soft. Spread in a dish and grill for 6 minutes until golden.
  - Toss the shredded chicory and parsley with the mustard, lemon juice and remaining oil and serve alongside.
illustration: { layout: gratin, blended: [cod fillet, potatoes] }
