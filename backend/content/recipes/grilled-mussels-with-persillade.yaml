title: Grilled mussels with persillade
mealType: snack
cuisine: French
prepMinutes: 20
servings: 2
ingredients:
  mussels in the shell: 500 g
  wholemeal breadcrumbs: 20 g
  fresh parsley: 12 g
  garlic clove: 2
  olive oil: 1 tbsp
  lemon: 0.5
steps:
  - Scrub and debeard the mussels, discarding any that are cracked or stay open when tapped.
  - Steam with a splash of water in a covered pan over a high heat for 3–4 minutes. Discard any that stay shut, pull off the top shells and lay the rest on a tray.
  - Heat the grill to high. Finely chop the parsley and garlic, mix with the breadcrumbs and oil and spoon over the mussels.
  - Grill for 2 minutes, until golden, and squeeze over the lemon.
illustration: { layout: snack_plate, blended: [] }
