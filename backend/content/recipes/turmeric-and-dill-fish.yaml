title: Turmeric and dill fish
mealType: dinner
cuisine: Vietnamese
prepMinutes: 20
servings: 2
ingredients:
  cod fillet: 300 g
  brown rice noodles: 80 g
  fresh dill: 40 g
  spring onion: 10
  Little Gem lettuce: 1
  unsalted peanuts: 30 g
  ground turmeric: 1 tsp
  fresh ginger: 15 g
  fish sauce: 1.5 tsp
  red chilli: 1
  lime: 1
  rapeseed oil: 1 tbsp
steps:
  - Cut the cod into chunks and coat with the turmeric, grated ginger and a third of the fish sauce. Boil the noodles for 4 minutes and rinse.
  - Mix the remaining fish sauce with the lime juice, sliced chilli and 2 tbsp water. Cut the dill and spring onions into finger lengths and shred the lettuce.
  - Fry the fish in the oil over a medium-high heat for 2–3 minutes a side until golden and flaking. Heap in the dill and spring onions to wilt for 1 minute.
  - Serve over the noodles and lettuce with the dressing and crushed peanuts.
illustration: { layout: noodles, blended: [] }
