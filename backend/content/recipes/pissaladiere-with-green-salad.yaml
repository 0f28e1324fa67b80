title: Pissaladière with green salad
mealType: lunch
cuisine: French
prepMinutes: 75
servings: 2
ingredients:
  wholemeal flour: 110 g
  onion: 3
  anchovy fillet: 6
  black olives: 30 g
  mixed salad leaves: 80 g
  olive oil: 2 tbsp
  dried yeast: 0.75 tsp
  dried thyme: 1 tsp
  red wine vinegar: 2 tsp
steps:
  - Knead the flour, yeast, a little oil and 75 ml warm water for 5 minutes. Cover and leave for 45 minutes.
  - Meanwhile, cook the finely sliced onions and thyme in most of the remaining oil, covered, over a low heat for 35 minutes until meltingly soft.
  - Heat the oven to 220 °C (200 °C fan). Roll the dough thinly, cover with onions, lattice with split anchovies and dot with olives.
  - Bake for 15 minutes until crisp. Serve with the leaves, dressed with the vinegar and last of the oil.
illustration: { layout: flatbread, blended: [wholemeal flour, onion] }
