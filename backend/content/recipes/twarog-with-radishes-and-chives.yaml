title: Twaróg with radishes and chives
mealType: breakfast
cuisine: Polish
prepMinutes: 10
servings: 2
ingredients:
  quark: 220 g
  low-fat cottage cheese: 100 g
  reduced-fat soured cream: 40 g
  radishes: 150 g
  slice of rye bread: 3
  fresh chives: 15 g
  sunflower seeds: 15 g
  black pepper: 0.25 tsp
steps:
  - Mash the quark, cottage cheese and soured cream together with a fork, keeping some texture.
  - Slice a few radishes for the top and finely dice the rest. Snip the chives.
  - Fold the diced radishes, pepper and most of the chives into the cheese just before eating, so it stays thick.
  - Heap on to the bread and finish with the sliced radishes, sunflower seeds and remaining chives.
illustration: { layout: toast, blended: [low-fat cottage cheese, quark, reduced-fat soured cream] }
